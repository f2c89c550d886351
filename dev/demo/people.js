import { randomUUID } from 'node:crypto';
import { PINNIE_COLORS } from '@pinnie/rules/teams';
import { fold } from '@pinnie/rules/text';
import { DAY_MS } from '@pinnie/rules/time';
import { insertMany } from '../../server/src/platform/database.js';
import { FIRST_NAMES, LAST_NAMES } from './names.js';

export function inventStudents(random, count, domain) {
  const names = random.shuffle(FIRST_NAMES.flatMap(first => LAST_NAMES.map(last => `${first} ${last}`)));
  return Array.from({ length: count }, (_, index) => {
    const displayName = names[index % names.length];
    const mailbox = fold(displayName).replace(' ', '.').replace("'", '') + (Math.floor(index / names.length) || '');
    return {
      displayName,
      email: `${mailbox}@${domain}`,
      jerseyNumber: random.int(0, 55),
      jerseyColor: random.pick(PINNIE_COLORS),
      emailOptIn: random.chance(0.7),
    };
  });
}

/** Gives these people proved accounts at the school, all with one password. */
export async function addPeople(ctx, people, passwordHash) {
  const users = people.map(
    ({ email, displayName, jerseyNumber, jerseyColor, emailOptIn = true, role = 'participant' }) => ({
      id: randomUUID(),
      schoolId: ctx.schoolId,
      email,
      emailProvedAt: ctx.now,
      passwordHash,
      displayName,
      searchName: fold(displayName),
      jerseyNumber,
      jerseyColor,
      emailOptIn,
      role,
      createdAt: new Date(ctx.now - 520 * DAY_MS),
    }),
  );
  await insertMany(ctx.db, 'users', users);
  await insertMany(
    ctx.db,
    'enrollments',
    users.map(({ id, schoolId }) => ({ userId: id, schoolId })),
  );
  return users;
}

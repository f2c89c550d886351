import { randomUUID } from 'node:crypto';
import { insertMany } from '../../server/src/platform/database.js';
import { startSession } from '../../server/src/platform/sessions.js';

/** Inserts students directly, because signing each one up would cost a bcrypt hash. */
export async function insertStudents({ db }, schoolId, count, columns) {
  const students = Array.from({ length: count }, (_, index) => {
    const id = randomUUID();
    const names = { displayName: `Student ${index}`, searchName: `student ${index}` };
    return { id, schoolId, email: `${id}@example.edu`, emailOptIn: true, ...names, ...columns };
  });
  const enrollments = students.map(student => ({ schoolId, userId: student.id }));
  await insertMany(db, 'users', students);
  await insertMany(db, 'enrollments', enrollments);
  return students;
}

export const createSessions = ({ db, settings }, users) =>
  Promise.all(users.map(user => startSession({ db, parts: { settings }, now: new Date() }, user.id)));

import { dayOf } from '@pinnie/rules/time';
import groupBy from 'lodash/groupBy.js';
import uniq from 'lodash/uniq.js';
import { anyOf } from '../../platform/database.js';
import { notify } from '../notices/notify.js';

const NOTICE_KINDS = { cancelled: 'cancellation', moved: 'change', restored: 'change', promoted: 'waitlist' };
const MAX_CLASSES_LISTED = 3;

/** Returns `classes`, each with the `userIds` of its booked and waitlisted users. */
export async function attachUserIds(ctx, classes) {
  const bookings = await ctx.db
    .selectFrom('bookings')
    .select(['classId', 'userId'])
    .where('classId', '=', anyOf(classes.map(({ id }) => id)))
    .where('state', '!=', 'cancelled')
    .execute();
  const bookingsByClass = groupBy(bookings, 'classId');
  return classes.map(row => ({ ...row, userIds: (bookingsByClass[row.id] ?? []).map(({ userId }) => userId) }));
}

/** Formats a class or a club event as one line, for a reader passed by `notify`. */
export const formatSession = ({ title, startsAt, venue }, { when }) =>
  [title, when(startsAt), venue].filter(Boolean).join(' · ');

/** Sends one message to each user in the `userIds` of `classes`. `change` is a key of NOTICE_KINDS. */
export const notifyClassUsers = (ctx, classes, change, reason) =>
  notify(ctx, {
    kind: NOTICE_KINDS[change],
    userIds: uniq(classes.flatMap(({ userIds }) => userIds)),
    text(reader) {
      const ownClasses = classes.filter(({ userIds }) => userIds.includes(reader.id));
      const lines = ownClasses.slice(0, MAX_CLASSES_LISTED).map(row => formatSession(row, reader));
      const unlistedCount = ownClasses.length - lines.length;
      if (unlistedCount) lines.push(reader.t('fitness.andMore', { count: unlistedCount }));
      return {
        title: reader.t(`fitness.notice.${change}`, { count: ownClasses.length }),
        body: [reason, ...lines].filter(Boolean).join('\n'),
        link: `/fitness?date=${dayOf(ownClasses[0].startsAt, ctx.school.timezone)}`,
      };
    },
  });

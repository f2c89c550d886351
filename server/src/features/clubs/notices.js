import { notify } from '../notices/notify.js';

export const publishClubChange = (ctx, clubId) => ctx.changed('clubs', `club:${clubId}`, 'staff:counts');

/** Sends `clubs.notice.<messageKey>` to `userIds`. Pass `subject` when the message names that user. */
export const notifyAboutClub = (ctx, club, messageKey, userIds, { subject, link = `/clubs/${club.id}` } = {}) =>
  notify(ctx, {
    kind: 'club',
    userIds,
    aboutUserId: subject?.id,
    text: ({ t }) => ({
      title: club.name,
      body: t(`clubs.notice.${messageKey}`, { name: subject?.displayName }),
      link,
    }),
  });

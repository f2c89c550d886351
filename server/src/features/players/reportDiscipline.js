import { logChange } from '../changeLog/logChange.js';
import { notify } from '../notices/notify.js';

/**
 * Logs a disciplinary `action` and notifies the player. The notice omits the reason, because a push appears on a
 * locked phone; the player reads it on the Play tab.
 */
export async function reportDiscipline(ctx, userId, action) {
  await logChange(ctx, `players.log.${action}`, {}, { subjectId: userId, link: '/admin/players' });
  await notify(ctx, {
    kind: 'account',
    userIds: [userId],
    aboutUserId: userId,
    text: ({ t }) => ({
      title: t(`players.notice.${action}.title`),
      body: t(`players.notice.${action}.body`),
      link: '/play',
    }),
  });
  // Any student can watch a topic without the staff prefix, so this one identifies no player or team.
  ctx.changed('staff:players', 'clearance');
  ctx.changedFor([userId], 'myDiscipline');
}

import { notify } from '../notices/notify.js';

/** Publishes the topics that show `team`, also to its former and invited members. */
export async function publishTeamChange(ctx, team) {
  const memberships = await ctx.db.selectFrom('memberships').select('userId').where('teamId', '=', team.id).execute();
  const userIds = memberships.map(membership => membership.userId);
  ctx.changed(`team:${team.id}`, `league:${team.leagueId}`);
  ctx.changedFor(userIds, 'myTeams');
}

/** Sends `${messageKey}.title` and `.body` to `userIds` except the caller. `player` is the person whom the text names. */
export function notifyAboutTeam(ctx, team, messageKey, userIds, { kind = 'team', player, link, values } = {}) {
  const textValues = { team: team.name, league: team.league.name, name: player?.displayName, ...values };
  return notify(ctx, {
    kind,
    userIds: userIds.filter(userId => userId && userId !== ctx.user?.id),
    aboutUserId: player?.id,
    text: ({ t }) => ({
      title: t(`${messageKey}.title`, textValues),
      body: t(`${messageKey}.body`, textValues),
      link: link ?? `/teams/${team.id}`,
    }),
  });
}

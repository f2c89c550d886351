import { addDays } from '@pinnie/rules/time';
import { recordEjection } from '../../../server/src/features/players/ejections.js';
import { suspendPlayer } from '../../../server/src/features/players/suspensions.js';
import { appointStaffMember } from '../../../server/src/features/staff/appointments.js';

async function appointStaff(campus) {
  const { soccer, greek, hockey } = campus.leagues;
  const appointments = [
    { role: 'admin', leagueIds: [] },
    { role: 'scorekeeper', leagueIds: [soccer.id] },
    { role: 'scorekeeper', leagueIds: [greek.id, hockey.id] },
  ];
  for (const [index, appointment] of appointments.entries()) {
    await campus.as(campus.director, ctx => appointStaffMember(ctx, campus.students[index].id, appointment));
  }
}

/** Ejects a player of `league`'s second team from that team's latest game, and returns the player's id. */
async function ejectPlayer(campus, league, reason) {
  const team = league.teams[1];
  const userId = team.players[2].id;
  const game = league.games.findLast(
    ({ homeTeamId, awayTeamId, endsAt }) => [homeTeamId, awayTeamId].includes(team.id) && endsAt < campus.now,
  );
  await campus.as(campus.director, ctx => recordEjection(ctx, userId, { gameId: game.id, reason }), game.endsAt);
  return userId;
}

/** Adds more staff, one ejection that awaits a decision, and one suspended player on a roster of tonight's games. */
export default async function seedStaffAndConduct(campus) {
  await appointStaff(campus);
  await ejectPlayer(campus, campus.leagues.soccer, 'Second yellow card for a slide tackle');

  const reason = 'Shoved an opponent after the whistle';
  const userId = await ejectPlayer(campus, campus.leagues.basketball, reason);
  await campus.as(campus.director, ctx => suspendPlayer(ctx, userId, { reason, lastDate: addDays(campus.today, 7) }));
}

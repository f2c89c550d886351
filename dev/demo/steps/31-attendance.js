import { DAY_MS } from '@pinnie/rules/time';
import { loadHeadcounts } from '../../../server/src/features/attendance/queries.js';
import { selectGames } from '../../../server/src/features/games/queries.js';
import { insertMany } from '../../../server/src/platform/database.js';

// With Maya in and Theo unanswered, these leave a roster of seven one player short until Theo answers.
const SHORT_TEAM_ANSWERS = [true, true, true, false, false];

function getShortTeamAnswers({ maya, theo }, players) {
  const teammates = players.filter(player => ![maya.id, theo.id].includes(player.userId));
  return [
    { userId: maya.id, isAttending: true },
    ...teammates.map(({ userId }, index) => ({ userId, isAttending: SHORT_TEAM_ANSWERS[index] ?? false })),
  ];
}

const getRandomAnswers = ({ random }, players) =>
  players.filter(() => random.chance(0.8)).map(({ userId }) => ({ userId, isAttending: random.chance(0.94) }));

/** Adds answers for the games of the next four days. */
export default function addAttendance(campus) {
  return campus.as(null, async ctx => {
    const games = await selectGames(ctx)
      .where('g.status', '=', 'scheduled')
      .where('g.startsAt', '>', ctx.now)
      .where('g.startsAt', '<', new Date(ctx.now.getTime() + 4 * DAY_MS))
      .execute();
    const shortTeamId = campus.leagues.basketball.teams[0].id;
    const rows = (await loadHeadcounts(ctx, games)).flatMap(({ gameId, teamId, players }) => {
      const getAnswers = teamId === shortTeamId ? getShortTeamAnswers : getRandomAnswers;
      const columns = { schoolId: ctx.schoolId, gameId, teamId, answeredAt: ctx.now };
      return getAnswers(campus, players).map(answer => ({ ...columns, ...answer }));
    });
    await insertMany(ctx.db, 'attendance', rows);
  });
}

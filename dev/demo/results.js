import { SIDES } from '@pinnie/rules/games';
import { BUILT_IN_SPORTS, pointsOf } from '@pinnie/rules/sports';
import sumBy from 'lodash/sumBy.js';
import { settleGames } from '../../server/src/features/games/settleGames.js';
import { insertMany, updateMany } from '../../server/src/platform/database.js';

const CAN_TIE = ['soccer', 'hockey', 'football'];

// What an ordinary player gets in a game, where it is not about 0.3.
const USUAL = {
  points: 5.5,
  rebounds: 3,
  fouls: 1,
  threes: 0.6,
  kills: 2.2,
  aces: 0.7,
  digs: 2,
  runs: 0.9,
  hits: 1.3,
  rbi: 0.8,
  flagPulls: 1.5,
  outs: 1.6,
  cards: 0.04,
};

function statLine(random, sport, form) {
  const usual = key => (key === 'assists' && sport.key === 'basketball' ? 2 : (USUAL[key] ?? 0.3));
  const values = Object.fromEntries(
    sport.stats.map(({ key }) => [
      key,
      Math.floor(usual(key) * form * (random.next() + random.next()) + random.next()),
    ]),
  );
  return values.threes ? { ...values, threes: Math.min(values.threes, Math.floor(values.points / 3)) } : values;
}

function inventResult(random, game, sport, teamsById, winnerId) {
  const share = game.status === 'in_progress' ? 0.6 : 1;
  const result = { lines: [] };
  for (const side of SIDES) {
    const team = teamsById.get(game[`${side}TeamId`]);
    const lines = team.players
      .filter((_, index) => index < 3 || random.chance(0.88))
      .map(player => ({
        teamId: team.id,
        userId: player.id,
        statValues: statLine(random, sport, share * team.strength * (player === team.starPlayer ? 2 : 0.9)),
      }));
    result.lines.push(...lines);
    result[`${side}Score`] = sumBy(lines, line => pointsOf(sport, line.statValues));
  }
  const lead = result.homeScore - result.awayScore;
  const isUnfit =
    (lead === 0 && (game.isPlayoff || !CAN_TIE.includes(sport.key))) ||
    (winnerId === game.homeTeamId && lead <= 0) ||
    (winnerId === game.awayTeamId && lead >= 0);
  return isUnfit ? inventResult(random, game, sport, teamsById, winnerId) : result;
}

/**
 * Invents box scores for stored games of one league and settles them. A game whose `status` is in_progress stays so,
 * and the rest become final. `winnerId` is a team that wins whichever of them it is in; a game may have its own.
 */
export async function playGames(ctx, random, league, games, { winnerId } = {}) {
  const sport = BUILT_IN_SPORTS.find(({ key }) => key === league.sport);
  const teamsById = new Map(league.teams.map(team => [team.id, team]));
  const rating = () => random.pick([3, 4, 4, 5, 5, 5]);
  const players = [];
  const rows = games.map(game => {
    const { lines, ...score } = inventResult(random, game, sport, teamsById, game.winnerId ?? winnerId);
    players.push(...lines.map(line => ({ ...line, schoolId: ctx.schoolId, gameId: game.id, checkedIn: true })));
    return game.status === 'in_progress'
      ? { id: game.id, ...score, status: 'in_progress', homeRating: null, awayRating: null, finishedAt: null }
      : { id: game.id, ...score, status: 'final', homeRating: rating(), awayRating: rating(), finishedAt: game.endsAt };
  });
  await updateMany(ctx.db, 'games', rows);
  await insertMany(ctx.db, 'gamePlayers', players);
  await settleGames(
    ctx,
    rows.filter(row => row.status === 'final').map(row => row.id),
    { quiet: true },
  );
}

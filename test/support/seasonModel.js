import { BUILT_IN_ACHIEVEMENTS, computeAwards, computeHonors } from '@pinnie/rules/awards';
import { summarizeCard } from '@pinnie/rules/cards';
import { BUILT_IN_SPORTS, fantasyScore, pointsOf } from '@pinnie/rules/sports';
import groupBy from 'lodash/groupBy.js';
import meanBy from 'lodash/meanBy.js';
import sumBy from 'lodash/sumBy.js';

// Computes the expected derived state from an in-memory list of games, without the server's settling code or tables.
// A game has `league`, and `teamIds` as a [home, away] pair. Once finished, it has `rosters` and an `outcome`,
// which is `{ forfeitedBy }` or `{ scores, ratings, statsByUser }`.

const FORFEIT_RESULTS = { home: ['loss', 'win'], away: ['win', 'loss'], both: ['loss', 'loss'] };

function getResults({ forfeitedBy, scores }) {
  if (forfeitedBy) return FORFEIT_RESULTS[forfeitedBy];
  if (scores[0] === scores[1]) return ['tie', 'tie'];
  return scores[0] > scores[1] ? ['win', 'loss'] : ['loss', 'win'];
}

function listGameLines(game) {
  const { league, outcome } = game;
  const sport = BUILT_IN_SPORTS.find(({ key }) => key === league.sport);
  const results = getResults(outcome);
  return game.rosters.flatMap((userIds, side) =>
    userIds.map((userId, index) => {
      const countedValues = outcome.statsByUser?.[userId] ?? {};
      return {
        userId,
        gameId: game.id,
        teamId: game.teamIds[side],
        leagueId: league.id,
        sport: league.sport,
        season: league.season,
        onRoster: true,
        wasCaptain: index === 0,
        isPlayoff: game.isChampionship,
        isChampionship: game.isChampionship,
        result: outcome.forfeitedBy && results[side] === 'loss' ? null : results[side],
        teamResult: results[side],
        opponentResult: results[1 - side],
        teamScore: outcome.scores?.[side] ?? null,
        opponentScore: outcome.scores?.[1 - side] ?? null,
        countedValues,
        points: pointsOf(sport, countedValues),
        fantasy: fantasyScore(sport, countedValues),
        sportsmanship: outcome.ratings?.[side] ?? null,
        localDay: game.startsAt.slice(0, 10),
        localHour: Number(game.startsAt.slice(11, 13)),
      };
    }),
  );
}

const formatRecord = results => ['win', 'loss', 'tie'].map(kind => results.filter(result => result === kind).length);

function computeTeamRecord(teamId, games) {
  const regularGames = games.filter(game => !game.isChampionship && game.teamIds.includes(teamId));
  return [teamId, ...formatRecord(regularGames.map(game => getResults(game.outcome)[game.teamIds.indexOf(teamId)]))];
}

function computeLifetimeStats(lines) {
  const ratedLines = lines.filter(line => line.sportsmanship);
  const sportsmanshipAvg = ratedLines.length ? meanBy(ratedLines, 'sportsmanship') : null;
  const record = formatRecord(lines.map(line => line.result));
  return [lines[0].userId, lines[0].sport, lines.length, ...record, sumBy(lines, 'points'), sportsmanshipAvg];
}

/** Rows of values for each derived table. `allGames` is oldest first, at a school whose time zone is UTC. */
export function computeExpectedState(teamIds, allGames, completeLeagueIds) {
  const games = allGames.filter(game => game.outcome);
  const lines = games.flatMap(listGameLines);
  const playedLines = lines.filter(line => line.result);
  const histories = Object.entries(groupBy(lines, 'userId')).map(([userId, own]) => ({
    userId,
    lines: own,
    counts: {},
  }));
  const playAwards = histories.flatMap(history =>
    computeAwards(BUILT_IN_ACHIEVEMENTS, history).map(award => ({ ...award, userId: history.userId })),
  );
  const honors = completeLeagueIds.flatMap(leagueId =>
    computeHonors(lines.filter(line => line.leagueId === leagueId)).map(honor => ({
      ...honor,
      kind: 'honor',
      leagueId,
    })),
  );
  const achievements = playAwards.filter(award => award.kind === 'achievement');
  return {
    records: teamIds.map(teamId => computeTeamRecord(teamId, games)),
    lifetimeStats: Object.values(groupBy(playedLines, line => line.userId + line.sport)).map(computeLifetimeStats),
    awards: [...playAwards, ...honors].map(({ userId, kind, code, leagueId, gameId }) => [
      userId,
      kind,
      code,
      leagueId,
      gameId,
    ]),
    holderCounts: Object.entries(groupBy(achievements, 'code')).map(([code, awards]) => [code, awards.length]),
    xp: histories.map(history => [history.userId, summarizeCard(history).xp]).filter(([, xp]) => xp > 0),
  };
}

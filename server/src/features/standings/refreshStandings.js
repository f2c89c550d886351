import { isFinished, resultFor, sideOf } from '@pinnie/rules/games';
import { rankTeams } from '@pinnie/rules/standings';
import { averageOf } from '@pinnie/rules/stats';
import groupBy from 'lodash/groupBy.js';
import { anyOf, lock, updateMany } from '../../platform/database.js';

const FORM_LENGTH = 5;

/**
 * Tables and lifetime stats are recomputed from many games, so a school's writes to games and teams take turns.
 * Take this before locking any row.
 */
export const lockPlay = ctx => lock(ctx.db, `play ${ctx.schoolId}`);

function recordOf(teamId, games) {
  const played = games.map(game => ({ game, side: sideOf(game, teamId) })).filter(({ side }) => side);
  return {
    form: played.slice(-FORM_LENGTH).map(({ game, side }) => resultFor(game, side)),
    sportsmanshipAvg: averageOf(played.map(({ game, side }) => game[`${side}Sportsmanship`])),
  };
}

/** Recomputes the stored record and place of every team in these divisions. The caller holds `lockPlay`. */
export async function refreshStandings(ctx, divisionIds) {
  const teams = await ctx.db
    .selectFrom('teams')
    .select(['id', 'name', 'divisionId'])
    .where('divisionId', '=', anyOf(divisionIds))
    .execute();
  const teamIds = teams.map(team => team.id);
  const games = await ctx.db
    .selectFrom('games')
    .select(['homeTeamId', 'awayTeamId', 'status', 'homeScore', 'awayScore', 'forfeitedBy', 'isPlayoff'])
    .select(['homeSportsmanship', 'awaySportsmanship'])
    .where(eb => eb('homeTeamId', '=', anyOf(teamIds)).or('awayTeamId', '=', anyOf(teamIds)))
    .orderBy('startsAt')
    .execute()
    .then(rows => rows.filter(isFinished));

  const rows = Object.values(groupBy(teams, 'divisionId')).flatMap(division => rankTeams(division, games));
  await updateMany(
    ctx.db,
    'teams',
    rows.map(({ teamId, name, ...row }) => ({ id: teamId, ...row, ...recordOf(teamId, games) })),
  );
  ctx.changed(
    divisionIds.map(id => `division:${id}`),
    teamIds.map(id => `team:${id}`),
  );
}

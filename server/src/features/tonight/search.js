import { fold } from '@pinnie/rules/text';
import { containing } from '../../platform/database.js';
import { playerColumns } from '../accounts/replies.js';
import { matchPlayerSearch } from '../players/search.js';

const MAX_RESULTS_PER_TYPE = 6;

const searchPlayers = (ctx, text) =>
  ctx.db
    .selectFrom('users as u')
    .select(['u.email', ...playerColumns('u')])
    .where('u.schoolId', '=', ctx.schoolId)
    .where(matchPlayerSearch(text))
    .orderBy('u.searchName')
    .limit(MAX_RESULTS_PER_TYPE)
    .execute();

const searchTeams = (ctx, words) =>
  ctx.db
    .selectFrom('teams as t')
    .innerJoin('leagues as l', 'l.id', 't.leagueId')
    .select(['t.id', 't.name', 't.color', 'l.name as leagueName', 'l.season'])
    .where('t.schoolId', '=', ctx.schoolId)
    .where(eb => eb.and(words.map(word => eb('t.searchName', 'like', containing(word)))))
    .orderBy('t.createdAt', 'desc')
    .limit(MAX_RESULTS_PER_TYPE)
    .execute();

// A school has a few hundred leagues at most, and they have no folded name column.
async function searchLeagues(ctx, words) {
  const leagues = await ctx.db
    .selectFrom('leagues')
    .select(['id', 'name', 'season', 'sport'])
    .where('schoolId', '=', ctx.schoolId)
    .orderBy('regCloses', 'desc')
    .execute();
  const isMatch = league => words.every(word => fold(`${league.name} ${league.season}`).includes(word));
  return leagues.filter(isMatch).slice(0, MAX_RESULTS_PER_TYPE);
}

/** Finds players, teams and leagues that match every word of `text`, ignoring case and accents. */
export async function searchSchool(ctx, text) {
  const words = fold(text).split(' ');
  const [players, teams, leagues] = await Promise.all([
    searchPlayers(ctx, text),
    searchTeams(ctx, words),
    searchLeagues(ctx, words),
  ]);
  return { players, teams, leagues };
}

import { summarizeCareer } from '@pinnie/rules/cards';
import maxBy from 'lodash/maxBy.js';
import uniq from 'lodash/uniq.js';
import { anyOf } from '../../platform/database.js';
import { describeAwards } from '../awards/describeAwards.js';
import { selectPlayerAwards } from '../awards/playerAwards.js';
import { selectGameLog } from './sportStats.js';

const loadTeams = (ctx, teamIds) =>
  ctx.db
    .selectFrom('teams as t')
    .innerJoin('leagues as l', 'l.id', 't.leagueId')
    .select(['t.id', 't.name', 't.color', 't.wins', 't.losses', 't.ties', 't.rank'])
    .select(['l.name as leagueName', 'l.season', 'l.status as leagueStatus'])
    .where('t.id', '=', anyOf(teamIds))
    .orderBy('l.name')
    .execute();

/** The signed-in user's recap of `season`. The default is their latest finished season, else their latest one. */
export async function loadRecap(ctx, query) {
  const lifetimeLines = await selectGameLog(ctx, ctx.user.id).orderBy('p.startsAt', 'desc').execute();
  const lifetimeTeams = await loadTeams(ctx, uniq(lifetimeLines.map(line => line.teamId)));
  const isComplete = name => lifetimeTeams.every(team => team.season !== name || team.leagueStatus === 'complete');
  const seasons = uniq(lifetimeLines.map(line => line.season));
  const season = seasons.find(name => name === query.season) ?? seasons.find(isComplete) ?? seasons[0] ?? null;

  const lines = lifetimeLines.filter(line => line.season === season);
  const teams = lifetimeTeams.filter(team => team.season === season);
  const awards = await selectPlayerAwards(ctx, ctx.user.id)
    .where('a.teamId', '=', anyOf(teams.map(team => team.id)))
    .execute();
  const bestGame = maxBy(lines, 'fantasy');
  return {
    season,
    seasons,
    isComplete: isComplete(season),
    ...summarizeCareer(lines),
    bestGame: bestGame?.fantasy > 0 ? bestGame : null,
    teams,
    awards: await describeAwards(ctx, awards),
  };
}

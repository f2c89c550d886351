import { computeRate } from '@pinnie/rules/reports';
import { sportName } from '@pinnie/rules/sports';
import orderBy from 'lodash/orderBy.js';
import { listSports } from '../sports/queries.js';
import { buildLeagueRelation, countParticipants, countTeamsAndGames, countVenueUse, loadSeasons } from './queries.js';

const NO_PARTICIPANTS = { participantCount: 0, returningCount: 0, participationCount: 0 };

function mergeFigures(gameRows, participantRows) {
  return gameRows.map(row => {
    const participants = participantRows.find(({ tableName, key }) => tableName === row.tableName && key === row.key);
    const counts = { ...NO_PARTICIPANTS, ...participants, ...row };
    return {
      ...counts,
      forfeitRate: computeRate(counts.forfeitCount, counts.gameCount),
      returningRate: computeRate(counts.returningCount, counts.participantCount),
    };
  });
}

/** The figures for `filters.season` and `filters.sport`; either may be absent, which means all. */
export async function buildReport(ctx, filters) {
  const [seasons, sports] = await Promise.all([loadSeasons(ctx), listSports(ctx)]);
  const leagues = buildLeagueRelation(seasons, filters);
  const [gameRows, participantRows, venues] = await Promise.all([
    countTeamsAndGames(ctx, leagues),
    countParticipants(ctx, leagues),
    countVenueUse(ctx, leagues),
  ]);

  const rows = mergeFigures(gameRows, participantRows);
  const getTable = name => rows.filter(row => row.tableName === name);
  const playedKeys = new Set(seasons.flatMap(season => season.leagues.map(league => league.sport)));
  const sportOptions = sports
    .filter(sport => playedKeys.has(sport.key))
    .map(sport => ({ key: sport.key, name: sportName(sport, ctx.t) }));
  const getSportName = key => sportOptions.find(option => option.key === key)?.name ?? key;

  return {
    seasonOptions: seasons.map(season => season.name),
    sportOptions,
    totals: getTable('totals')[0],
    seasons: orderBy(getTable('seasons'), row => Number(row.key)).map(row => ({ ...row, name: seasons[row.key].name })),
    sports: orderBy(
      getTable('sports').map(row => ({ ...row, name: getSportName(row.key) })),
      ['participantCount', 'name'],
      ['desc', 'asc'],
    ),
    venues: venues.map(venue => ({ ...venue, name: venue.name || ctx.t('rules.games.unannounced') })),
  };
}

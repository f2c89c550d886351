import { dayOf } from '@pinnie/rules/time';
import { csvFile } from '../../platform/csv.js';
import { wordsFor } from '../../platform/language.js';
import { selectGames } from '../games/queries.js';
import { leagueRow } from '../leagues/queries.js';

const FIELDS = [
  'date',
  'time',
  'home',
  'away',
  'venue',
  'homeScore',
  'awayScore',
  'status',
  'forfeitedBy',
  'division',
  'stage',
];

/** Loads a league and all of its games, or those of one of its divisions, in order of time. */
export async function loadSchedule(ctx, leagueId, { divisionId }) {
  const league = await leagueRow(ctx, leagueId);
  const games = await selectGames(ctx)
    .innerJoin('divisions as d', 'd.id', 'g.divisionId')
    .select('d.name as divisionName')
    .where('g.leagueId', '=', leagueId)
    .$if(Boolean(divisionId), query => query.where('g.divisionId', '=', divisionId))
    .orderBy('g.startsAt')
    .orderBy('g.venue')
    .execute();
  return { league, games };
}

function formatRow({ t, school }, game) {
  const getTeamName = side => game[side]?.name ?? t('rules.games.undecided');
  // A running score is left out, because importing it would make the game final.
  const scores = game.status === 'final' ? [game.homeScore, game.awayScore] : ['', ''];
  return [
    dayOf(game.startsAt, school.timezone),
    // With AM or PM, so that a morning league's times are not ambiguous on import.
    wordsFor('en', school.timezone).time(game.startsAt),
    getTeamName('home'),
    getTeamName('away'),
    game.venue,
    ...scores,
    t(`rules.games.status.${game.status}`),
    game.forfeitedBy === 'both' ? t('imports.bothTeams') : (game[game.forfeitedBy]?.name ?? ''),
    game.divisionName,
    t(game.isPlayoff ? 'imports.playoffs' : 'imports.regularSeason'),
  ];
}

/** Returns the schedule as a CSV file that `importSchedule` can read. */
export async function exportSchedule(ctx, leagueId, filters) {
  const { league, games } = await loadSchedule(ctx, leagueId, filters);
  const header = FIELDS.map(field => ctx.t(`rules.imports.fields.${field}`));
  return csvFile(
    `${league.name} ${league.season}`,
    header,
    games.map(game => formatRow(ctx, game)),
  );
}

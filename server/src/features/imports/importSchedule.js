import { MAX_IMPORTED_GAMES, parseSchedule, reconcileGames } from '@pinnie/rules/imports';
import { DAY_MS, dayOf } from '@pinnie/rules/time';
import { sql } from 'kysely';
import pick from 'lodash/pick.js';
import { anyOf, insertMany, updateMany } from '../../platform/database.js';
import { againstRule, tooLarge } from '../../platform/errors.js';
import { logChange } from '../changeLog/logChange.js';
import { settleGames } from '../games/settleGames.js';
import { leagueRow } from '../leagues/queries.js';
import { insertGames } from '../schedule/insertGames.js';
import { loadDivisions } from '../schedule/planningContext.js';
import { lockPlay } from '../standings/refreshStandings.js';
import { listVenues } from '../venues/queries.js';
import { readTable } from './readTable.js';

const GAME_COLUMNS = ['id', 'homeTeamId', 'awayTeamId', 'startsAt', 'endsAt', 'importedStartsAt', 'venue', 'isPlayoff'];
const RESULT_COLUMNS = ['status', 'homeScore', 'awayScore', 'forfeitedBy'];

/** Loads the league's games, and those of the whole school that could overlap a game that starts at one of `instants`. */
function loadStoredGames(ctx, leagueId, instants) {
  const [from, to] = [Math.min(...instants) - DAY_MS, Math.max(...instants) + DAY_MS].map(
    timestamp => new Date(timestamp),
  );
  return ctx.db
    .selectFrom('games')
    .select([...GAME_COLUMNS, ...RESULT_COLUMNS])
    .where('schoolId', '=', ctx.schoolId)
    .where(eb => eb('leagueId', '=', leagueId).or(eb.between('startsAt', from, to)))
    .execute();
}

async function readRows(ctx, file) {
  const rows = await readTable(ctx, file);
  if (rows.length > MAX_IMPORTED_GAMES + 1) throw tooLarge('imports.limits.games', { games: MAX_IMPORTED_GAMES });
  return rows;
}

async function analyzeRows(ctx, rows, choices) {
  const league = await leagueRow(ctx, choices.leagueId);
  const teams = await ctx.db
    .selectFrom('teams')
    .select(['id', 'name', 'divisionId', 'withdrawnAt'])
    .where('leagueId', '=', league.id)
    .orderBy('searchName')
    .execute();
  const { timezone } = ctx.school;
  const venueNames = (await listVenues(ctx)).map(venue => venue.name);
  const parsed = parseSchedule(rows, choices, { league, teams, venueNames, timezone, today: dayOf(ctx.now, timezone) });

  const instants = parsed.lines.filter(line => line.outcome === 'new').map(line => line.startsAt);
  const storedGames = instants.length ? await loadStoredGames(ctx, league.id, instants) : [];
  return { ...parsed, league, teams, lines: reconcileGames(parsed.lines, { league, teams, storedGames }) };
}

export async function previewImport(ctx, { file, ...choices }) {
  const preview = await analyzeRows(ctx, await readRows(ctx, file), choices);
  const addMessage = problem => ({ ...problem, code: problem.key, message: ctx.t(problem.key, problem.values) });
  return { ...preview, lines: preview.lines.map(line => ({ ...line, problems: line.problems.map(addMessage) })) };
}

async function storeResults(ctx, lines) {
  await updateMany(
    ctx.db,
    'games',
    lines.map(line => ({ id: line.gameId, ...line.storedResult })),
  );
  await ctx.db
    .updateTable('games')
    .set({ version: sql`version + 1`, scoreVersion: sql`version + 1`, scoreDevice: null, scoreMadeAt: ctx.now })
    .where('id', '=', anyOf(lines.map(line => line.gameId)))
    .execute();
}

const recordScoreWrites = (ctx, games) =>
  insertMany(
    ctx.db,
    'scoreWrites',
    games.map(game => ({
      schoolId: ctx.schoolId,
      gameId: game.id,
      userId: ctx.user.id,
      change: pick(game, RESULT_COLUMNS),
      applied: true,
      conflict: false,
      madeAt: ctx.now,
    })),
  );

/** Imports every line that is not excluded, or nothing if any of them has a problem. */
export async function importSchedule(ctx, { file, ...choices }) {
  const rows = await readRows(ctx, file);
  await lockPlay(ctx);
  const { league, lines, missingFields } = await analyzeRows(ctx, rows, choices);
  if (missingFields.length)
    throw againstRule('imports.missingColumn', { column: ctx.t(`rules.imports.fields.${missingFields[0]}`) });
  const selectLines = outcome => lines.filter(line => line.outcome === outcome);
  const [badLine] = selectLines('problem');
  if (badLine) {
    const [{ key, values }] = badLine.problems;
    throw againstRule('imports.hasProblems', { line: badLine.line, problem: ctx.t(key, values) });
  }

  const [newLines, resultLines] = [selectLines('new'), selectLines('result')];
  const games = await insertGames(
    ctx,
    await loadDivisions(
      ctx,
      newLines.map(line => line.divisionId),
    ),
    newLines.map(line => ({ ...line, importedStartsAt: line.startsAt })),
  );
  await storeResults(ctx, resultLines);
  const finishedGames = [
    ...games.filter(game => game.status !== 'scheduled'),
    ...resultLines.map(line => ({ id: line.gameId, ...line.storedResult })),
  ];
  await recordScoreWrites(ctx, finishedGames);
  const finishedIds = finishedGames.map(game => game.id);
  await settleGames(ctx, finishedIds, { quiet: true });

  const counts = { gameCount: games.length, resultCount: finishedIds.length };
  if (counts.gameCount || counts.resultCount) {
    await logChange(
      ctx,
      'imports.log.imported',
      { ...counts, league: league.name },
      { link: `/leagues/${league.id}?tab=schedule` },
    );
  }
  return counts;
}

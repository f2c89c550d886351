import { randomUUID } from 'node:crypto';
import { leagueSchema, shiftLeagueDates } from '@pinnie/rules/leagues';
import pick from 'lodash/pick.js';
import uniq from 'lodash/uniq.js';
import without from 'lodash/without.js';
import { anyOf, insertMany } from '../../platform/database.js';
import { againstRule, notFound } from '../../platform/errors.js';
import { logChange } from '../changeLog/logChange.js';
import { lockPlay } from '../standings/refreshStandings.js';
import { selectLeagues, visibleLeagues } from './queries.js';

const LEAGUE_FIELDS = without(Object.keys(leagueSchema.fields), 'divisions');
const DIVISION_FIELDS = ['name', 'maxTeams', 'nights', 'fromTime', 'toTime'];

async function assertNotYetCopied(ctx, sources, season) {
  const existing = await visibleLeagues(ctx)
    .select('l.name')
    .where('l.season', '=', season)
    .where('l.name', '=', anyOf(sources.map(source => source.name)))
    .executeTakeFirst();
  if (existing) throw againstRule('leagues.alreadyCopied', { field: 'season', league: existing.name, season });
}

/** Copies the settings and divisions of `leagueIds`, without teams or games, into `season`. */
export async function copyLeagues(ctx, { leagueIds, season, regOpensDate, status }) {
  await lockPlay(ctx);
  const { schoolId } = ctx;
  const loadLeagues = ids => selectLeagues(ctx).where('l.id', '=', anyOf(ids)).orderBy('l.name').execute();
  const sources = await loadLeagues(leagueIds);
  if (sources.length < uniq(leagueIds).length) throw notFound();
  await assertNotYetCopied(ctx, sources, season);

  const copies = shiftLeagueDates(sources, regOpensDate, ctx.school.timezone).map(league => ({
    ...league,
    id: randomUUID(),
  }));
  const leagueRows = copies.map(copy => ({
    ...pick(copy, 'id', LEAGUE_FIELDS),
    schoolId,
    season,
    status,
    createdAt: ctx.now,
  }));
  const divisionRows = copies.flatMap(({ id: leagueId, divisions }) =>
    divisions.map((division, position) => ({ ...pick(division, DIVISION_FIELDS), schoolId, leagueId, position })),
  );
  await insertMany(ctx.db, 'leagues', leagueRows);
  await insertMany(ctx.db, 'divisions', divisionRows);

  const link = `/admin/leagues?season=${encodeURIComponent(season)}`;
  await logChange(ctx, 'leagues.log.copied', { count: copies.length, league: copies[0].name, season }, { link });
  ctx.changed('leagues');
  return { items: await loadLeagues(copies.map(copy => copy.id)), next: null };
}

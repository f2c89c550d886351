import { buildHistograms, sumLines } from '@pinnie/rules/stats';
import { sql } from 'kysely';
import groupBy from 'lodash/groupBy.js';
import sortBy from 'lodash/sortBy.js';
import uniqBy from 'lodash/uniqBy.js';
import { insertMany } from '../../platform/database.js';
import { findSport } from '../sports/queries.js';

const LIFETIME = '';

/** Marks as stale the histograms of each `{ sport, season }`, and the lifetime ones of those sports. */
export function invalidateHistograms(ctx, scopes) {
  const rows = scopes.flatMap(scope =>
    [LIFETIME, scope.season].map(season => ({ schoolId: ctx.schoolId, sport: scope.sport, season })),
  );
  return insertMany(
    ctx.db,
    'statHistograms',
    sortBy(uniqBy(rows, JSON.stringify), ['sport', 'season']),
    sql`on conflict (school_id, sport, season) do update set source_version = stat_histograms.source_version + 1`,
  );
}

export async function loadHistograms(ctx, sport, season = LIFETIME) {
  const row = await ctx.db
    .selectFrom('statHistograms')
    .select('histograms')
    .where(eb => eb.and({ schoolId: ctx.schoolId, sport, season }))
    .executeTakeFirst();
  return row?.histograms;
}

async function loadPlayerSummaries({ db, schoolId }, sport, season) {
  if (season === LIFETIME) {
    return db
      .selectFrom('lifetimeStats')
      .select(['games', 'fantasy', 'totals'])
      .where(eb => eb.and({ schoolId, sport }))
      .execute();
  }
  const lines = await db
    .selectFrom('leagues as l')
    .innerJoin('gamePlayers as p', 'p.leagueId', 'l.id')
    .select(['p.userId', 'p.countedValues', 'p.fantasy'])
    .where(eb => eb.and({ 'l.schoolId': schoolId, 'l.sport': sport, 'l.season': season }))
    .where('p.result', 'is not', null)
    .where('p.userId', 'is not', null)
    .execute();
  return Object.values(groupBy(lines, 'userId')).map(sumLines);
}

export const selectStaleHistograms = db => db.selectFrom('statHistograms').whereRef('version', '<', 'sourceVersion');

/** Rebuilds the school's stale histograms. One that is invalidated again meanwhile stays stale. */
export async function rebuildHistograms(ctx) {
  const { db, schoolId } = ctx;
  const staleRows = await selectStaleHistograms(db)
    .select(['sport', 'season', 'sourceVersion'])
    .where('schoolId', '=', schoolId)
    .execute();
  for (const { sport, season, sourceVersion } of staleRows) {
    const definition = await findSport(ctx, sport);
    const histograms = definition ? buildHistograms(definition, await loadPlayerSummaries(ctx, sport, season)) : {};
    await db
      .updateTable('statHistograms')
      .set({ histograms: JSON.stringify(histograms), version: sourceVersion })
      .where(eb => eb.and({ schoolId, sport, season }))
      .execute();
    ctx.changed(`ranks:${sport}`);
  }
}

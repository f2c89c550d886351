import { MAX_CUSTOM_SPORTS, assignStatKeys, createUniqueKey, findAlteredStat, sportName } from '@pinnie/rules/sports';
import { fold } from '@pinnie/rules/text';
import { againstRule, notFound } from '../../platform/errors.js';
import { logChange } from '../changeLog/logChange.js';
import { visibleLeagues } from '../leagues/queries.js';
import { lockPlay } from '../standings/refreshStandings.js';
import { listSports } from './queries.js';

// Only a school's own sports store their name.
const isCustom = sport => Boolean(sport.name);

const selectLeaguesOfSport = (ctx, key) => visibleLeagues(ctx).select('l.name').where('l.sport', '=', key).limit(1);

async function lockSports(ctx) {
  await lockPlay(ctx);
  ctx.changed('sports');
  return listSports(ctx);
}

function getCustomSport(sports, key) {
  const sport = sports.filter(isCustom).find(candidate => candidate.key === key);
  if (!sport) throw notFound();
  return sport;
}

function assertNameUnused(ctx, sports, { key, name }) {
  if (sports.some(sport => sport.key !== key && fold(sportName(sport, ctx.t)) === fold(name)))
    throw againstRule('sports.nameTaken', { field: 'name' });
}

export async function createSport(ctx, fields) {
  const sports = await lockSports(ctx);
  if (sports.filter(isCustom).length >= MAX_CUSTOM_SPORTS)
    throw againstRule('sports.tooMany', { max: MAX_CUSTOM_SPORTS });
  const usedKeys = sports.map(({ key }) => key);
  const sport = { ...fields, key: createUniqueKey(fields.name, usedKeys), stats: assignStatKeys(fields.stats) };
  assertNameUnused(ctx, sports, sport);
  await ctx.db
    .insertInto('sports')
    .values({ ...sport, schoolId: ctx.schoolId, stats: JSON.stringify(sport.stats) })
    .execute();
  await logChange(ctx, 'sports.log.created', { sport: sport.name }, { link: '/admin/sports' });
  return sport;
}

export async function updateSport(ctx, key, fields) {
  const sports = await lockSports(ctx);
  const stored = getCustomSport(sports, key);
  const sport = { ...fields, key, stats: assignStatKeys(fields.stats, stored.stats) };
  assertNameUnused(ctx, sports, sport);

  // Lifetime stats and awards were derived with the stored weights.
  const alteredStat = findAlteredStat(sport.stats, stored.stats);
  const leagueWithScores = selectLeaguesOfSport(ctx, key)
    .innerJoin('games as g', 'g.leagueId', 'l.id')
    .where(eb => eb('g.homeScore', 'is not', null).or('g.lineUpStored', '=', true));
  if (alteredStat && (await leagueWithScores.executeTakeFirst()))
    throw againstRule('sports.statInUse', { stat: alteredStat.name });

  await ctx.db
    .updateTable('sports')
    .set({ ...sport, stats: JSON.stringify(sport.stats) })
    .where(eb => eb.and({ schoolId: ctx.schoolId, key }))
    .execute();
  await logChange(ctx, 'sports.log.updated', { sport: sport.name }, { link: '/admin/sports' });
  return sport;
}

export async function deleteSport(ctx, key) {
  const sport = getCustomSport(await lockSports(ctx), key);
  const league = await selectLeaguesOfSport(ctx, key).executeTakeFirst();
  if (league) throw againstRule('sports.inUse', { league: league.name });
  await ctx.db
    .deleteFrom('sports')
    .where(eb => eb.and({ schoolId: ctx.schoolId, key }))
    .execute();
  await logChange(ctx, 'sports.log.deleted', { sport: sport.name });
}

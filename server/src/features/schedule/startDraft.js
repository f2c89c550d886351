import { randomInt, randomUUID } from 'node:crypto';
import { DRAFT_LIMITS, countRequiredGames, estimateSlotCount } from '@pinnie/rules/schedule';
import countBy from 'lodash/countBy.js';
import sumBy from 'lodash/sumBy.js';
import { againstRule, badInput, notFound } from '../../platform/errors.js';
import { dayOf } from '@pinnie/rules/time';
import { DRAFT_TOPIC, selectOwnDraft } from './drafts.js';
import { loadPlanningContext } from './planningContext.js';

export function assertLeaguesUnfinished(divisions) {
  const finished = divisions.find(division => division.leagueStatus === 'complete');
  if (finished) throw againstRule('schedule.leagueComplete', { league: finished.leagueName });
}

function assertPlannable(context, settings) {
  if (context.divisions.length < new Set(settings.divisionIds).size) throw notFound();
  assertLeaguesUnfinished(context.divisions);

  const teamCounts = countBy(
    context.teams.filter(team => !team.exclusion),
    'divisionId',
  );
  const gameCount = sumBy(context.divisions, division => countRequiredGames(teamCounts[division.id] ?? 0, settings));
  if (gameCount === 0) throw againstRule('schedule.tooFewTeams');
  if (gameCount > DRAFT_LIMITS.games) throw againstRule('schedule.tooManyGames', DRAFT_LIMITS);
  if (estimateSlotCount(context, settings) > DRAFT_LIMITS.slots)
    throw againstRule('schedule.tooManySlots', DRAFT_LIMITS);
}

/** Replaces the admin's draft with one that a job will generate. Pinned games of the chosen divisions are kept. */
export async function startDraft(ctx, settings) {
  if (settings.lastDate < dayOf(ctx.now, ctx.school.timezone))
    throw badInput('schedule.datesPassed', { field: 'lastDate' });
  assertPlannable(await loadPlanningContext(ctx, settings), settings);

  const previous = await selectOwnDraft(ctx).forUpdate().executeTakeFirst();
  const pinnedGames = (previous?.games ?? []).filter(
    game => game.isPinned && settings.divisionIds.includes(game.divisionId),
  );
  const draft = {
    id: randomUUID(),
    status: 'generating',
    settings: JSON.stringify(settings),
    seed: randomInt(2 ** 31),
    progress: 0,
    heartbeatAt: ctx.now,
    version: 1,
    games: JSON.stringify(pinnedGames),
    history: '[]',
    remedies: '[]',
  };
  await ctx.db
    .insertInto('scheduleDrafts')
    .values({ ...draft, schoolId: ctx.schoolId, userId: ctx.user.id })
    .onConflict(conflict => conflict.columns(['userId', 'schoolId']).doUpdateSet(draft))
    .execute();
  await ctx.enqueue('generateDraft', { draftId: draft.id });
  ctx.changedFor([ctx.user.id], DRAFT_TOPIC);
  return draft;
}

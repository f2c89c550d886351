import { createBoard, listDraftProblems } from '@pinnie/rules/schedule';
import uniq from 'lodash/uniq.js';
import { againstRule } from '../../platform/errors.js';
import { wordsFor } from '../../platform/language.js';
import { logChange } from '../changeLog/logChange.js';
import { lockPlay } from '../standings/refreshStandings.js';
import { deleteDraft, lockDraft } from './drafts.js';
import { insertGames } from './insertGames.js';
import { loadDraftContext } from './planningContext.js';
import { assertLeaguesUnfinished } from './startDraft.js';

function assertNoProblems(ctx, problems) {
  if (!problems.length) return;
  const [{ game, problem }] = problems;
  throw againstRule('schedule.hasProblems', {
    count: problems.length,
    when: wordsFor(ctx.language, ctx.school.timezone).when(game.startsAt),
    problem: ctx.t(problem.key, problem.values),
  });
}

/** Publishes every placed game of the draft, or none if any of them no longer fits the campus as it is now. */
export async function publishDraft(ctx, id, { version }) {
  await lockPlay(ctx);
  const draft = await lockDraft(ctx, id, version);
  const board = createBoard(await loadDraftContext(ctx, draft), draft.games);
  const games = board.draftGames.filter(game => game.startsAt);
  if (!games.length) throw againstRule('schedule.nothingToPublish');
  assertLeaguesUnfinished(board.divisions);
  assertNoProblems(ctx, listDraftProblems(board, draft.settings, ctx.now));

  await insertGames(ctx, board.divisions, games);
  await deleteDraft(ctx, id);
  const leagues = uniq(games.map(game => board.divisionsById[game.divisionId].leagueName)).join(', ');
  await logChange(ctx, 'schedule.log.published', { count: games.length, leagues }, { link: '/admin/schedule' });
  return { gameCount: games.length };
}

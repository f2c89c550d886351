import { buildSlots, createBoard, findDropProblem, findEditProblem, listDropChanges } from '@pinnie/rules/schedule';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from '../../components';
import { useKeys } from '../../services/useKeys';
import { useNow } from '../../utils/useNow';
import { useDraftWrites } from './scheduleApi';

/** The state and actions that the calendar, its panels and the selection bar share. */
export function useDraftEditor(draft, context) {
  const { t } = useTranslation();
  const { editDraft } = useDraftWrites(draft);
  const now = useNow();
  const [selectedId, selectGameId] = useState(null);
  const { divisions, venues, timezone } = context;
  const board = useMemo(() => createBoard(context, draft.games), [context, draft.games]);
  const slotsByDivision = useMemo(
    () => buildSlots({ divisions, venues, timezone }, draft.settings),
    [divisions, venues, timezone, draft.settings],
  );
  const selectedGame = board.draftGames.find(game => game.id === selectedId);
  const canUndo = draft.history.length > 0;
  const showError = error => toast(error.message);

  /** Rejects with a message for the user if a placement is refused. */
  async function applyChanges(changes) {
    const problem = findEditProblem(context, draft, changes, now);
    if (problem) throw new Error(t(problem.key, problem.values));
    await editDraft({ changes });
  }

  function getDropRefusal(game, cell) {
    const problem = findDropProblem(board, slotsByDivision, game, cell, now);
    return problem && t(problem.key, problem.values);
  }

  function dropGame(game, cell) {
    const refusal = getDropRefusal(game, cell);
    if (refusal) return toast(refusal);
    selectGameId(null);
    return applyChanges(listDropChanges(game, cell)).catch(showError);
  }

  const undoEdit = () => editDraft({ isUndo: true }).catch(showError);

  useKeys(event => {
    const isTyping = event.target.tagName === 'INPUT';
    if (event.key === 'Escape') selectGameId(null);
    if (event.key === 'z' && (event.ctrlKey || event.metaKey) && canUndo && !isTyping) undoEdit();
  });

  return {
    draft,
    board,
    slotsByDivision,
    now,
    selectedGame,
    selectGameId,
    canUndo,
    undoEdit,
    applyChanges,
    getDropRefusal,
    dropGame,
  };
}

import { isFinished } from '@pinnie/rules/games';
import { applyKeyPress, revertKeyPress } from '@pinnie/rules/scoring';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useSend } from '../../api';
import { toast } from '../../components';
import { createScoreWrite } from '../games/gameWrites';
import { applyScoresheetWrite, createSnapshotChange, useLocalWrites } from './scoresheetWrites';
import { keyPressUndone, keyPressed, keyPressesCleared } from './scoringSlice';
import { useDiscardGuard } from './useDiscardGuard';

/**
 * The editing state of one scoresheet. An edit is sent at once, except on a final game, where edits accumulate in
 * an unsaved correction until it is previewed and confirmed.
 */
export function useScoreEditor(storedScoresheet) {
  const gameId = storedScoresheet.id;
  const send = useSend();
  const dispatch = useDispatch();
  const listLocalWrites = useLocalWrites();
  const lastKeyPress = useSelector(state => state.scoring.keyPresses.findLast(press => press.gameId === gameId));
  // The outbox lists a write only after it is on disk, and a fast second tap must build on the first.
  const [inFlightChange, setInFlightChange] = useState(null);
  const [correction, setCorrection] = useState(null);

  const queuedScoresheet = listLocalWrites(storedScoresheet).reduce(applyScoresheetWrite, storedScoresheet);
  const isFinal = queuedScoresheet.status === 'final';
  const hasCorrection = isFinal && correction !== null;
  let scoresheet = queuedScoresheet;
  if (hasCorrection) scoresheet = applyScoresheetWrite(scoresheet, { data: correction });
  if (inFlightChange && !isFinished(scoresheet))
    scoresheet = applyScoresheetWrite(scoresheet, { data: inFlightChange });
  useDiscardGuard(hasCorrection);

  const clearUndoStack = () => dispatch(keyPressesCleared(gameId));

  function stageCorrection(change) {
    if (!hasCorrection) clearUndoStack();
    setCorrection(change);
  }

  async function sendChange(change) {
    const write = createScoreWrite(scoresheet, change.status ? 'running' : 'rated', change);
    setInFlightChange(change);
    try {
      await send({ ...write, replaces: 'scoresheet', keepIfRefused: true });
    } catch (error) {
      toast(error.message);
    } finally {
      setInFlightChange(current => (current === change ? null : current));
    }
  }

  function saveScoresheet(next) {
    const change = createSnapshotChange(next);
    if (isFinal) stageCorrection(change);
    else sendChange(change);
  }

  const saveScore = next => saveScoresheet({ ...next, status: isFinal ? 'final' : 'in_progress' });

  return {
    scoresheet,
    hasCorrection,
    canUndo: Boolean(lastKeyPress) && (scoresheet.status === 'in_progress' || hasCorrection),
    saveScoresheet,
    saveScore,

    pressKey(keyPress) {
      saveScore(applyKeyPress(scoresheet, keyPress));
      dispatch(keyPressed({ ...keyPress, gameId }));
    },

    undoKeyPress() {
      dispatch(keyPressUndone(gameId));
      saveScore(revertKeyPress(scoresheet, lastKeyPress));
    },

    resetEdits() {
      setCorrection(null);
      clearUndoStack();
    },
  };
}

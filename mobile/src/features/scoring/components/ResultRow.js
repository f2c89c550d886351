import { reviseGame } from '@pinnie/rules/games';
import { parseResultInput } from '@pinnie/rules/scoring';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSend } from '../../../api';
import { useLayout } from '../../../theme/useLayout';
import ResultSheet from '../../games/components/ResultSheet';
import { createScoreWrite } from '../../games/gameWrites';
import { ResultCardLayout, ResultTableLayout } from './ResultLayouts';
import ScoreCell from './ScoreCell';

const BLANK_INPUT = { home: '', away: '' };
const ROW_OFFSETS = { ArrowUp: -1, ArrowDown: 1 };

/** One game in the result grid. `input` holds its typed cells, and a blank cell keeps the game's current score. */
const ResultRow = ({ game, input = BLANK_INPUT, showsDate, autoFocus, gridFocus, onInput }) => {
  const { t } = useTranslation();
  const send = useSend();
  const { isWide } = useLayout();
  const [error, setError] = useState(null);
  const [correction, setCorrection] = useState(null);
  const isDirty = input !== BLANK_INPUT;

  function updateInput(nextInput) {
    setError(null);
    onInput(game.id, nextInput);
  }

  function showError(side, message) {
    setError({ side, message });
    gridFocus.focusCell(game.id, side);
  }

  function sendResult(change) {
    updateInput(BLANK_INPUT);
    if (isWide) gridFocus.focusNextUnscored(game.id);
    const write = { ...createScoreWrite(game, change.status, change), keepIfRefused: true };
    send(write).catch(({ message }) => setError({ message }));
  }

  function submitInput() {
    const getCellText = side => input[side] || String(game[`${side}Score`] ?? '');
    const { change, side, problem } = parseResultInput(game, { home: getCellText('home'), away: getCellText('away') });
    if (problem) showError(side, t(problem.key, problem.values));
    else if (reviseGame(game, change).refusal) showError('home', t('scoring.grid.cannotForfeit'));
    else if (game.status === 'final') setCorrection(change);
    else sendResult(change);
  }

  function handleEnter(side) {
    if (side === 'home') gridFocus.focusCell(game.id, 'away');
    else if (isDirty) submitInput();
    else gridFocus.focusNextUnscored(game.id);
  }

  function handleKeyPress(side, event) {
    const { key } = event.nativeEvent;
    if (key === 'Escape') updateInput(BLANK_INPUT);
    if (key in ROW_OFFSETS) gridFocus.focusAdjacentRow(game.id, side, ROW_OFFSETS[key]);
  }

  const renderCell = side => (
    <ScoreCell
      ref={cell => gridFocus.registerCell(game.id, side, cell)}
      game={game}
      side={side}
      value={input[side]}
      isInvalid={error?.side === side}
      autoFocus={autoFocus && side === 'home'}
      onChangeText={text => updateInput({ ...input, [side]: text })}
      onSubmitEditing={() => handleEnter(side)}
      onKeyPress={event => handleKeyPress(side, event)}
    />
  );

  const Layout = isWide ? ResultTableLayout : ResultCardLayout;
  return (
    <>
      <Layout
        game={game}
        showsDate={showsDate}
        errorMessage={error?.message}
        renderCell={renderCell}
        onSave={isDirty ? submitInput : null}
      />
      {correction && (
        <ResultSheet
          game={{ ...game, ...correction }}
          onSaved={() => updateInput(BLANK_INPUT)}
          onClose={() => setCorrection(null)}
        />
      )}
    </>
  );
};

export default memo(ResultRow);

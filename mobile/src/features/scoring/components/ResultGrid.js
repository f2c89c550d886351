import { isCalledOff, isFinished } from '@pinnie/rules/games';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Grid, Icon, List, Row, Text } from '../../../components';
import { useLayout } from '../../../theme/useLayout';
import { applyGameWrite } from '../../games/gameWrites';
import { createGridFocus, needsResult } from '../gridFocus';
import { useLocalWrites } from '../scoresheetWrites';
import ResultRow from './ResultRow';

const ResultGrid = ({ storedGames, showsDate, inputByGame, onInput }) => {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const listLocalWrites = useLocalWrites();
  const games = storedGames.map(game => listLocalWrites(game).reduce(applyGameWrite, game));
  const [gridFocus] = useState(createGridFocus);
  const [autoFocusGameId] = useState(isWide ? games.find(needsResult)?.id : null);
  useEffect(() => gridFocus.setGames(games));

  const rows = games.map(game => (
    <ResultRow
      key={game.id}
      game={game}
      input={inputByGame[game.id]}
      showsDate={showsDate}
      autoFocus={game.id === autoFocusGameId}
      gridFocus={gridFocus}
      onInput={onInput}
    />
  ));
  if (!isWide) return <Grid>{rows}</Grid>;

  const finishedCount = games.filter(isFinished).length;
  const gameCount = games.filter(game => !isCalledOff(game)).length;
  return (
    <>
      <Row>
        <Icon name="keyboard-outline" tone="muted" />
        <Text tone="muted" grow>
          {t('scoring.grid.help')}
        </Text>
        {!showsDate && (
          <Text role="status" variant="strong" tone={finishedCount === gameCount ? 'win' : 'accent'}>
            {t('scoring.grid.progress', { finishedCount, gameCount })}
          </Text>
        )}
      </Row>
      <List>{rows}</List>
    </>
  );
};

export default ResultGrid;

import { isCalledOff, isFinished } from '@pinnie/rules/games';
import uniq from 'lodash/uniq';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Grid, List, Pills, Row, Text } from '../../../components';
import { useParam } from '../../../navigation';
import { useLayout } from '../../../theme/useLayout';
import { getVenueName } from '../../games/gameText';
import { applyGameWrite } from '../../games/gameWrites';
import { createGridFocus, needsResult } from '../gridFocus';
import { useLocalWrites } from '../scoresheetWrites';
import KeyboardHints from './KeyboardHints';
import ResultRow from './ResultRow';

/** Filters `games` by the `venue` URL parameter, which is ignored when none of them is at that venue. */
function useVenueFilter(games) {
  const { t } = useTranslation();
  const [venueParam, setVenue] = useParam('venue', '');
  const venueNames = uniq(games.map(getVenueName)).sort();
  const venue = venueNames.includes(venueParam) ? venueParam : '';
  const options = [
    { value: '', label: t('closures.allVenues') },
    ...venueNames.map(name => ({ value: name, label: name })),
  ];
  return {
    filteredGames: venue ? games.filter(game => getVenueName(game) === venue) : games,
    pillsProps: venueNames.length > 1 && { label: t('games.venue'), options, value: venue, onChange: setVenue },
  };
}

const ResultGrid = ({ storedGames, showsDate, inputByGame, onInput }) => {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const listLocalWrites = useLocalWrites();
  const { filteredGames, pillsProps } = useVenueFilter(storedGames);
  const games = filteredGames.map(game => listLocalWrites(game).reduce(applyGameWrite, game));
  const [gridFocus] = useState(createGridFocus);
  const [autoFocusGameId] = useState(isWide ? games.find(needsResult)?.id : null);
  useEffect(() => gridFocus.setGames(games));

  const finishedCount = games.filter(isFinished).length;
  const gameCount = games.filter(game => !isCalledOff(game)).length;
  const RowContainer = isWide ? List : Grid;
  return (
    <>
      {pillsProps && <Pills {...pillsProps} />}
      {isWide && (
        <Row spread>
          <KeyboardHints />
          {!showsDate && (
            <Text role="status" variant="strong" tone={finishedCount === gameCount ? 'win' : 'accent'}>
              {t('scoring.grid.progress', { finishedCount, gameCount })}
            </Text>
          )}
        </Row>
      )}
      <RowContainer>
        {games.map(game => (
          <ResultRow
            key={game.id}
            game={game}
            input={inputByGame[game.id]}
            showsDate={showsDate}
            autoFocus={game.id === autoFocusGameId}
            gridFocus={gridFocus}
            onInput={onInput}
          />
        ))}
      </RowContainer>
    </>
  );
};

export default ResultGrid;

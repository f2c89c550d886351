import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon, List, Loaded, PlayerRow, SearchField, Skeleton, Text } from '../../../components';
import { usePlayers } from '../playersApi';

const RESULT_COUNT = 6;

/** Finds one of the school's accounts for an admin, and calls `onSelect(player)`. */
const PlayerSearch = ({ onSelect }) => {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const players = usePlayers(query ? { q: query, limit: RESULT_COUNT } : null);

  const renderResults = ({ items }) =>
    items.length === 0 ? (
      <Text tone="muted">{t('players.noMatchesBody')}</Text>
    ) : (
      <List>
        {items.map(player => (
          <PlayerRow
            key={player.userId}
            player={player}
            subtitle={player.email}
            end={<Icon name="plus" tone="accent" />}
            onPress={() => onSelect(player)}
          />
        ))}
      </List>
    );

  return (
    <>
      <SearchField autoFocus autoCapitalize="none" label={t('players.search')} onSearch={setQuery} />
      {query !== '' && (
        <Loaded read={players} skeleton={<Skeleton count={2} height={56} />}>
          {renderResults}
        </Loaded>
      )}
    </>
  );
};

export default PlayerSearch;

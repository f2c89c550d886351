import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { List, Loaded, PlayerRow, SearchField, Skeleton, Text } from '../../../components';
import { useCardSearch } from '../cardsApi';

/** Finds a player by name. Before anything is typed, it lists the players from the user's last games. */
const CardSearch = ({ onSelect }) => {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const read = useCardSearch(query);
  return (
    <>
      <SearchField label={t('cards.search.label')} onSearch={setQuery} />
      <Loaded read={read} skeleton={<Skeleton height={56} />}>
        {({ items }) =>
          items.length ? (
            <>
              {!query && <Text tone="muted">{t('cards.search.recent')}</Text>}
              <List>
                {items.map(player => (
                  <PlayerRow
                    key={player.userId}
                    player={player}
                    subtitle={player.email}
                    onPress={() => onSelect(player)}
                  />
                ))}
              </List>
            </>
          ) : (
            <Text tone="muted">{t(query ? 'common.noMatches' : 'cards.search.prompt')}</Text>
          )
        }
      </Loaded>
    </>
  );
};

export default CardSearch;

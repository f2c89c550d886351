import { MIN_SEARCH_LENGTH } from '@pinnie/rules/recruiting';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, List, PagedList, PlayerRow, SearchField, Skeleton, Text } from '../../../components';
import { useCandidates } from '../recruitingApi';

/** Searches students for `team`. `renderAction(player)` draws a result's button; `children` show until a search starts. */
const CandidateSearch = ({ team, renderAction, children }) => {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const list = useCandidates(team.id, query);
  const renderResults = players => (
    <List>
      {players.map(player => (
        <PlayerRow
          key={player.userId}
          player={player}
          subtitle={player.email}
          action={player.hasTeam ? <Badge tone="muted" label={t('recruiting.hasTeam')} /> : renderAction(player)}
        />
      ))}
    </List>
  );

  return (
    <>
      <SearchField label={t('recruiting.search')} onSearch={setQuery} />
      {query.length < MIN_SEARCH_LENGTH ? (
        children
      ) : (
        <PagedList
          list={list}
          skeleton={<Skeleton count={2} height={64} />}
          empty={<Text tone="muted">{t('recruiting.noCandidates')}</Text>}
        >
          {renderResults}
        </PagedList>
      )}
    </>
  );
};

export default CandidateSearch;

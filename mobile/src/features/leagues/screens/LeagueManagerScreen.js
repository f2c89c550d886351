import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWaiting } from '../../../api';
import { Button, EmptyState, List, ListRow, PagedList, Screen, Skeleton, WaitingBadge } from '../../../components';
import CopySeasonSheet from '../components/CopySeasonSheet';
import LeagueFilters from '../components/LeagueFilters';
import LeagueTable from '../components/LeagueTable';
import { useLeagueSearch } from '../useLeagueSearch';

const WaitingLeagues = () => {
  const writes = useWaiting('newLeague:').filter(write => write.state !== 'sent');
  if (!writes.length) return null;
  return (
    <List>
      {writes.map(write => (
        <ListRow key={write.key} to="/outbox" title={write.label} end={<WaitingBadge record={write.record} />} />
      ))}
    </List>
  );
};

const LeagueManagerScreen = () => {
  const { t } = useTranslation();
  const [isCopying, setCopying] = useState(false);
  const { leagues, filters, isFiltered } = useLeagueSearch(['draft', 'open', 'active', 'playoffs']);
  const emptyKey = isFiltered ? 'leagues.noMatches' : 'leagues.noCurrentLeagues';
  const actions = (
    <>
      <Button kind="secondary" icon="whistle" label={t('sports.title')} to="/admin/sports" />
      <Button kind="secondary" icon="file-sign" label={t('waivers.title')} to="/admin/waiver" />
      <Button kind="secondary" icon="content-copy" label={t('leagues.copy.season')} onPress={() => setCopying(true)} />
      <Button icon="plus" label={t('leagues.newLeague')} to="/admin/leagues/new" />
    </>
  );

  return (
    <Screen title={t('leagues.title')} actions={actions}>
      <LeagueFilters filters={filters} />
      <WaitingLeagues />
      <PagedList
        list={leagues}
        skeleton={<Skeleton count={5} height={56} />}
        empty={<EmptyState icon="trophy-outline" title={t(emptyKey)} body={t(`${emptyKey}Body`)} />}
      >
        {items => <LeagueTable leagues={items} />}
      </PagedList>
      {isCopying && (
        <CopySeasonSheet onCopied={({ season }) => filters.setSeason(season)} onClose={() => setCopying(false)} />
      )}
    </Screen>
  );
};

export default LeagueManagerScreen;

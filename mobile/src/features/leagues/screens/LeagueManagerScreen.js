import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useWaiting } from '../../../api';
import { Button, EmptyState, List, ListRow, PagedList, Screen, Skeleton, WaitingBadge } from '../../../components';
import { useLayout } from '../../../theme/useLayout';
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
  const { isWide } = useLayout();
  const [isCopying, setCopying] = useState(false);
  const { leagues, filters, isFiltered } = useLeagueSearch(['draft', 'open', 'active', 'playoffs']);
  const emptyKey = isFiltered ? 'leagues.noMatches' : 'leagues.noCurrentLeagues';
  const actions = [
    { kind: 'secondary', icon: 'whistle', label: t('sports.title'), to: '/admin/sports' },
    { kind: 'secondary', icon: 'file-sign', label: t('waivers.title'), to: '/admin/waiver' },
    { kind: 'secondary', icon: 'content-copy', label: t('leagues.copy.season'), onPress: () => setCopying(true) },
    { icon: 'plus', label: t('leagues.newLeague'), to: '/admin/leagues/new' },
  ].map(action => <Button key={action.icon} {...action} style={!isWide && styles.halfWidth} />);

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

const styles = StyleSheet.create({ halfWidth: { flexGrow: 1, minWidth: '48%' } });

export default LeagueManagerScreen;

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, IconDisc, List, ListRow, PagedList, Screen, Skeleton } from '../../../components';
import QueuedWrites from '../../../components/QueuedWrites';
import { useLayout } from '../../../theme/useLayout';
import CopySeasonSheet from '../components/CopySeasonSheet';
import LeagueFilters from '../components/LeagueFilters';
import LeagueTable from '../components/LeagueTable';
import { useFilterOptions } from '../leaguesApi';
import { useLeagueSearch } from '../useLeagueSearch';

const RELATED_PAGES = [
  { icon: 'whistle', titleKey: 'sports.title', path: '/admin/sports' },
  { icon: 'file-sign', titleKey: 'waivers.title', path: '/admin/waiver' },
];

const LeagueManagerScreen = () => {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const [isCopying, setCopying] = useState(false);
  const { leagues, filters, isFiltered } = useLeagueSearch(['draft', 'open', 'active', 'playoffs']);
  const hasSeasons = useFilterOptions().data?.seasons.length !== 0;
  const emptyKey = isFiltered ? 'leagues.noMatches' : 'leagues.noCurrentLeagues';
  const createAction = { icon: 'plus', label: t('leagues.newLeague'), to: '/admin/leagues/new' };
  const actions = (
    <>
      {isWide &&
        RELATED_PAGES.map(({ icon, titleKey, path }) => (
          <Button key={path} kind="secondary" icon={icon} label={t(titleKey)} to={path} />
        ))}
      {hasSeasons && (
        <Button
          kind="secondary"
          icon="content-copy"
          label={t('leagues.copy.season')}
          onPress={() => setCopying(true)}
        />
      )}
      <Button {...createAction} />
    </>
  );
  const emptyState = (
    <EmptyState
      icon="trophy-outline"
      title={t(emptyKey)}
      body={t(hasSeasons ? `${emptyKey}Body` : 'tonight.setup.league.body')}
      action={!isFiltered && createAction}
    />
  );

  return (
    <Screen title={t('leagues.title')} actions={actions}>
      {hasSeasons && <LeagueFilters filters={filters} />}
      <QueuedWrites record="newLeague:" icon="trophy-outline" />
      <PagedList list={leagues} skeleton={<Skeleton count={5} height={56} />} empty={emptyState}>
        {items => <LeagueTable leagues={items} />}
      </PagedList>
      {!isWide && (
        <List>
          {RELATED_PAGES.map(({ icon, titleKey, path }) => (
            <ListRow key={path} start={<IconDisc icon={icon} />} title={t(titleKey)} to={path} />
          ))}
        </List>
      )}
      {isCopying && (
        <CopySeasonSheet onCopied={({ season }) => filters.setSeason(season)} onClose={() => setCopying(false)} />
      )}
    </Screen>
  );
};

export default LeagueManagerScreen;

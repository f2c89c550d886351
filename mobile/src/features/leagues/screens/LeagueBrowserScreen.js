import { isRegistrationOpen } from '@pinnie/rules/leagues';
import groupBy from 'lodash/groupBy';
import { useTranslation } from 'react-i18next';
import { useIsAdmin } from '../../../api';
import { Button, EmptyState, Grid, PagedList, Screen, Section, Skeleton } from '../../../components';
import { useNow } from '../../../utils/useNow';
import LeagueCard from '../components/LeagueCard';
import LeagueFilters from '../components/LeagueFilters';
import { useFilterOptions } from '../leaguesApi';
import { useLeagueSearch } from '../useLeagueSearch';

const SECTIONS = ['registering', 'running', 'upcoming', 'complete'];

function getSection(league, now) {
  if (isRegistrationOpen(league, now)) return 'registering';
  return { open: 'upcoming', complete: 'complete' }[league.status] ?? 'running';
}

const LeagueSections = ({ leagues }) => {
  const { t } = useTranslation();
  const now = useNow();
  const leaguesBySection = groupBy(leagues, league => getSection(league, now));
  return SECTIONS.filter(section => leaguesBySection[section]).map(section => (
    <Section key={section} title={t(`leagues.sections.${section}`)}>
      <Grid>
        {leaguesBySection[section].map(league => (
          <LeagueCard key={league.id} league={league} now={now} />
        ))}
      </Grid>
    </Section>
  ));
};

const LeagueBrowserScreen = () => {
  const { t } = useTranslation();
  const isAdmin = useIsAdmin();
  const { leagues, filters, isFiltered } = useLeagueSearch(['open', 'active', 'playoffs']);
  const hasNoLeagues = useFilterOptions().data?.seasons.length === 0;
  const emptyAction = isAdmin
    ? { label: t('leagues.newLeague'), to: '/admin/leagues/new' }
    : { kind: 'secondary', label: t('awards.actions.classes'), to: '/fitness' };
  const emptyState = isFiltered ? (
    <EmptyState title={t('leagues.noMatches')} body={t('leagues.noMatchesBody')} />
  ) : (
    <EmptyState
      icon="trophy-outline"
      title={t('leagues.noLeagues')}
      body={t(hasNoLeagues ? 'leagues.noLeaguesYetBody' : 'leagues.noLeaguesBody')}
      action={emptyAction}
    />
  );

  return (
    <Screen title={t('leagues.title')} icons={<Button kind="quiet" label={t('teams.join.enterCode')} to="/join" />}>
      {(!hasNoLeagues || isFiltered) && <LeagueFilters filters={filters} />}
      <PagedList list={leagues} empty={emptyState} skeleton={<Skeleton height={136} />}>
        {items => <LeagueSections leagues={items} />}
      </PagedList>
    </Screen>
  );
};

export default LeagueBrowserScreen;

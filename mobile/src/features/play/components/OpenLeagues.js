import { isRegistrationOpen } from '@pinnie/rules/leagues';
import sortBy from 'lodash/sortBy';
import { useTranslation } from 'react-i18next';
import { Grid, Section } from '../../../components';
import { useNow } from '../../../utils/useNow';
import LeagueCard from '../../leagues/components/LeagueCard';
import { countVacancies } from '../../leagues/descriptions';
import { useLeagues } from '../../leagues/leaguesApi';

const LEAGUE_COUNT = 2;

/** The leagues whose registration closes soonest, with full leagues last. */
const OpenLeagues = () => {
  const { t } = useTranslation();
  const now = useNow();
  const openLeagues = useLeagues({ status: 'open' }).items.filter(league => isRegistrationOpen(league, now));
  const leagues = sortBy(openLeagues, [league => countVacancies(league) <= 0, 'regCloses']).slice(0, LEAGUE_COUNT);
  if (!leagues.length) return null;

  return (
    <Section title={t('play.openLeagues')} link={{ label: t('feed.seeAll'), to: '/leagues' }}>
      <Grid>
        {leagues.map(league => (
          <LeagueCard key={league.id} league={league} now={now} />
        ))}
      </Grid>
    </Section>
  );
};

export default OpenLeagues;

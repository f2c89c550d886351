import { useTranslation } from 'react-i18next';
import { useIsAdmin } from '../../../api';
import { EmptyState, Loaded } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { useLeagueTrophies } from '../../awards/awardsApi';
import LeagueHonors from '../../awards/components/LeagueHonors';
import { describePlayoffs } from '../../leagues/descriptions';
import { useBrackets } from '../playoffsApi';
import Bracket from './Bracket';

const NoBracket = ({ league }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const isAdmin = useIsAdmin();
  if (league.status === 'complete') return <EmptyState icon="tournament" title={t('playoffs.neverSeeded')} />;
  return (
    <EmptyState
      icon="tournament"
      title={t('playoffs.notSeeded')}
      body={`${t('playoffs.notSeededBody')} ${describePlayoffs(league, t, format)}`}
      action={isAdmin && { label: t('playoffs.seedBracket'), to: `/admin/leagues/${league.id}/playoffs` }}
    />
  );
};

const SeasonHonors = ({ leagueId }) => <LeagueHonors honors={useLeagueTrophies(leagueId).data?.honors ?? []} />;

const DivisionPlayoffs = ({ league, division }) => (
  <>
    {' '}
    <Loaded read={useBrackets(league.id)}>
      {({ items }) => {
        const bracket = items.find(({ id }) => id === division.bracketId);
        return bracket ? <Bracket bracket={bracket} league={league} /> : <NoBracket league={league} />;
      }}
    </Loaded>
    {league.status === 'complete' && <SeasonHonors leagueId={league.id} />}
  </>
);

export default DivisionPlayoffs;

import { useTranslation } from 'react-i18next';
import { EmptyState, Loaded, Skeleton, Text } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { describePlayoffs } from '../../leagues/descriptions';
import { useStandings } from '../standingsApi';
import StandingsTable from './StandingsTable';

const DivisionStandings = ({ league, division }) => {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Loaded read={useStandings(division.id)} skeleton={<Skeleton count={6} height={48} />}>
      {({ items }) =>
        items.length ? (
          <>
            <StandingsTable league={league} division={division} rows={items} />
            <Text variant="caption" tone="muted">
              {t('leagues.pointsRule')} {describePlayoffs(league, t, format)}
            </Text>
          </>
        ) : (
          <EmptyState icon="podium" title={t('leagues.noTeams')} body={t('leagues.noTeamsBody')} />
        )
      }
    </Loaded>
  );
};

export default DivisionStandings;

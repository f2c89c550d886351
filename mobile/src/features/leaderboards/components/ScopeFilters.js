import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Pills, Row, Select, Stack } from '../../../components';
import { useSports } from '../../sports/sportsApi';
import { ALL_TIME } from '../useLeaderboardScope';

/** The controls for a `scope` from `useLeaderboardScope`. */
const ScopeFilters = ({ scope }) => {
  const { t } = useTranslation();
  const sports = useSports();
  const seasonOptions = [
    { value: ALL_TIME, label: t('leaderboards.allTime') },
    ...scope.seasonNames.map(name => ({ value: name, label: name })),
  ];
  const leagueOptions = [
    { value: '', label: t('leaderboards.allLeagues'), icon: 'trophy' },
    ...scope.leagues.map(league => ({ value: league.id, label: league.name, icon: sports.get(league.sport).icon })),
  ];
  const sportOptions = [
    { value: '', label: t('leaderboards.allSports') },
    ...scope.sportKeys.map(key => ({ value: key, label: sports.get(key).name, icon: sports.get(key).icon })),
  ];

  return (
    <Stack gap="sm">
      <Row style={styles.selects}>
        <Stack grow>
          <Select
            label={t('leaderboards.season')}
            options={seasonOptions}
            value={scope.season ?? ALL_TIME}
            onChange={scope.selectSeason}
          />
        </Stack>
        <Stack grow>
          <Select
            label={t('leaderboards.league')}
            options={leagueOptions}
            value={scope.leagueId}
            onChange={scope.selectLeague}
            disabled={!scope.leagues.length}
          />
        </Stack>
      </Row>
      <Pills label={t('leaderboards.sport')} options={sportOptions} value={scope.sport} onChange={scope.selectSport} />
    </Stack>
  );
};

const styles = StyleSheet.create({ selects: { maxWidth: 520 } });

export default ScopeFilters;

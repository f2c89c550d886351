import { PROGRAMS } from '@pinnie/rules/leagues';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Pills, Row, SearchField, Select, Stack } from '../../../components';
import { useSports } from '../../sports/sportsApi';
import { useFilterOptions } from '../leaguesApi';

const NO_OPTIONS = { seasons: [], sports: [], programs: [] };

/** The controls for the `filters` of `useLeagueSearch`. */
const LeagueFilters = ({ filters }) => {
  const { t } = useTranslation();
  const options = useFilterOptions().data ?? NO_OPTIONS;
  const sportOptions = useSports()
    .all.filter(sport => options.sports.includes(sport.key))
    .map(sport => ({ value: sport.key, label: sport.name, icon: sport.icon }));
  const seasonOptions = options.seasons.map(season => ({ value: season, label: season }));
  const programOptions = PROGRAMS.map(program => ({ value: program, label: t(`leagues.programs.${program}`) }));

  return (
    <Stack gap="sm">
      <Row wrap>
        <SearchField label={t('leagues.search')} onSearch={filters.setSearchText} style={styles.search} />
        <View style={styles.select}>
          <Select
            label={t('leagues.fields.season')}
            options={[{ value: '', label: t('leagues.currentLeagues') }, ...seasonOptions]}
            value={filters.season}
            onChange={filters.setSeason}
          />
        </View>
        {(options.programs.length > 1 || filters.program !== '') && (
          <View style={styles.select}>
            <Select
              label={t('leagues.fields.program')}
              options={[{ value: '', label: t('leagues.allPrograms') }, ...programOptions]}
              value={filters.program}
              onChange={filters.setProgram}
            />
          </View>
        )}
      </Row>
      <Pills
        label={t('leagues.fields.sport')}
        options={[{ value: '', label: t('leagues.allSports') }, ...sportOptions]}
        value={filters.sport}
        onChange={filters.setSport}
      />
    </Stack>
  );
};

const styles = StyleSheet.create({
  search: { flexGrow: 6, flexBasis: 300 },
  select: { flexGrow: 1, flexBasis: 150 },
});

export default LeagueFilters;

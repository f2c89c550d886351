import { MAX_BRACKET_TEAMS, countRounds } from '@pinnie/rules/playoffs';
import range from 'lodash/range';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge, IconButton, Labeled, List, ListRow, Pinnie, Row, Section, Select, Text } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';

const SeedRow = ({ league, seeding, index }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { ordered, seeds, tiedTeams, swapTeams } = seeding;
  const team = ordered[index];
  const isSeeded = index < seeds.length;
  const byeCount = 2 ** countRounds(seeds.length) - seeds.length;
  const details = [
    ordered.some(other => other.divisionId !== team.divisionId) &&
      league.divisions.find(({ id }) => id === team.divisionId).name,
    format.record(team),
    index < byeCount && t('leagues.bye'),
    !isSeeded && t('playoffs.belowCut'),
  ];

  return (
    <ListRow
      title={team.name}
      subtitle={details.filter(Boolean).join(' · ')}
      badge={tiedTeams.includes(team) && <Badge tone="attention" label={t('playoffs.tied')} />}
      start={
        <Row>
          <Text variant="lead" tone={isSeeded ? 'accent' : 'muted'} align="center" style={styles.seed}>
            {isSeeded ? index + 1 : '–'}
          </Text>
          <Pinnie name={team.name} color={isSeeded ? team.color : undefined} />
        </Row>
      }
      action={
        <Row gap="none">
          <IconButton
            icon="arrow-up"
            tone="muted"
            label={t('playoffs.moveUp', { team: team.name })}
            disabled={index === 0}
            onPress={() => swapTeams(index, index - 1)}
          />
          <IconButton
            icon="arrow-down"
            tone="muted"
            label={t('playoffs.moveDown', { team: team.name })}
            disabled={index === ordered.length - 1}
            onPress={() => swapTeams(index, index + 1)}
          />
        </Row>
      }
    />
  );
};

/** Shows and edits the `seeding` from `useSeedOrder`. */
const SeedList = ({ league, seeding }) => {
  const { t } = useTranslation();
  const teamCountOptions = range(2, Math.min(seeding.ordered.length, MAX_BRACKET_TEAMS) + 1).map(count => ({
    value: count,
    label: t('leagues.teamCount', { count }),
  }));
  return (
    <Section
      title={t('playoffs.seeds')}
      link={seeding.isReordered && { label: t('playoffs.resetOrder'), onPress: seeding.resetOrder }}
    >
      <Labeled label={t('playoffs.teamCount')}>
        <Select
          label={t('playoffs.teamCount')}
          options={teamCountOptions}
          value={seeding.seeds.length}
          onChange={seeding.setTeamCount}
        />
      </Labeled>
      <List>
        {seeding.ordered.map((team, index) => (
          <SeedRow key={team.id} league={league} seeding={seeding} index={index} />
        ))}
      </List>
    </Section>
  );
};

const styles = StyleSheet.create({ seed: { minWidth: 20 } });

export default SeedList;

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Grid, Icon, IconDisc, List, ListRow, Row, Section, StatTile } from '../../../components';
import QueuedWrites from '../../../components/QueuedWrites';
import { useFormat } from '../../../i18n/useFormat';
import { pinnieColors } from '../../../theme/theme';
import { useLayout } from '../../../theme/useLayout';
import { useSports } from '../../sports/sportsApi';
import AdjustmentList from './AdjustmentList';
import PointLinesSheet from './PointLinesSheet';
import SignedPoints from './SignedPoints';

const EntryRow = ({ entry, onPress }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const sport = useSports().get(entry.sport);
  const details = [
    entry.name,
    format.record(entry),
    entry.isChampion && t('groups.pointKinds.champion'),
    !entry.isCounted && t('groups.notCounted'),
  ];
  const points = (
    <Row gap="xs">
      <SignedPoints points={entry.points} tone={entry.isCounted ? undefined : 'muted'} />
      <Icon name="chevron-right" tone="muted" />
    </Row>
  );
  return (
    <ListRow
      start={<IconDisc icon={sport.icon} color={pinnieColors[sport.color]} />}
      title={entry.leagueName}
      subtitle={details.filter(Boolean).join(' · ')}
      end={points}
      onPress={onPress}
    />
  );
};

/** Shows the totals of `group` in `group.year`, and the entries and adjustments that they sum. */
const GroupPoints = ({ group }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { isWide } = useLayout();
  const [selectedTeamId, setSelectedTeamId] = useState(null);
  const selectedEntry = group.entries.find(({ id }) => id === selectedTeamId);
  const total = group.history.find(({ year }) => year === group.year);
  const browseAction = { label: t('leagues.browse'), to: '/leagues' };

  return (
    <>
      <QueuedWrites record={`newCupAdjustment:${group.id}`} />
      {total ? (
        <Grid columns={isWide ? 4 : 2}>
          <StatTile accent label={t('groups.place')} value={format.ordinal(total.rank)} />
          <StatTile accent label={t('groups.points')} value={total.points} />
          <StatTile accent label={t('groups.columns.record')} value={format.record(total)} />
          <StatTile accent label={t('groups.columns.titleCount')} value={total.titleCount} />
        </Grid>
      ) : (
        <EmptyState
          icon="shield-crown"
          title={t('groups.noPoints')}
          body={t('groups.noPointsBody')}
          action={browseAction}
        />
      )}
      {group.entries.length > 0 && (
        <Section title={t('groups.pointsByLeague')}>
          <List>
            {group.entries.map(entry => (
              <EntryRow key={entry.id} entry={entry} onPress={() => setSelectedTeamId(entry.id)} />
            ))}
          </List>
        </Section>
      )}
      {group.adjustments.length > 0 && (
        <Section title={t('groups.adjustments')}>
          <AdjustmentList adjustments={group.adjustments} />
        </Section>
      )}
      {selectedEntry && <PointLinesSheet entry={selectedEntry} onClose={() => setSelectedTeamId(null)} />}
    </>
  );
};

export default GroupPoints;

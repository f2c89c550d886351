import { getClosureWindow } from '@pinnie/rules/closures';
import { HOUR_MS } from '@pinnie/rules/time';
import { buildBoard, markOffHours, splitBoard } from '@pinnie/rules/tonight';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState, Grid, Row, Stack, Text } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { colors, radius, tint } from '../../../theme/theme';
import { useLayout } from '../../../theme/useLayout';
import { useNow } from '../../../utils/useNow';
import { useVenues } from '../../venues/venuesApi';
import BoardTile from './BoardTile';

const DEFAULT_COLUMN_COUNT = 4;
const HOUR_COLUMN_WIDTH = 48;
const VENUE_COLUMN_MIN_WIDTH = 172;

const HourLabel = ({ hour, now, ...props }) => {
  const format = useFormat();
  const isCurrent = hour <= now && now < hour + HOUR_MS;
  return (
    <Text variant={isCurrent ? 'strong' : 'body'} tone={isCurrent ? 'accent' : 'muted'} {...props}>
      {format.time(hour).replace(':00 ', ' ')}
    </Text>
  );
};

const BoardCell = ({ cell, now }) => {
  const { t } = useTranslation();
  return (
    <Stack role="cell" gap="sm" grow>
      {cell.events.map(event => (
        <BoardTile key={event.id} event={event} now={now} />
      ))}
      {cell.events.length === 0 && cell.venueKey !== null && (
        <View style={[styles.emptyCell, cell.state === 'offHours' && styles.offHoursCell]}>
          <Text variant="caption" tone={cell.state === 'closed' ? 'loss' : 'muted'}>
            {t(`tonight.board.${cell.state}`)}
          </Text>
        </View>
      )}
    </Stack>
  );
};

const BoardGrid = ({ venues, rows, now }) => {
  const { t } = useTranslation();
  return (
    <Stack role="table" aria-label={t('tonight.board.label')} gap="sm">
      <Row role="row">
        <View role="columnheader" aria-label={t('common.hour')} style={styles.hourColumn} />
        {venues.map(venue => (
          <Text key={String(venue.key)} role="columnheader" variant="strong" lines={1} grow>
            {venue.name || t('rules.games.unannounced')}
          </Text>
        ))}
      </Row>
      {rows.map(({ hour, cells }) => (
        <Row key={hour} role="row" align="stretch">
          <HourLabel role="rowheader" hour={hour} now={now} style={styles.hourColumn} />
          {cells.map(cell => (
            <BoardCell key={String(cell.venueKey)} cell={cell} now={now} />
          ))}
        </Row>
      ))}
    </Stack>
  );
};

/** Venues that do not fit the width continue in a further grid, so that no game is hidden. */
const BoardGrids = ({ layout, now }) => {
  const [columnCount, setColumnCount] = useState(DEFAULT_COLUMN_COUNT);
  // A covered screen reports a width of 0.
  const measureWidth = ({ nativeEvent }) => {
    const fittingCount = Math.floor((nativeEvent.layout.width - HOUR_COLUMN_WIDTH) / VENUE_COLUMN_MIN_WIDTH);
    if (fittingCount > 0) setColumnCount(fittingCount);
  };
  return (
    <Stack gap="xxl" onLayout={measureWidth}>
      {splitBoard(layout, columnCount).map(part => (
        <BoardGrid key={String(part.venues[0].key)} {...part} now={now} />
      ))}
    </Stack>
  );
};

const BoardAgenda = ({ rows, now }) =>
  rows.map(({ hour, cells }) => (
    <Stack key={hour} gap="sm">
      <HourLabel hour={hour} now={now} variant="lead" level={2} />
      <Grid min={220} gap="sm">
        {cells
          .flatMap(cell => cell.events)
          .map(event => (
            <BoardTile key={event.id} event={event} now={now} showVenue />
          ))}
      </Grid>
    </Stack>
  ));

const Board = ({ board }) => {
  const { t } = useTranslation();
  const { zone } = useFormat();
  const { isCompact } = useLayout();
  const now = useNow();
  const venues = useVenues().data?.items;
  const layout = useMemo(() => {
    const events = [...board.games, ...board.classes.map(fitnessClass => ({ ...fitnessClass, isClass: true }))];
    const closureWindows = board.closures.map(closure => getClosureWindow(closure, zone));
    return markOffHours(buildBoard(events, zone, closureWindows), venues ?? [], zone);
  }, [board, venues, zone]);

  if (!layout.rows.length) {
    const action = { label: t('tonight.board.openSchedule'), kind: 'secondary', to: '/admin/schedule' };
    return (
      <EmptyState
        icon="calendar-blank"
        title={t('tonight.board.empty')}
        body={t('tonight.board.emptyBody')}
        action={action}
      />
    );
  }
  return isCompact ? <BoardAgenda {...layout} now={now} /> : <BoardGrids layout={layout} now={now} />;
};

const styles = StyleSheet.create({
  hourColumn: { width: HOUR_COLUMN_WIDTH, flexShrink: 0 },
  emptyCell: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.raised,
    borderRadius: radius.card,
  },
  offHoursCell: { borderWidth: 0, backgroundColor: tint(colors.text, 0.025) },
});

export default Board;

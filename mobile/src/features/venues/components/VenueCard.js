import { isVenueClosed } from '@pinnie/rules/venues';
import range from 'lodash/range';
import sortBy from 'lodash/sortBy';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge, Card, Icon, IconDisc, Row, Stack, Text, WaitingBadge } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { colors, radius, tint } from '../../../theme/theme';
import { formatClosedDates, formatHours, formatWeekdays } from '../venueText';
import { getVenueRecord } from '../venuesApi';

const MAX_LISTED_CLOSINGS = 3;

const DetailRow = ({ icon, tone = 'muted', title, note }) => (
  <Row>
    <Icon name={icon} size={16} tone={tone} />
    <Text variant="strong">
      {title}
      {Boolean(note) && <Text tone="muted"> · {note}</Text>}
    </Text>
  </Row>
);

const VenueCard = ({ venue, onPress }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const today = format.today();
  const closings = sortBy(venue.closedDates, 'firstDate').filter(
    ({ firstDate, lastDate }) => (lastDate ?? firstDate) >= today,
  );
  const isOpenOn = weekday => !venue.hours.length || venue.hours.some(hours => hours.weekdays.includes(weekday));

  return (
    <Card onPress={onPress}>
      <Row gap="md">
        <IconDisc icon="map-marker" />
        <Text variant="lead" lines={2} grow>
          {venue.name}
        </Text>
        <WaitingBadge record={getVenueRecord(venue)} />
        {isVenueClosed(venue, today) && <Badge tone="attention" label={t('venues.closedToday')} />}
        <Icon name="pencil-outline" tone="muted" />
      </Row>
      <Row gap="xs" aria-hidden>
        {range(7).map(weekday => (
          <View key={weekday} style={[styles.weekday, isOpenOn(weekday) && styles.open]}>
            <Text variant="label" tone={isOpenOn(weekday) ? 'win' : 'muted'} lines={1}>
              {format.weekday(weekday)}
            </Text>
          </View>
        ))}
      </Row>
      <Stack gap="xs">
        {!venue.hours.length && (
          <DetailRow icon="clock-outline" title={t('venues.anyTime')} note={t('venues.noHours')} />
        )}
        {venue.hours.map((hours, index) => (
          <DetailRow
            key={index}
            icon="clock-outline"
            title={formatWeekdays(hours.weekdays, format)}
            note={formatHours(hours, format)}
          />
        ))}
        {closings.slice(0, MAX_LISTED_CLOSINGS).map((closing, index) => (
          <DetailRow
            key={index}
            icon="calendar-remove"
            tone="attention"
            title={t('venues.closedOn', { dates: formatClosedDates(closing, format) })}
            note={closing.reason}
          />
        ))}
        {closings.length > MAX_LISTED_CLOSINGS && (
          <Text tone="muted">{t('venues.moreClosings', { count: closings.length - MAX_LISTED_CLOSINGS })}</Text>
        )}
      </Stack>
    </Card>
  );
};

const styles = StyleSheet.create({
  weekday: { flex: 1, alignItems: 'center', paddingVertical: 6, borderRadius: radius.badge },
  open: { backgroundColor: tint(colors.win) },
});

export default VenueCard;

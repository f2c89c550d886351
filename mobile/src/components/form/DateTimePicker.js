import { atLocal, clockOf, dayOf } from '@pinnie/rules/time';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../i18n/useFormat';
import Row from '../Row';
import DatePicker from './DatePicker';
import TimePicker from './TimePicker';

/** Picks an instant, as ISO text, by its day and time in the school's zone. */
const DateTimePicker = ({ label, value, onChange, clearable, ...props }) => {
  const { t } = useTranslation();
  const { zone, today } = useFormat();
  const [day, clock] = value ? [dayOf(value, zone), clockOf(value, zone)] : [];
  const set = (nextDay, nextClock) => onChange(nextDay && atLocal(nextDay, nextClock, zone).toISOString());
  return (
    <Row>
      <View style={styles.date}>
        <DatePicker
          {...props}
          label={t('common.dateOf', { label })}
          value={day}
          clearable={clearable}
          onChange={next => set(next, clock ?? '19:00')}
        />
      </View>
      <View style={styles.time}>
        <TimePicker
          {...props}
          label={t('common.timeOf', { label })}
          value={clock}
          onChange={next => set(day ?? today(), next)}
        />
      </View>
    </Row>
  );
};

const styles = StyleSheet.create({ date: { flex: 1 }, time: { width: 128 } });

export default DateTimePicker;

import { addDays } from '@pinnie/rules/time';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, DatePicker, IconButton, Row } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { useLayout } from '../../../theme/useLayout';

/** Calls `onChange` with a date, or with null for today. `children` are aligned to the end of the row. */
const DayPicker = ({ date, onChange, children }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { isCompact } = useLayout();
  return (
    <Row>
      <IconButton
        filled
        icon="chevron-left"
        label={t('tonight.previousDay')}
        onPress={() => onChange(addDays(date, -1))}
      />
      <View style={isCompact ? styles.picker : styles.widePicker}>
        <DatePicker label={t('tonight.day')} value={date} onChange={onChange} />
      </View>
      <IconButton filled icon="chevron-right" label={t('tonight.nextDay')} onPress={() => onChange(addDays(date, 1))} />
      {date !== format.today() && <Button kind="quiet" label={t('common.today')} onPress={() => onChange(null)} />}
      {children && <View style={styles.end}>{children}</View>}
    </Row>
  );
};

const styles = StyleSheet.create({ picker: { flex: 1 }, widePicker: { width: 180 }, end: { marginLeft: 'auto' } });

export default DayPicker;

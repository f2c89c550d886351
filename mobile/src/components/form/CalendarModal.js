import moment from 'moment-timezone';
import { useTranslation } from 'react-i18next';
import { DatePickerModal, en, es, registerTranslation } from 'react-native-paper-dates';

registerTranslation('en', en);
registerTranslation('es', es);

// The calendar works in the device's zone, so a day goes in and comes out by its local name alone.
const CalendarModal = ({ label, value, onPick, onClose }) => {
  const { t, i18n } = useTranslation();
  const pick = ({ date }) => (date ? onPick(moment(date).format('YYYY-MM-DD')) : onClose());
  return (
    <DatePickerModal
      visible
      mode="single"
      animationType="none"
      presentationStyle="pageSheet"
      locale={i18n.language}
      label={label}
      saveLabel={t('common.done')}
      date={value ? moment(value).toDate() : undefined}
      startYear={moment().year() - 10}
      endYear={moment().year() + 10}
      onConfirm={pick}
      onDismiss={onClose}
    />
  );
};

export default CalendarModal;

import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';
import { formatWeekdays } from '../venues/venueText';

/** Returns a function that formats weekday indexes as "Mon, Wed" or "Sun–Thu". No weekdays give an empty string. */
export function useNightsLabel() {
  const { t } = useTranslation();
  const format = useFormat();
  return nights => (nights?.length === 7 ? t('teams.anyNight') : formatWeekdays(nights, format));
}

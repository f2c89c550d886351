import sortBy from 'lodash/sortBy';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';

/** Returns a function that formats weekday indexes as "Mon, Wed". An empty or missing list gives an empty string. */
export function useNightsLabel() {
  const { t } = useTranslation();
  const format = useFormat();
  return nights => (nights?.length === 7 ? t('teams.anyNight') : sortBy(nights).map(format.weekday).join(', '));
}

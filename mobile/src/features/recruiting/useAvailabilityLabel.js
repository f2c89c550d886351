import { useTranslation } from 'react-i18next';
import { useNightsLabel } from '../teams/useNightsLabel';

/** Returns a function that formats a free agent as "Casual · Mon, Wed", or null for a player without a listing. */
export function useAvailabilityLabel() {
  const { t } = useTranslation();
  const getNightsLabel = useNightsLabel();
  return ({ experience, nights }) =>
    experience ? `${t(`recruiting.levels.${experience}`)} · ${getNightsLabel(nights)}` : null;
}

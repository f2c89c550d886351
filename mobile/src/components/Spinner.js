import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native-paper';
import { colors } from '../theme/theme';

const Spinner = ({ size = 24, color = colors.accent }) => {
  const { t } = useTranslation();
  return <ActivityIndicator aria-label={t('common.loading')} size={size} color={color} />;
};

export default Spinner;

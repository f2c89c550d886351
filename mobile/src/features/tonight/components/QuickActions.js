import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components';
import { useLayout } from '../../../theme/useLayout';

/** `date` preselects the day to call off. */
const QuickActions = ({ date }) => {
  const { t } = useTranslation();
  const style = !useLayout().isWide && styles.stretched;
  const callOffPath = date ? `/admin/call-off?date=${date}` : '/admin/call-off';
  return (
    <>
      <Button kind="danger" icon="weather-lightning-rainy" label={t('closures.title')} to={callOffPath} style={style} />
      <Button icon="bullhorn" label={t('notices.composer.title')} to="/admin/notices/new" style={style} />
    </>
  );
};

const styles = StyleSheet.create({ stretched: { flexGrow: 1 } });

export default QuickActions;

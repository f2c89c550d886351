import { useTranslation } from 'react-i18next';
import { Button } from '../../../components';

/** `date` preselects the day to call off. */
const QuickActions = ({ date }) => {
  const { t } = useTranslation();
  const callOffPath = date ? `/admin/call-off?date=${date}` : '/admin/call-off';
  return (
    <>
      <Button kind="danger" icon="weather-lightning-rainy" label={t('closures.title')} to={callOffPath} />
      <Button icon="bullhorn" label={t('notices.composer.title')} to="/admin/notices/new" />
    </>
  );
};

export default QuickActions;

import { useTranslation } from 'react-i18next';
import { Columns, Screen } from '../../../components';
import { useIsShown } from '../../../navigation';
import MakeUpPlanner from '../components/MakeUpPlanner';
import RecentClosures from '../components/RecentClosures';

const MakeUpsScreen = () => {
  const { t } = useTranslation();
  // A game may be rescheduled on a screen above this one, so the proposals are reloaded on return.
  const isShown = useIsShown();
  return (
    <Screen title={t('closures.makeUps.title')} subtitle={t('closures.makeUps.subtitle')}>
      <Columns side={<RecentClosures />}>{isShown && <MakeUpPlanner />}</Columns>
    </Screen>
  );
};

export default MakeUpsScreen;

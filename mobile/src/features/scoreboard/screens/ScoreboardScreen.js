import { useTranslation } from 'react-i18next';
import { Screen, Tabs } from '../../../components';
import { useParam } from '../../../navigation';
import CampusScores from '../components/CampusScores';
import FollowedTeams from '../components/FollowedTeams';
import MySchedule from '../components/MySchedule';

const TABS = ['campus', 'mine', 'following'];

const ScoreboardScreen = () => {
  const { t } = useTranslation();
  const [tab, setTab] = useParam('tab', 'campus');
  const options = TABS.map(value => ({ value, label: t(`scoreboard.tabs.${value}`) }));
  return (
    <Screen title={t('common.menu.scoreboard')} subtitle={t('scoreboard.subtitle')}>
      <Tabs options={options} value={tab} onChange={setTab} />
      {tab === 'campus' && <CampusScores />}
      {tab === 'mine' && <MySchedule />}
      {tab === 'following' && <FollowedTeams />}
    </Screen>
  );
};

export default ScoreboardScreen;

import { useTranslation } from 'react-i18next';
import { IconButton, Screen } from '../../../components';
import { useParam } from '../../../navigation';
import CardSearch from '../components/CardSearch';
import Comparison from '../components/Comparison';

const ComparisonScreen = () => {
  const { t } = useTranslation();
  const [userId, setUserId] = useParam('with');
  const changeButton = Boolean(userId) && (
    <IconButton icon="account-search" label={t('cards.comparison.changePlayer')} onPress={() => setUserId(null)} />
  );
  return (
    <Screen title={t('cards.comparison.title')} narrow={!userId} icons={changeButton}>
      {userId ? <Comparison userId={userId} /> : <CardSearch onSelect={player => setUserId(player.userId)} />}
    </Screen>
  );
};

export default ComparisonScreen;

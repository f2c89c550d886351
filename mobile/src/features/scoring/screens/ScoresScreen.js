import { useTranslation } from 'react-i18next';
import { Screen } from '../../../components';

const ScoresScreen = () => <Screen large title={useTranslation().t('common.menu.scores')} />;

export default ScoresScreen;

import { useTranslation } from 'react-i18next';
import { Screen } from '../../../components';

const MeScreen = () => <Screen large title={useTranslation().t('common.menu.me')} />;

export default MeScreen;

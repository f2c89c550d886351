import { useTranslation } from 'react-i18next';
import { Screen } from '../../../components';

const ClubsScreen = () => <Screen large title={useTranslation().t('common.menu.clubs')} />;

export default ClubsScreen;

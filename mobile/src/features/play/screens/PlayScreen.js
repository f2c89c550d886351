import { useTranslation } from 'react-i18next';
import { Screen } from '../../../components';

const PlayScreen = () => <Screen large title={useTranslation().t('common.menu.play')} />;

export default PlayScreen;

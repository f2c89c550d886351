import { useTranslation } from 'react-i18next';
import { Screen } from '../../../components';

const TonightScreen = () => <Screen large title={useTranslation().t('common.menu.tonight')} />;

export default TonightScreen;

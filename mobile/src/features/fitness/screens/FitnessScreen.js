import { useTranslation } from 'react-i18next';
import { Screen } from '../../../components';

const FitnessScreen = () => <Screen large title={useTranslation().t('common.menu.fitness')} />;

export default FitnessScreen;

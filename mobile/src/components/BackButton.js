import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useIsInRail } from '../navigation/ShownContext';
import IconButton from './IconButton';

/** Shown unless the screen is the first of its stack, or a desktop's rail leads to it. */
const BackButton = ({ style }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { key } = useRoute();
  const isFirst = useNavigationState(state => state.routes[0].key === key);
  const isInRail = useIsInRail();
  return (
    !isFirst &&
    !isInRail && (
      <IconButton icon="arrow-left" label={t('common.back')} onPress={() => navigation.goBack()} style={style} />
    )
  );
};

export default BackButton;

import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { confirmDiscard } from '../../components/form/useLeaveGuard';

/** Asks before the screen is left while `hasUnsavedInput`, for input that is not held in a form. */
export function useDiscardGuard(hasUnsavedInput) {
  const navigation = useNavigation();
  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    if (await confirmDiscard()) navigation.dispatch(data.action);
  });
}

import { useNavigation, useRoute } from '@react-navigation/native';
import { useCallback } from 'react';

/** A text state that lives in the screen's URL, such as its tab or a filter, so that reload and a pasted link keep it. */
export function useParam(name, fallback) {
  const navigation = useNavigation();
  const value = useRoute().params?.[name] ?? fallback;
  const set = useCallback(next => navigation.setParams({ [name]: next || undefined }), [navigation, name]);
  return [value, set];
}

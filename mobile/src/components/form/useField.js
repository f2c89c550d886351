import { useEffect } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

/** A schema's message is a phrase to be worded, and the server's is already text. */
const wordProblem = (t, message) => (message?.key ? t(message.key, message.values) : message);

/** One field of a `useForm`: `{ value, onChange, onBlur, ref, error }`. */
export function useField({ control, shownFields }, name) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  useEffect(() => {
    shownFields.add(name);
    return () => {
      shownFields.delete(name);
    };
  }, [shownFields, name]);
  return { ...field, error: wordProblem(t, fieldState.error?.message ?? fieldState.error?.root?.message) };
}

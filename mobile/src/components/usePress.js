import { useRef, useState } from 'react';
import { go } from '../navigation/go';
import { toast } from './prompts';

const opensElsewhere = event => event?.metaKey || event?.ctrlKey || event?.shiftKey;

/**
 * What pressing does: open the path `to`, or call `onPress`. If that gives a promise, its failure is shown in a
 * snackbar, and with `once`, further presses are ignored until it settles.
 */
export function usePress({ to, inOwnTab, onPress, once }) {
  const [isBusy, setBusy] = useState(false);
  const isRunning = useRef(false);

  async function press(event) {
    if (isRunning.current || (to && opensElsewhere(event))) return;
    const result = onPress?.();
    if (to) {
      event?.preventDefault?.();
      go(to, { inOwnTab });
    }
    if (!result?.then) return;
    isRunning.current = Boolean(once);
    setBusy(true);
    try {
      await result;
    } catch (error) {
      toast(error.message);
    } finally {
      isRunning.current = false;
      setBusy(false);
    }
  }
  return { press, isBusy };
}

import { t } from 'i18next';
import { useCallback } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import { toast } from '../components/prompts';
import { ApiError } from './http';
import { useRuntime } from './RuntimeContext';

/**
 * Gives `send(write, { done })`, the one path for writes; `api/outbox.js` lists a write's fields. It resolves to
 * `{ data }`, or to `{ isWaiting: true }` when the write is kept for later, and throws the server's refusal.
 * With `done`, a snackbar shows that text, or says that the write is waiting.
 */
export function useSend() {
  const runtime = useRuntime();
  return useCallback(
    async (write, { done } = {}) => {
      const { state, reply, error } = await runtime.outbox.submit(write);
      if (state === 'refused') throw new ApiError(error);
      if (done) toast(state === 'sent' ? done : t('outbox.kept'));
      return { data: reply, isWaiting: state !== 'sent' };
    },
    [runtime],
  );
}

/**
 * The writes to a record that its reads do not show yet, oldest first, for a screen to lay over them. A name that ends
 * in a colon matches every record of that kind. Each has its `data`, and a `state`: waiting, sent, asking or refused.
 */
export const useWaiting = record =>
  useSelector(
    ({ outbox }) =>
      [...outbox.landing, ...outbox.entries].filter(entry =>
        record.endsWith(':') ? entry.record.startsWith(record) : entry.record === record,
      ),
    shallowEqual,
  );

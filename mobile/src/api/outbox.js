import { nanoid } from '@reduxjs/toolkit';

const ASK_AFTER_MS = 15 * 60_000;

/** No answer, or no session to ask with: the write is neither done nor refused. */
const mustWait = error => !error.status || error.status === 401;

/** The first waiting write that no earlier, stuck write to the same record holds back. */
function nextToSend(entries) {
  const stuck = new Set();
  return entries.find(entry => {
    if (entry.state !== 'waiting') stuck.add(entry.record);
    return !stuck.has(entry.record);
  });
}

/**
 * One account's queue of writes. Each is stored before it is sent, and keeps one idempotency key for life.
 *
 * A write has `method`, `url`, `data`, a `record` that names what it changes, and a `label` for people. It may have:
 * - `timed`: it is sent with its `ageMs` and the `deviceId`, as score writes are.
 * - `perishable`: after 15 minutes it asks before it goes.
 * - `keepIfRefused`: a refusal stays in the outbox even when its sender is there to hear it.
 * - `replaces`: a name. It takes the place of the record's last write, if that is waiting under the same name.
 */
export function createOutbox({ shelf, withLock, transmit, isOffline, now, onEntries, onOutcome }) {
  const senders = new Map();
  const change = async edit => onEntries((await shelf.change(edit)).entries);
  const amend = (key, fields) =>
    change(entries => entries.map(entry => (entry.key === key ? { ...entry, ...fields } : entry)));
  const remove = key => change(entries => entries.filter(entry => entry.key !== key));

  /** Answers whoever submitted a write, in this tab, with an outcome from any tab. */
  async function answer(outcome) {
    const { key, keepIfRefused } = outcome.entry;
    const resolve = senders.get(key);
    if (!senders.delete(key)) return;
    if (outcome.state === 'refused' && !keepIfRefused) await remove(key);
    resolve(outcome);
  }

  function requestFor({ key, method, url, data, timed, madeAt }, deviceId) {
    const timing = timed && { ageMs: Math.max(0, now() - madeAt), deviceId };
    return { method, url, data: timing ? { ...data, ...timing } : data, headers: { 'Idempotency-Key': key } };
  }

  /** Gives false when the server cannot be asked. */
  async function send(entry, deviceId) {
    if (entry.perishable && now() - (entry.confirmedAt ?? entry.madeAt) > ASK_AFTER_MS) {
      await amend(entry.key, { state: 'asking' });
      return true;
    }
    const outcome = await transmit(requestFor(entry, deviceId)).then(
      reply => ({ entry, state: 'sent', reply }),
      ({ status, code, message, fields }) => ({ entry, state: 'refused', error: { status, code, message, fields } }),
    );
    if (outcome.error && mustWait(outcome.error)) return false;

    if (outcome.error && (entry.keepIfRefused || !senders.has(entry.key)))
      await amend(entry.key, { state: 'refused', error: outcome.error });
    onOutcome(outcome);
    if (!outcome.error) await remove(entry.key);
    await answer(outcome);
    return true;
  }

  const drain = () =>
    withLock('outbox drain', async () => {
      let stored;
      let entry;
      do {
        stored = await shelf.read();
        entry = nextToSend(stored.entries);
      } while (entry && !isOffline() && (await send(entry, stored.deviceId)));
      for (const left of stored.entries) await answer({ entry: left, state: 'waiting' });
    });

  async function submit(write) {
    const entry = { ...write, key: nanoid(), madeAt: now(), state: 'waiting' };
    const outcome = new Promise(resolve => senders.set(entry.key, resolve));
    let replaced;
    await change(entries => {
      const last = entries.findLast(({ record }) => record === entry.record);
      replaced = entry.replaces && last?.replaces === entry.replaces && last.state === 'waiting' ? last : null;
      return [...entries.filter(each => each !== replaced), entry];
    });
    if (replaced) await answer({ entry: replaced, state: 'waiting' });
    return Promise.race([outcome, drain().then(() => outcome)]);
  }

  return {
    submit,
    drain,
    answer,
    reload: async () => onEntries((await shelf.read()).entries, { isEcho: true }),
    discard: key => remove(key).then(drain),
    sendAgain: key => amend(key, { state: 'waiting', error: undefined, confirmedAt: now() }).then(drain),
  };
}

import throttle from 'lodash/throttle';
import { writesLanded } from '../store/outboxSlice';
import { readsApi, topicTags } from './readsApi';

const GATHER_MS = 300;

/** Gives `refresh(topics)`, which reads again whatever on screen shows one of them: by default, everything. */
export function createRefresher(store) {
  const stale = new Set();
  const running = () => Promise.all(store.dispatch(readsApi.util.getRunningQueriesThunk()));

  async function refreshNow() {
    const topics = [...stale];
    const landing = stale.has('anything') ? store.getState().outbox.landing.map(({ key }) => key) : [];
    stale.clear();
    // A read that is under way may have been answered before the change, so it is let finish first.
    await running();
    store.dispatch(readsApi.util.invalidateTags(topicTags(topics)));
    await running();
    await running();
    // If the refetch failed, the saved responses predate these writes, so screens must keep overlaying them.
    if (landing.length && !store.getState().connection.isOffline) store.dispatch(writesLanded(landing));
  }

  const refreshThrottled = throttle(refreshNow, GATHER_MS);
  function refreshTopics(topics = ['anything']) {
    topics.forEach(topic => stale.add(topic));
    return refreshThrottled();
  }
  return Object.assign(refreshTopics, { cancel: refreshThrottled.cancel });
}

import { t } from 'i18next';
import { AppState } from 'react-native';
import { createConnection } from './api/connection';
import { createRefresher } from './api/freshness';
import { createHttp } from './api/http';
import { createLive } from './api/live';
import { createOutbox } from './api/outbox';
import { createOutboxShelf } from './api/outboxShelf';
import { readsApi } from './api/readsApi';
import { createSession } from './api/session';
import { toast } from './components/prompts';
import { followLanguage } from './i18n';
import { credentials } from './services/credentials';
import { registerNotificationEvents } from './services/notificationPresses';
import { storage } from './services/storage';
import { tabs } from './services/tabs';
import { createStore } from './store';
import { entriesChanged, writeSent } from './store/outboxSlice';
import { accountChanged } from './store/sessionSlice';

/** Wires the app's services together. An entry point hands in the server's address and the PushService. */
export function createRuntime({ serverUrl, createPushService, SignInExtras }) {
  const request = async config => (await session.send(config)).data;
  const { store, persistor, restored } = createStore(storage, { request });
  const userId = () => store.getState().session.user?.id;
  const refresh = createRefresher(store);

  const abortController = new AbortController();
  const http = createHttp(serverUrl, isReachable => connection.setReachable(isReachable), abortController.signal);
  const session = createSession({ http, credentials, tabs, onUser });
  const connection = createConnection({ store, serverUrl, probe: () => http.get('/health'), onBack: catchUp });
  const live = createLive({ serverUrl, getToken: session.accessToken });
  const runtime = { serverUrl, SignInExtras, store, request, session, live, refresh, outbox: null };
  runtime.push = createPushService({ live, request });

  function catchUp() {
    runtime.outbox?.drain();
    refresh();
  }

  function showOutcome(outcome) {
    if (outcome.state === 'sent') store.dispatch(writeSent(outcome));
    refresh();
  }

  function openOutbox(ownerId) {
    return createOutbox({
      shelf: createOutboxShelf({ storage, withLock: tabs.withLock, userId: ownerId }),
      withLock: tabs.withLock,
      transmit: config => request({ ...config, userId: ownerId }),
      isOffline: connection.isOffline,
      now: Date.now,
      onEntries(entries, { isEcho } = {}) {
        if (userId() === ownerId) store.dispatch(entriesChanged(entries));
        if (!isEcho) tabs.tell({ type: 'outbox', ownerId });
      },
      onOutcome(outcome) {
        if (userId() === ownerId) showOutcome(outcome);
        tabs.tell({ type: 'outcome', ownerId, outcome });
      },
    });
  }

  async function onUser(user, { expired }) {
    const isAnother = user?.id !== userId();
    if (isAnother || !runtime.outbox) runtime.outbox = user && openOutbox(user.id);
    if (isAnother) {
      runtime.wasLeftOnPurpose = !user && !expired;
      store.dispatch(accountChanged(user));
      store.dispatch(readsApi.util.resetApiState());
      await persistor.flush();
    }
    if (expired) toast(t('common.sessionEnded'));
    await runtime.outbox?.reload();
    runtime.outbox?.drain();
  }

  async function hearTab({ type, ownerId, outcome }) {
    if (type === 'session') return session.restore();
    if (ownerId !== userId()) return undefined;
    if (type === 'outbox') return runtime.outbox?.reload();
    showOutcome(outcome);
    await runtime.outbox?.answer(outcome);
    return runtime.outbox?.drain();
  }

  live.on('changed', refresh);
  live.on('connect', catchUp);
  // NetInfo does not report every outage, so a dropped socket also triggers a check.
  live.on('disconnect', reason => {
    if (reason !== 'io client disconnect') connection.checkReachability();
  });
  const stopHearing = tabs.onMessage(hearTab);
  // A suspended app misses socket events, and the socket takes seconds to notice that it was closed.
  const appStateSubscription = AppState.addEventListener('change', appState => appState === 'active' && catchUp());
  registerNotificationEvents();

  runtime.ready = restored.then(session.restore).then(() => followLanguage(store));
  runtime.stop = () => {
    stopHearing();
    appStateSubscription.remove();
    live.close();
    connection.stop();
    abortController.abort();
    refresh.cancel();
    persistor.pause();
    // Also clears the timers that evict unused responses.
    store.dispatch(readsApi.util.resetApiState());
  };
  return runtime;
}

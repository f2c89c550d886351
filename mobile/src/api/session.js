import { t } from 'i18next';
import { ApiError } from './http';

const signedOut = () => new ApiError({ status: 401, code: 'errors.noSession', message: t('common.sessionEnded') });

/**
 * Holds the tokens and makes calls with them. The stored credentials are the truth, since another tab may refresh,
 * sign out or sign in as someone else. `onUser(user, { expired })` hears who is signed in.
 */
export function createSession({ http, credentials, tabs, onUser }) {
  let current = null;

  async function adopt(session, details = {}) {
    current = session;
    await onUser(session?.user ?? null, details);
  }

  async function store(session, details) {
    await (session ? credentials.write(session) : credentials.clear());
    tabs.tell({ type: 'session' });
    await adopt(session, details);
  }

  const renew = refused =>
    tabs.withLock('session', async () => {
      const stored = await credentials.read();
      if (stored?.accessToken !== refused.accessToken) return adopt(stored);
      try {
        return await store((await http.post('/auth/refresh', { refreshToken: stored.refreshToken })).data);
      } catch (error) {
        if (error.status !== 401) throw error;
        return store(null, { expired: true });
      }
    });

  const sendWith = (session, config) =>
    http({ ...config, headers: { ...config.headers, Authorization: `Bearer ${session.accessToken}` } });

  /** Gives axios's response. A call is made for one person, `userId` or whoever is signed in, and never for another. */
  async function send({ userId = current?.user.id, ...config }) {
    if (!userId) return http(config);
    const sessionOfUser = () => {
      if (current?.user.id !== userId) throw signedOut();
      return current;
    };
    const first = sessionOfUser();
    try {
      return await sendWith(first, config);
    } catch (error) {
      if (error.status !== 401) throw error;
    }
    await renew(first);
    const second = sessionOfUser();
    return sendWith(second, config).catch(async error => {
      if (error.status === 401 && current === second) await store(null, { expired: true });
      throw error;
    });
  }

  return {
    send,

    /** The token for the socket. If the last one was refused, a call renews it first. */
    async accessToken(wasRefused) {
      if (wasRefused) await send({ url: '/me' }).catch(() => {});
      return current?.accessToken;
    },

    // Android's keystore can fail to decrypt an entry. That must lead to sign-in, not to a launch that never ends.
    restore: () => tabs.withLock('session', async () => adopt(await credentials.read().catch(() => null))),

    /** Signs in through one of the routes that give a session. */
    async enter(url, data) {
      const response = await http.post(url, data);
      await tabs.withLock('session', () => store(response.data));
      return response.data;
    },

    async leave() {
      const leaving = current;
      await tabs.withLock('session', () => store(null));
      // Signing out works offline too. The tokens are gone from the device either way.
      if (leaving) http.post('/auth/logout', { refreshToken: leaving.refreshToken }).catch(() => {});
    },
  };
}

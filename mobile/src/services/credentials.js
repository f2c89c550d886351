import { ACCESSIBLE, getGenericPassword, resetGenericPassword, setGenericPassword } from 'react-native-keychain';

const entry = { service: 'app.pinnie.session' };

/** Where the signed-in session's tokens are kept. */
export const credentials = {
  async read() {
    const stored = await getGenericPassword(entry);
    return stored ? JSON.parse(stored.password) : null;
  },
  write: session =>
    setGenericPassword('session', JSON.stringify(session), {
      ...entry,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    }),
  clear: () => resetGenericPassword(entry),
};

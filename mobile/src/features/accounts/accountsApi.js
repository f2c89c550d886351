import { t } from 'i18next';
import { useDispatch, useSelector } from 'react-redux';
import { useMe, useRequest, useRuntime, useWaiting } from '../../api';
import { confirm } from '../../components';
import { userUpdated } from '../../store/sessionSlice';

export const updateProfile = data => ({
  method: 'PATCH',
  url: '/me',
  data,
  record: 'me',
  label: t('accounts.profileWrite'),
});

/** Returns the signed-in user with the profile writes that are still in the outbox applied. */
export function useProfile() {
  const me = useMe();
  const writes = useWaiting('me').filter(({ state }) => state !== 'refused');
  return Object.assign({}, me, ...writes.map(({ data }) => data));
}

/** Gives a `request` for direct calls that reply with the user, and keeps the app's copy current. */
export function useUserRequest() {
  const [request, dispatch] = [useRequest(), useDispatch()];
  return async config => dispatch(userUpdated(await request(config)));
}

/** Gives `signOut()`, which first warns of writes that have not been sent. */
export function useSignOut() {
  const { session } = useRuntime();
  const count = useSelector(state => state.outbox.entries.length);
  return async () => {
    const warning = {
      title: t('accounts.unsent', { count }),
      body: t('accounts.unsentBody'),
      action: t('accounts.signOutAnyway'),
      isDestructive: true,
    };
    if (count === 0 || (await confirm(warning))) await session.leave();
  };
}

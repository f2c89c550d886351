import { t } from 'i18next';
import { useDispatch, useSelector } from 'react-redux';
import { useRequest, useRuntime } from '../../api';
import { confirm } from '../../components';
import { userUpdated } from '../../store/sessionSlice';

export const updateProfile = data => ({
  method: 'PATCH',
  url: '/me',
  data,
  record: 'me',
  label: t('accounts.profileWrite'),
});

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

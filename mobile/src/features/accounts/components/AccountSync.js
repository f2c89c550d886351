import { t } from 'i18next';
import { useEffect } from 'react';
import { useRead, useRuntime } from '../../../api';
import { toast } from '../../../components';
import { go } from '../../../navigation';
import { sportsLoaded, userUpdated } from '../../../store/sessionSlice';

/** Keeps the user and the school's sports current, holds the socket open, and shows each push as it comes. */
const AccountSync = () => {
  const { store, live, push, request, refresh } = useRuntime();
  const user = useRead('/me', { topics: ['me'], save: false }).data;
  const sports = useRead('/sports', { topics: ['sports'], save: false }).data;
  const needsToken = user?.pushToken === null;

  useEffect(() => {
    if (user) store.dispatch(userUpdated(user));
  }, [store, user]);

  useEffect(() => {
    if (sports) store.dispatch(sportsLoaded(sports.items));
  }, [store, sports]);

  useEffect(() => {
    // Nobody typed this, so it stays out of the outbox. If it fails, the next start tries again.
    if (needsToken)
      push
        .register()
        .then(pushToken => request({ method: 'PATCH', url: '/me', data: { pushToken } }))
        .catch(() => {});
  }, [push, request, needsToken]);

  useEffect(() => {
    const stop = push.onReceive(({ title, link }) => {
      toast(title, { label: t('common.open'), onPress: () => go(link ?? '/inbox') });
      refresh(['inbox']);
    });
    live.open();
    return () => {
      stop();
      live.close();
    };
  }, [live, push, refresh]);

  return null;
};

export default AccountSync;

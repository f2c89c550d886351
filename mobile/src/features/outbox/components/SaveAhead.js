import { dayOf } from '@pinnie/rules/time';
import throttle from 'lodash/throttle';
import { useEffect } from 'react';
import { useRuntime } from '../../../api';
import { addressOf } from '../../../api/readsApi';
import { replySaved } from '../../../store/savedSlice';
import saveCard from '../../cards/saveAhead';
import savePlay from '../../play/saveAhead';
import saveScoring from '../../scoring/saveAhead';

const AT_MOST_EVERY_MS = 20_000;
const AT_LEAST_EVERY_MS = 10 * 60_000;

/** Saves what a person will need on the field before they open it: on every connection, and as their games change. */
const SaveAhead = () => {
  const { store, request, live } = useRuntime();

  useEffect(() => {
    let isMounted = true;
    function saveReply(address, data) {
      if (isMounted) store.dispatch(replySaved(address, data));
    }

    async function save(url, params) {
      const address = addressOf(url, params);
      if (!isMounted) throw new Error('The account has changed');
      const data = await request({ url: address });
      saveReply(address, data);
      return data;
    }

    // Whatever fails here is tried again on the next connection, and a screen that needs it says so itself.
    const saveAll = throttle(() => {
      const me = store.getState().session.user;
      const context = { save, saveReply, request, me, today: dayOf(Date.now(), me.school.timezone) };
      return Promise.allSettled([
        savePlay(context),
        saveScoring(context),
        saveCard(context),
        save('/me/inbox'),
        save('/classes'),
        save('/me/bookings', { upcoming: true }),
      ]);
    }, AT_MOST_EVERY_MS);

    const timer = setInterval(saveAll, AT_LEAST_EVERY_MS);
    const stops = [live.on('connect', saveAll), live.on('changed', topics => topics.includes('myGames') && saveAll())];
    return () => {
      isMounted = false;
      clearInterval(timer);
      saveAll.cancel();
      stops.forEach(stop => stop());
    };
  }, [store, request, live]);

  return null;
};

export default SaveAhead;

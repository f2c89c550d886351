import { useTranslation } from 'react-i18next';
import { useList, useSend } from '../../api';
import { usePendingData } from '../play/usePendingData';

/** `params` may have `kind` and `limit`. */
export const useFeed = params => useList('/feed', { params, topics: ['feed'] });

/** Returns the event's `isCheered` and `cheerCount`, which include a pending write, and `toggleCheer`. */
export function useCheer(event) {
  const { t } = useTranslation();
  const send = useSend();
  const record = `cheer:${event.id}`;
  const isCheered = usePendingData(record)?.isCheered ?? event.isCheered;
  const cheerCount = event.cheerCount - Number(event.isCheered) + Number(isCheered);
  const toggleCheer = () =>
    send({
      method: 'PUT',
      url: `/feed/${event.id}/cheer`,
      data: { isCheered: !isCheered },
      record,
      replaces: 'cheer',
      label: t(isCheered ? 'feed.removeCheer' : 'feed.addCheer'),
    });
  return { isCheered, cheerCount, toggleCheer, record };
}

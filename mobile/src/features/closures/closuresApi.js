import { useTranslation } from 'react-i18next';
import { useList, useRead, useSend } from '../../api';

export const useClosures = () => useList('/closures', { params: { limit: 5 }, topics: ['staff:closures'] });
export const useClosure = id => useRead(`/closures/${id}`, { topics: ['staff:closures', 'games'] });

/** Each of these writes notifies many people, so each is perishable. */
export function useClosureWrites() {
  const { t } = useTranslation();
  const send = useSend();
  const post = (write, done) => send({ method: 'POST', perishable: true, ...write }, { done });
  return {
    createClosure: data =>
      post(
        {
          url: '/closures',
          data,
          record: `newClosure:${Date.now()}`,
          label: t('closures.outboxLabel', { reason: data.reason }),
        },
        t('closures.done'),
      ),
    undoClosure: id =>
      post(
        { url: `/closures/${id}/undo`, data: {}, record: `closure:${id}`, label: t('closures.undo') },
        t('closures.undoDone'),
      ),
    acceptMakeUps: games =>
      post(
        {
          url: '/make-ups',
          data: { games },
          record: 'makeUps',
          label: t('closures.makeUps.accept', { count: games.length }),
        },
        t('closures.makeUps.done', { count: games.length }),
      ),
  };
}

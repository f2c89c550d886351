import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../api/me';
import { useWaiting } from '../api/writes';
import { useIsSlow } from '../utils/useAfterDelay';
import Badge from './Badge';

/** Marks a record that has writes in the outbox. A write that goes through at once never shows it. */
const WaitingBadge = ({ record }) => {
  const { t } = useTranslation();
  const states = useWaiting(record).map(write => write.state);
  const isOffline = useIsOffline();
  const isSlow = useIsSlow(states.includes('waiting'));
  if (states.includes('refused') || states.includes('asking'))
    return <Badge tone="loss" icon="alert-circle" label={t('common.notSent')} />;
  return (
    states.includes('waiting') &&
    (isOffline || isSlow) && <Badge tone="attention" icon="clock-outline" label={t('common.waiting')} />
  );
};

export default WaitingBadge;

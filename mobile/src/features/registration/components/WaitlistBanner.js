import { useTranslation } from 'react-i18next';
import { useWaiting } from '../../../api';
import { Banner, IconButton, WaitingBadge } from '../../../components';
import { useDeleteWaitlistEntry, useMyWaitlistEntry } from '../registrationApi';

/** Shows the signed-in captain's waitlist entry in `league`, if there is one. */
const WaitlistBanner = ({ league }) => {
  const { t } = useTranslation();
  const deleteEntry = useDeleteWaitlistEntry();
  const entry = useMyWaitlistEntry(league.id).data?.entry;
  const record = `waitlist:${entry?.divisionId}`;
  const isLeaving = useWaiting(record).some(write => write.method === 'DELETE');
  if (!entry) return null;

  const division = league.divisions.find(({ id }) => id === entry.divisionId);
  return (
    <Banner
      tone="info"
      icon="timer-sand"
      title={t('registration.waitlistRank', { team: entry.name, rank: entry.rank })}
      body={t('registration.waitlistPromise', { division: division?.name })}
    >
      {isLeaving ? (
        <WaitingBadge record={record} />
      ) : (
        <IconButton icon="close" label={t('registration.leaveWaitlist')} onPress={() => deleteEntry(entry)} />
      )}
    </Banner>
  );
};

export default WaitlistBanner;

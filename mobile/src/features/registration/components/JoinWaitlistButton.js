import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSend } from '../../../api';
import { Banner, Button, WaitingBadge } from '../../../components';

/** Puts `team` (`{ name, color, groupId }`) on a full division's waitlist, then calls the optional `onJoined`. */
const JoinWaitlistButton = ({ divisionId, team, onJoined }) => {
  const { t } = useTranslation();
  const send = useSend();
  const [result, setResult] = useState(null);
  const record = `waitlist:${divisionId}`;

  async function joinWaitlist() {
    const label = t('registration.joinLabel', { team: team.name });
    setResult(await send({ method: 'POST', url: `/divisions/${divisionId}/waitlist`, data: team, record, label }));
    onJoined?.();
  }

  if (!result)
    return <Button kind="secondary" icon="timer-sand" label={t('registration.joinWaitlist')} onPress={joinWaitlist} />;
  const title = result.isWaiting
    ? t('outbox.kept')
    : t('registration.waitlistRank', { team: result.data.name, rank: result.data.rank });
  return (
    <Banner role="status" tone="info" icon="timer-sand" title={title} body={t('registration.joinedBody')}>
      <WaitingBadge record={record} />
    </Banner>
  );
};

export default JoinWaitlistButton;

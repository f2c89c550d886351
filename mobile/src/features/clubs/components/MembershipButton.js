import { useTranslation } from 'react-i18next';
import { useMe, useSend, useWaiting } from '../../../api';
import { Button, confirm } from '../../../components';
import { getMemberRecord, removeMember, requestMembership } from '../clubsApi';

/** Requests membership, withdraws the request or leaves the club, depending on `club.myState`. */
const MembershipButton = ({ club }) => {
  const { t } = useTranslation();
  const me = useMe();
  const send = useSend();
  const isPending = useWaiting(getMemberRecord(club.id, me.id)).length > 0;
  const sendRequest = () => send(requestMembership(club, me.id), { done: t('clubs.requestSent') });
  const withdrawRequest = () => send(removeMember(club, me.id), { done: t('clubs.requestWithdrawn') });

  async function confirmLeaving() {
    const isConfirmed = await confirm({
      title: t('clubs.leaveTitle', { name: club.name }),
      body: t('clubs.leaveBody'),
      action: t('clubs.leave'),
      isDestructive: true,
    });
    if (isConfirmed) await send(removeMember(club, me.id), { done: t('clubs.left') });
  }

  if (!club.myState)
    return <Button icon="account-plus" label={t('clubs.request')} disabled={isPending} onPress={sendRequest} />;
  if (club.myState === 'requested')
    return <Button kind="secondary" label={t('clubs.withdraw')} disabled={isPending} onPress={withdrawRequest} />;
  return <Button kind="secondary" label={t('clubs.leave')} disabled={isPending} onPress={confirmLeaving} />;
};

export default MembershipButton;

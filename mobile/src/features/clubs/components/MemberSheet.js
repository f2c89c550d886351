import { useTranslation } from 'react-i18next';
import { useIsAdmin, useSend } from '../../../api';
import { Button, Sheet, Text } from '../../../components';
import { removeMember, setMemberState } from '../clubsApi';

const MemberSheet = ({ club, member, onClose }) => {
  const { t } = useTranslation();
  const isAdmin = useIsAdmin();
  const send = useSend();
  const isOfficer = member.state === 'officer';

  function sendChange(write) {
    onClose();
    return send(write, { done: t('common.saved') });
  }

  return (
    <Sheet title={member.displayName} onClose={onClose}>
      <Text tone="muted">{t('clubs.memberNote')}</Text>
      {isAdmin && (
        <Button
          kind="secondary"
          label={t(isOfficer ? 'clubs.demote' : 'clubs.appoint')}
          onPress={() => sendChange(setMemberState(club, member.userId, isOfficer ? 'member' : 'officer'))}
        />
      )}
      <Button
        kind="danger"
        label={t('clubs.removeMember')}
        onPress={() => sendChange(removeMember(club, member.userId))}
      />
    </Sheet>
  );
};

export default MemberSheet;

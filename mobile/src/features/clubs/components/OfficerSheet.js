import { useTranslation } from 'react-i18next';
import { useSend } from '../../../api';
import { Sheet, Text } from '../../../components';
import PlayerSearch from '../../players/components/PlayerSearch';
import { setMemberState } from '../clubsApi';

const OfficerSheet = ({ club, onClose }) => {
  const { t } = useTranslation();
  const send = useSend();

  function appointOfficer({ userId, displayName: name }) {
    onClose();
    return send(setMemberState(club, userId, 'officer'), { done: t('clubs.appointed', { name }) });
  }

  return (
    <Sheet title={t('clubs.nameOfficer')} onClose={onClose}>
      <Text tone="muted">{t('clubs.officerNote')}</Text>
      <PlayerSearch onSelect={appointOfficer} />
    </Sheet>
  );
};

export default OfficerSheet;

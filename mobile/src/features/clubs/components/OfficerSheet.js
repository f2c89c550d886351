import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useList, useSend } from '../../../api';
import { List, PagedList, PlayerRow, SearchField, Sheet, Text } from '../../../components';
import { setMemberState } from '../clubsApi';

const OfficerSheet = ({ club, onClose }) => {
  const { t } = useTranslation();
  const send = useSend();
  const [search, setSearch] = useState('');
  const players = useList('/players', { params: { q: search, limit: 6 }, keepPrevious: true, save: false });

  function appointOfficer({ userId, displayName: name }) {
    onClose();
    return send(setMemberState(club, userId, 'officer'), { done: t('clubs.appointed', { name }) });
  }

  return (
    <Sheet title={t('clubs.nameOfficer')} onClose={onClose}>
      <Text tone="muted">{t('clubs.officerNote')}</Text>
      <SearchField label={t('clubs.searchStudents')} onSearch={setSearch} />
      <PagedList list={players} empty={<Text tone="muted">{t('common.noMatches')}</Text>}>
        {items => (
          <List>
            {items.map(player => (
              <PlayerRow
                key={player.userId}
                player={player}
                subtitle={player.email}
                onPress={() => appointOfficer(player)}
              />
            ))}
          </List>
        )}
      </PagedList>
    </Sheet>
  );
};

export default OfficerSheet;

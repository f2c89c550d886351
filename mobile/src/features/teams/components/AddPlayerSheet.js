import { useTranslation } from 'react-i18next';
import { Button, Sheet, Text } from '../../../components';
import CandidateSearch from '../../recruiting/components/CandidateSearch';
import { useTeamActions } from '../teamsApi';

const AddPlayerSheet = ({ team, onClose }) => {
  const { t } = useTranslation();
  const actions = useTeamActions(team);

  function addMember(player) {
    onClose();
    return actions.addMember(player);
  }

  const renderAction = player => (
    <Button
      kind="secondary"
      label={t('common.add')}
      accessibilityLabel={t('teams.roster.addName', { name: player.displayName })}
      onPress={() => addMember(player)}
    />
  );
  return (
    <Sheet title={t('teams.roster.add')} onClose={onClose}>
      <CandidateSearch team={team} renderAction={renderAction}>
        <Text tone="muted">{t('teams.roster.addHint')}</Text>
      </CandidateSearch>
    </Sheet>
  );
};

export default AddPlayerSheet;

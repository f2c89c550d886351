import { useTranslation } from 'react-i18next';
import { Button, List, Sheet, Text, toast } from '../../../components';
import ActionRow from '../../teams/components/ActionRow';
import TeamRow from '../../teams/components/TeamRow';
import { usePastTeams, useRecruitingActions } from '../recruitingApi';
import CandidateSearch from './CandidateSearch';
import InviteButton from './InviteButton';

const PastTeams = ({ team, onInvited }) => {
  const { t } = useTranslation();
  const { invitePastRoster } = useRecruitingActions(team);
  const pastTeams = usePastTeams(team.id).items.filter(pastTeam => pastTeam.rosterSize > 1);
  if (!pastTeams.length) return null;

  async function inviteAll(pastTeam) {
    const { data } = await invitePastRoster(pastTeam.id);
    if (data) toast(t('recruiting.invitedCount', { count: data.invitedCount }));
    onInvited();
  }

  return (
    <>
      <Text variant="label" tone="muted">
        {t('recruiting.pastTeams')}
      </Text>
      <List>
        {pastTeams.map(pastTeam => (
          <TeamRow
            key={pastTeam.id}
            team={pastTeam}
            subtitle={`${pastTeam.leagueName}\n${pastTeam.season} · ${t('recruiting.playerCount', { count: pastTeam.rosterSize })}`}
            action={<Button kind="secondary" label={t('recruiting.inviteAll')} onPress={() => inviteAll(pastTeam)} />}
          />
        ))}
      </List>
    </>
  );
};

const InvitePlayersSheet = ({ team, onClose }) => {
  const { t } = useTranslation();
  return (
    <Sheet title={t('recruiting.invitePlayers')} onClose={onClose}>
      <CandidateSearch team={team} renderAction={player => <InviteButton team={team} player={player} />}>
        <List>
          <ActionRow
            icon="account-search"
            tone="accent"
            title={t('recruiting.browseFreeAgents')}
            to={`/leagues/${team.leagueId}/free-agents`}
            onPress={onClose}
          />
        </List>
        <PastTeams team={team} onInvited={onClose} />
      </CandidateSearch>
    </Sheet>
  );
};

export default InvitePlayersSheet;

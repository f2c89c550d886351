import { useTranslation } from 'react-i18next';
import { useMe } from '../../../api';
import { Banner } from '../../../components';
import { usePendingPlayers, useRecruitingSummary } from '../recruitingApi';
import InvitationCard from './InvitationCard';
import JoinRequestButton from './JoinRequestButton';

/** For a visitor with no team in the league: their invitation from `team`, or a way to ask for one. */
const JoinTeamPrompt = ({ team }) => {
  const { t } = useTranslation();
  const me = useMe();
  const pending = usePendingPlayers(team.id).data;
  const summary = useRecruitingSummary(team.leagueId).data;
  if (!pending || !summary?.isRosterOpen || summary.myTeam) return null;

  const includesMe = players => players.some(player => player.userId === me.id);
  if (includesMe(pending.invitations)) return <InvitationCard team={team} />;

  const vacancyCount = team.maxRoster - team.rosterSize;
  if (!team.isRecruiting || vacancyCount <= 0 || me.role === 'admin') return null;
  const hasRequested = includesMe(pending.requests);
  return (
    <Banner
      tone="accent"
      icon="account-search"
      title={t(hasRequested ? 'recruiting.awaitingCaptain' : 'recruiting.lookingForPlayers')}
      body={t('teams.vacancies', { count: vacancyCount })}
    >
      <JoinRequestButton team={team} hasRequested={hasRequested} />
    </Banner>
  );
};

export default JoinTeamPrompt;

import { useTranslation } from 'react-i18next';
import { useIsAdmin } from '../../../api';
import { List } from '../../../components';
import ActionRow from '../../teams/components/ActionRow';
import { useRecruitingSummary } from '../recruitingApi';

const FreeAgentsCard = ({ league }) => {
  const { t } = useTranslation();
  const isAdmin = useIsAdmin();
  const summary = useRecruitingSummary(league.id).data;
  if (!summary?.isRosterOpen) return null;
  const isRecruiter = isAdmin || summary.myTeam?.isCaptain;
  if (isRecruiter ? summary.freeAgentCount === 0 : summary.myTeam) return null;

  const playerTitle = t(summary.myListing ? 'recruiting.listing.listed' : 'recruiting.card.noTeam');
  const playerSubtitle = t('recruiting.card.teamsLooking', { count: summary.recruitingTeamCount });
  return (
    <List>
      <ActionRow
        icon="account-search"
        tone="accent"
        title={isRecruiter ? t('recruiting.freeAgents') : playerTitle}
        subtitle={isRecruiter ? t('recruiting.card.agentsLooking', { count: summary.freeAgentCount }) : playerSubtitle}
        to={`/leagues/${league.id}/free-agents`}
      />
    </List>
  );
};

export default FreeAgentsCard;

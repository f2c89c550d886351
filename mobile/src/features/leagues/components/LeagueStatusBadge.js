import { isRegistrationOpen } from '@pinnie/rules/leagues';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components';
import { useNow } from '../../../utils/useNow';

const PHASE_TONES = {
  draft: 'attention',
  upcoming: 'info',
  open: 'accent',
  preseason: 'info',
  active: 'win',
  playoffs: 'attention',
  complete: 'muted',
};

function getPhase(league, now) {
  if (league.status !== 'open' || isRegistrationOpen(league, now)) return league.status;
  return now < new Date(league.regOpens) ? 'upcoming' : 'preseason';
}

const LeagueStatusBadge = ({ league }) => {
  const { t } = useTranslation();
  const phase = getPhase(league, useNow());
  return <Badge tone={PHASE_TONES[phase]} label={t(`leagues.phases.${phase}`)} />;
};

export default LeagueStatusBadge;

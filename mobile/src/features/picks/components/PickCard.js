import { isOpenForPicks } from '@pinnie/rules/picks';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../../utils/useNow';
import { usePickSummary } from '../picksApi';
import PickPanel from './PickPanel';

const PickCard = ({ game }) => {
  const { t } = useTranslation();
  const isOpen = isOpenForPicks(game, useNow());
  const summary = usePickSummary(game.id).data;
  if (!summary) return null;
  return (
    <PickPanel
      game={game}
      storedSummary={summary}
      title={t(isOpen ? 'picks.whoWins' : 'picks.campusSplit')}
      subtitle={t(isOpen ? 'picks.openHint' : 'picks.closedHint')}
      to={isOpen ? '/picks' : '/picks?tab=table'}
    />
  );
};

export default PickCard;

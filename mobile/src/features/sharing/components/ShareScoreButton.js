import { useTranslation } from 'react-i18next';
import { formatMatchup } from '../../games/gameText';
import ScorePoster from './ScorePoster';
import ShareButton from './ShareButton';

const ShareScoreButton = ({ game }) => {
  const { t } = useTranslation();
  if (game.status !== 'final') return null;
  return (
    <ShareButton
      isIconOnly
      label={t('sharing.shareScore')}
      title={formatMatchup(game)}
      renderPoster={ref => <ScorePoster ref={ref} game={game} />}
    />
  );
};

export default ShareScoreButton;

import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import Banner from '../../../components/Banner';
import IconButton from '../../../components/IconButton';
import Row from '../../../components/Row';
import { conflictDismissed } from '../../../store/conflictsSlice';

const ConflictBanner = ({ game }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const resultOf = ({ status, homeScore, awayScore }) =>
    homeScore == null ? t(`rules.games.status.${status}`) : `${homeScore}–${awayScore}`;
  return (
    <Banner
      role="alert"
      icon="call-split"
      title={t('outbox.conflict', { home: game.home.name, away: game.away.name })}
      body={t('outbox.conflictValues', { kept: resultOf(game), overruled: resultOf(game.overruled) })}
    >
      <Row gap="none">
        <IconButton icon="history" label={t('outbox.seeHistory')} to={`/admin/games/${game.id}/score?tab=history`} />
        <IconButton icon="close" label={t('outbox.dismiss')} onPress={() => dispatch(conflictDismissed(game.id))} />
      </Row>
    </Banner>
  );
};

export default ConflictBanner;

import { useTranslation } from 'react-i18next';
import { useMe } from '../../../api';
import { Banner, Button, Columns, Loaded, Screen, Skeleton } from '../../../components';
import { useLayout } from '../../../theme/useLayout';
import WhoIsComing from '../../attendance/components/WhoIsComing';
import PickCard from '../../picks/components/PickCard';
import GameStory from '../../stories/components/GameStory';
import BoxScore from '../components/BoxScore';
import GameFacts from '../components/GameFacts';
import GameHero from '../components/GameHero';
import { STATUS_TONES } from '../components/GameStatusBadge';
import StaffActions from '../components/StaffActions';
import { useGame } from '../gamesApi';
import { formatMatchup } from '../gameText';
import { useOptimisticGame } from '../gameWrites';

const CALL_OFF_ICONS = { cancelled: 'calendar-remove', postponed: 'calendar-clock' };

const GameDetail = ({ storedGame }) => {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const game = useOptimisticGame(storedGame);
  const isScheduled = game.status === 'scheduled';
  const staffActions = game.canScore && <StaffActions game={game} />;
  const pickCard = <PickCard game={game} />;
  const side = (
    <>
      {isWide && staffActions}
      <GameFacts game={game} />
      {isWide && pickCard}
    </>
  );

  return (
    <Screen title={formatMatchup(game)} hero={<GameHero game={game} />}>
      {game.status in CALL_OFF_ICONS && (
        <Banner
          tone={STATUS_TONES[game.status]}
          icon={CALL_OFF_ICONS[game.status]}
          title={t(`games.calledOff.${game.status}`)}
          body={game.statusReason}
        />
      )}
      <Columns side={side}>
        {!isWide && staffActions}
        <WhoIsComing game={game} />
        {!isWide && isScheduled && pickCard}
        <GameStory game={game} />
        {!isScheduled && <BoxScore game={game} />}
        {!isWide && !isScheduled && pickCard}
      </Columns>
    </Screen>
  );
};

const GameDetailScreen = ({ route }) => {
  const { t } = useTranslation();
  const me = useMe();
  const read = useGame(route.params.id);
  if (read.data) return <GameDetail storedGame={read.data} />;

  // Today's scoresheets are cached ahead of time, so score entry can work where this screen has nothing cached.
  const offersScoreEntry = read.error?.status === 0 && (me.role === 'admin' || me.scorekeeperOf.length > 0);
  return (
    <Screen title={t('games.title')}>
      <Loaded read={read} skeleton={<Skeleton count={2} height={200} />} />
      {offersScoreEntry && (
        <Button icon="counter" label={t('games.actions.keepScore')} to={`/admin/games/${route.params.id}/score`} />
      )}
    </Screen>
  );
};

export default GameDetailScreen;

import { dayOf } from '@pinnie/rules/time';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { go } from '../../../navigation';
import { formatMatchup, getVenueName } from '../../games/gameText';
import { needsResult } from '../gridFocus';
import { useGamesOnDate } from '../scoringApi';

/** Opens the scoresheet of the next unscored game at the venue of `finishedGame` on the same day, if there is one. */
const NextGameBanner = ({ finishedGame }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const venue = getVenueName(finishedGame);
  const nextGame = useGamesOnDate(dayOf(finishedGame.startsAt, format.zone)).items.find(
    game => game.startsAt > finishedGame.startsAt && getVenueName(game) === venue && needsResult(game),
  );
  if (!nextGame) return null;
  return (
    <Banner
      tone="accent"
      icon="whistle"
      title={t('scoring.nextGame', { venue, time: format.time(nextGame.startsAt) })}
      body={formatMatchup(nextGame)}
      onPress={() => go(`/admin/games/${nextGame.id}/score`, { replace: true })}
    />
  );
};

export default NextGameBanner;

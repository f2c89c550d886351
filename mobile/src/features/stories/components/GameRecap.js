import { useTranslation } from 'react-i18next';
import { Card, Stack, Text } from '../../../components';
import { useSports } from '../../sports/sportsApi';
import { formatHeadline, formatRecap } from '../recapText';
import { useGameRecap } from '../storiesApi';
import OpenPoll from './OpenPoll';
import PollWinner from './PollWinner';

const NO_DETAILS = { isUpset: false, winStreak: 0, topPerformers: [], poll: null };

const GameRecap = ({ game }) => {
  const { t } = useTranslation();
  const sport = useSports().get(game.sport);
  // The headline needs only the game, so it shows while the details load and when they are not saved offline.
  const recap = useGameRecap(game.id).data ?? NO_DETAILS;
  const paragraph = formatRecap(game, sport, recap);
  const { poll } = recap;

  return (
    <Stack gap="lg">
      <Card gap="xs">
        <Text variant="badge" tone="accent">
          {t('stories.recap')}
        </Text>
        <Text variant="heading" level={2}>
          {formatHeadline(game, recap)}
        </Text>
        {Boolean(paragraph) && <Text tone="muted">{paragraph}</Text>}
      </Card>
      {poll?.isOpen && <OpenPoll game={game} sport={sport} poll={poll} />}
      {poll?.winners.map(player => (
        <PollWinner key={player.userId} player={player} sport={sport} poll={poll} />
      ))}
    </Stack>
  );
};

export default GameRecap;

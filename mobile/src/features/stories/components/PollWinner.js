import { useTranslation } from 'react-i18next';
import { useMe } from '../../../api';
import { Badge, Card, Glow, Icon, Pinnie, Row, Stack, Text, cardPath } from '../../../components';
import { formatHighlights } from '../recapText';

const PollWinner = ({ player, sport, poll }) => {
  const { t } = useTranslation();
  const details = [
    formatHighlights(sport, player.values),
    t('stories.poll.voteCount', { count: poll.winningVoteCount }),
  ];
  return (
    <Card highlight to={cardPath(player, useMe())}>
      <Row gap="lg">
        <Glow opacity={0.1} />
        <Pinnie number={player.jerseyNumber} color={player.jerseyColor} size={60} />
        <Stack gap="xs" align="flex-start" grow>
          <Badge icon="star" label={t('stories.poll.title')} />
          <Text variant="heading">{player.displayName}</Text>
          <Text variant="caption" tone="muted">
            {details.filter(Boolean).join(' · ')}
          </Text>
        </Stack>
        <Icon name="chevron-right" tone="muted" />
      </Row>
    </Card>
  );
};

export default PollWinner;

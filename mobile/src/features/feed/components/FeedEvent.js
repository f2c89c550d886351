import { winnerSide } from '@pinnie/rules/games';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge, Card, IconDisc, Pinnie, Row, Stack, Tap, Text } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { sizes, space } from '../../../theme/theme';
import AchievementBadge from '../../awards/components/AchievementBadge';
import { formatEvent, formatEventDetail } from '../feedText';
import CheerButton from './CheerButton';

export const KIND_BADGES = {
  result: { tone: 'win', icon: 'scoreboard' },
  upset: { tone: 'loss', icon: 'lightning-bolt' },
  streak: { tone: 'attention', icon: 'fire' },
  title: { tone: 'accent', icon: 'trophy' },
  unlock: { tone: 'info', icon: 'medal' },
};

const EventImage = ({ event: { achievement, game } }) => {
  if (achievement) return <AchievementBadge icon={achievement.icon} tier={achievement.tier} size={sizes.touch} />;
  const winner = game[winnerSide(game)];
  return winner ? (
    <Pinnie name={winner.name} color={winner.color} size={42} />
  ) : (
    <IconDisc icon="equal" tone="muted" size={42} />
  );
};

const FeedEvent = ({ event }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const path = event.game ? `/games/${event.game.id}` : `/players/${event.holders[0].userId}?tab=achievements`;
  return (
    <Card highlight={event.kind === 'title'} style={styles.card}>
      <Tap to={path} style={styles.link}>
        <View style={styles.image}>
          <EventImage event={event} />
        </View>
        <Stack gap="xs" grow>
          <Row>
            <Badge {...KIND_BADGES[event.kind]} label={t(`feed.badges.${event.kind}`)} />
            <Text variant="caption" tone="muted" lines={1}>
              {format.ago(event.occurredAt)}
            </Text>
          </Row>
          <Text variant="lead">{formatEvent(event)}</Text>
          <Text variant="caption" tone="muted">
            {formatEventDetail(event)}
          </Text>
        </Stack>
      </Tap>
      <CheerButton event={event} />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: space.md },
  link: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md },
  image: { width: sizes.touch, alignItems: 'center' },
});

export default memo(FeedEvent);

import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge, Card, Glow, Icon, Row, Stack, Tap, Text } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { space } from '../../../theme/theme';
import { useLayout } from '../../../theme/useLayout';
import AttendancePrompt from '../../attendance/components/AttendancePrompt';
import GameStatusBadge from '../../games/components/GameStatusBadge';
import TeamCrest from '../../games/components/TeamCrest';
import { getVenueName } from '../../games/gameText';

const NextGameCard = ({ game }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { isWide } = useLayout();
  const crestProps = { game, size: isWide ? 76 : 54, nameVariant: isWide ? 'heading' : 'lead', grow: true };
  const isLive = game.status === 'in_progress';
  const stage = game.isPlayoff && t(game.isChampionship ? 'games.championship' : 'games.playoff');

  return (
    <Card highlight style={styles.card}>
      <Tap to={`/games/${game.id}`} style={styles.link}>
        <Glow opacity={0.1} />
        <Row spread>
          {isLive ? <GameStatusBadge status={game.status} /> : <Badge label={format.when(game.startsAt)} />}
          <Row gap="xs" style={styles.venue}>
            <Icon name="map-marker" size={14} tone="muted" />
            <Text variant="caption" tone="muted" lines={1}>
              {getVenueName(game)}
            </Text>
          </Row>
        </Row>
        <Row align="flex-start">
          <TeamCrest side="home" {...crestProps} />
          <Stack gap="none" align="center" style={styles.center}>
            <Text variant={isLive ? 'figure' : 'heading'} tone={isLive ? 'text' : 'muted'}>
              {isLive ? `${game.homeScore}–${game.awayScore}` : t('games.versus')}
            </Text>
            <Text variant="caption" tone={stage ? 'accent' : 'muted'} align="center" lines={2}>
              {stage || game.leagueName}
            </Text>
          </Stack>
          <TeamCrest side="away" {...crestProps} />
        </Row>
      </Tap>
      <AttendancePrompt game={game} />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flexGrow: 0 },
  link: { gap: space.md },
  venue: { flexShrink: 1 },
  center: { alignSelf: 'center', maxWidth: '26%' },
});

export default NextGameCard;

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
        <Row>
          {isLive ? <GameStatusBadge status={game.status} /> : <Badge label={format.when(game.startsAt)} />}
          <Stack gap="none" align="flex-end" grow>
            <Row gap="xs" style={styles.venue}>
              <Icon name="map-marker" size={14} tone="muted" />
              <Text variant="label" lines={1}>
                {getVenueName(game)}
              </Text>
            </Row>
            <Text variant="caption" tone={stage ? 'accent' : 'muted'} align="right" lines={2}>
              {[game.leagueName, stage].filter(Boolean).join(' · ')}
            </Text>
          </Stack>
        </Row>
        <Row align="flex-start">
          <TeamCrest side="home" {...crestProps} />
          <Text variant={isLive ? 'figure' : 'heading'} tone={isLive ? 'text' : 'muted'} style={styles.center}>
            {isLive ? `${game.homeScore}–${game.awayScore}` : t('games.versus')}
          </Text>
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
  venue: { maxWidth: '100%' },
  center: { marginTop: space.xl },
});

export default NextGameCard;

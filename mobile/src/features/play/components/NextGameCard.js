import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge, Card, Glow, Icon, Pinnie, Row, Stack, Tap, Text } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { space } from '../../../theme/theme';
import { useLayout } from '../../../theme/useLayout';
import AttendancePrompt from '../../attendance/components/AttendancePrompt';
import GameStatusBadge from '../../games/components/GameStatusBadge';
import { getVenueName } from '../../games/gameText';

const TeamColumn = ({ team }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { isWide } = useLayout();
  const hasPlayed = Boolean(team) && team.wins + team.losses + team.ties > 0;
  return (
    <Stack gap="xs" align="center" grow>
      <Pinnie name={team?.name} color={team?.color} size={isWide ? 76 : 54} />
      <Text variant={isWide ? 'heading' : 'lead'} align="center" lines={2}>
        {team?.name ?? t('rules.games.undecided')}
      </Text>
      {hasPlayed && (
        <Text variant="caption" tone="muted">
          {format.record(team)} · {format.ordinal(team.rank)}
        </Text>
      )}
    </Stack>
  );
};

const NextGameCard = ({ game }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const isLive = game.status === 'in_progress';
  const stage = game.isPlayoff && t(game.isChampionship ? 'play.championship' : 'play.playoff');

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
          <TeamColumn team={game.home} />
          <Stack gap="none" align="center" style={styles.center}>
            <Text variant={isLive ? 'figure' : 'heading'} tone={isLive ? 'text' : 'muted'}>
              {isLive ? `${game.homeScore}–${game.awayScore}` : t('play.versus')}
            </Text>
            <Text variant="caption" tone={stage ? 'accent' : 'muted'} align="center" lines={2}>
              {stage || game.leagueName}
            </Text>
          </Stack>
          <TeamColumn team={game.away} />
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
  center: { alignSelf: 'center', maxWidth: '28%' },
});

export default NextGameCard;

import { resultFor } from '@pinnie/rules/games';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BackButton, Badge, Glow, Row, Stack, Tap, Text, WaitingBadge } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { colors, pinnieColors, sizes, space } from '../../../theme/theme';
import { useLayout } from '../../../theme/useLayout';
import ShareScoreButton from '../../sharing/components/ShareScoreButton';
import { formatMatchup, formatResult, getVenueName } from '../gameText';
import { getGameRecord } from '../gameWrites';
import GameStatusBadge from './GameStatusBadge';
import TeamCrest from './TeamCrest';

const TeamColumn = ({ game, side }) => {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const team = game[side];
  const result = resultFor(game, side);
  const tone = result === 'win' ? 'accent' : 'text';
  const score = game.status === 'forfeit' ? t(`common.resultLetters.${result}`) : game[`${side}Score`];
  const Container = team ? Tap : View;
  return (
    <View style={styles.team}>
      <Glow color={pinnieColors[team?.color] ?? colors.track} />
      <Container {...(team && { to: `/teams/${team.id}` })} style={styles.crest}>
        <TeamCrest game={game} side={side} size={isWide ? 84 : 64} tone={tone} />
      </Container>
      {score != null && (
        <Text variant="score" tone={tone} align="center">
          {score}
        </Text>
      )}
    </View>
  );
};

const GameHero = ({ game }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { isWide } = useLayout();
  const resultSentence = formatResult(game);
  return (
    <Stack gap="xs" style={[styles.hero, isWide && styles.wideHero]}>
      <Row gap="xs" style={styles.bar}>
        <BackButton style={styles.back} />
        <Stack gap="none" grow>
          <Text variant={isWide ? 'title' : 'lead'} level={1} lines={2}>
            {formatMatchup(game)}
          </Text>
          <Text variant={isWide ? 'body' : 'caption'} tone="muted">
            {`${format.when(game.startsAt)} · ${getVenueName(game)}`}
          </Text>
        </Stack>
        <Stack gap="xs" align="flex-end">
          <GameStatusBadge status={game.status} />
          <WaitingBadge record={getGameRecord(game.id)} />
        </Stack>
        <ShareScoreButton game={game} />
      </Row>
      <Row gap="none" align="stretch" style={styles.matchup}>
        <TeamColumn game={game} side="home" />
        <Text variant="strong" tone="muted" style={styles.versus}>
          {t('games.versus')}
        </Text>
        <TeamColumn game={game} side="away" />
      </Row>
      <Stack gap="sm" align="center">
        {game.isPlayoff && (
          <Badge icon="trophy" label={t(game.isChampionship ? 'games.championship' : 'games.playoff')} />
        )}
        {resultSentence && (
          <Text variant="lead" align="center">
            {resultSentence}
          </Text>
        )}
      </Stack>
    </Stack>
  );
};

const styles = StyleSheet.create({
  hero: { width: '100%', maxWidth: sizes.content, alignSelf: 'center', padding: space.lg, paddingTop: space.md },
  wideHero: { paddingHorizontal: space.xxl + space.xs, paddingTop: space.xl, paddingBottom: space.xxl },
  bar: { minHeight: sizes.touch },
  back: { marginLeft: -space.md },
  matchup: { width: '100%', maxWidth: sizes.narrow, alignSelf: 'center' },
  team: { flex: 1, justifyContent: 'space-between' },
  crest: { paddingTop: space.xxl, paddingBottom: space.xs },
  versus: { alignSelf: 'center', paddingHorizontal: space.md },
});

export default GameHero;

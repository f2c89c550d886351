import { SIDES, resultFor } from '@pinnie/rules/games';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, Pinnie, Row, Text } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { colors, radius, space } from '../../../theme/theme';
import GameStatusBadge from '../../games/components/GameStatusBadge';

function getPlaceholderKey(match, side) {
  if (match.isBye) return 'leagues.bye';
  return match[side].isDecided ? 'playoffs.noOpponent' : 'rules.games.undecided';
}

const EntrantLine = ({ match, side }) => {
  const { t } = useTranslation();
  const { team, isDecided } = match[side];
  const { game } = match;
  const result = game && resultFor(game, side);
  const tone = team ? ({ win: 'accent', loss: 'muted' }[result] ?? 'text') : 'muted';
  const score = game?.status === 'forfeit' ? t(`common.resultLetters.${result}`) : game?.[`${side}Score`];
  return (
    <Row>
      <Text variant="label" tone="muted" align="center" style={styles.seed}>
        {team?.seed}
      </Text>
      {(team || !isDecided) && <Pinnie name={team?.name} color={team?.color} size={20} />}
      <Text variant={team ? 'strong' : 'body'} tone={tone} lines={1} grow>
        {team?.name ?? t(getPlaceholderKey(match, side))}
      </Text>
      <Text variant="lead" tone={tone}>
        {team && score}
      </Text>
    </Row>
  );
};

const MatchCard = ({ match, myTeamId }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { game } = match;
  const isMine = Boolean(myTeamId) && SIDES.some(side => match[side].team?.id === myTeamId);
  const showsStatus = Boolean(game?.status) && !['scheduled', 'final'].includes(game.status);
  return (
    <Card
      to={game?.id && `/games/${game.id}`}
      highlight={isMine}
      gap="xs"
      style={[styles.card, match.isBye && styles.bye]}
    >
      {game && (
        <Row>
          <Text variant="caption" tone="muted" lines={1} grow>
            {format.when(game.startsAt)} · {game.venue || t('rules.games.unannounced')}
          </Text>
          {showsStatus && <GameStatusBadge status={game.status} />}
        </Row>
      )}
      {SIDES.map(side => (
        <EntrantLine key={side} match={match} side={side} />
      ))}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flex: 1, padding: space.md, borderRadius: radius.button },
  bye: { backgroundColor: colors.clear, borderStyle: 'dashed', borderColor: colors.track },
  seed: { minWidth: 14 },
});

export default MatchCard;

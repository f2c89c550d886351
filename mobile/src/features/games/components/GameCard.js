import { SIDES, resultFor } from '@pinnie/rules/games';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Pinnie, Row, Text, WaitingBadge } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import GameStatusBadge, { STATUS_TONES } from './GameStatusBadge';

const TeamLine = ({ game, side }) => {
  const { t } = useTranslation();
  const result = resultFor(game, side);
  const tone = result === 'win' ? 'accent' : 'text';
  return (
    <Row gap="md">
      <Pinnie name={game[side]?.name} color={game[side]?.color} size={26} />
      <Text variant="lead" tone={game[side] ? tone : 'muted'} lines={2} grow>
        {game[side]?.name ?? t('rules.games.undecided')}
      </Text>
      <Text variant="heading" tone={tone}>
        {game.status === 'forfeit' ? t(`common.resultLetters.${result}`) : game[`${side}Score`]}
      </Text>
    </Row>
  );
};

/** A fixture with its status stripe. `showLeague` names its league, and `hideDay` leaves the day to a heading above it. */
const GameCard = ({ game, showLeague, hideDay, highlight, to = `/games/${game.id}` }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const when = hideDay ? format.time(game.startsAt) : format.when(game.startsAt);
  const details = [
    showLeague && game.leagueName,
    game.status !== 'in_progress' && when,
    game.venue || t('rules.games.unannounced'),
  ];
  return (
    <Card to={to} highlight={highlight} stripe={STATUS_TONES[game.status]} gap="sm">
      <Row>
        <Text variant="caption" tone="muted" lines={2} grow>
          {details.filter(Boolean).join(' · ')}
        </Text>
        <WaitingBadge record={`game:${game.id}`} />
        {game.status !== 'scheduled' && <GameStatusBadge status={game.status} />}
      </Row>
      {SIDES.map(side => (
        <TeamLine key={side} game={game} side={side} />
      ))}
    </Card>
  );
};

export default memo(GameCard);

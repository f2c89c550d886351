import { sideOf } from '@pinnie/rules/games';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  Icon,
  IconDisc,
  List,
  PlayerRow,
  Row,
  Sheet,
  Stack,
  Text,
  WaitingBadge,
} from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { formatStatLine, getTeamName } from '../../games/gameText';
import { useVote } from '../storiesApi';

const BallotSheet = ({ game, sport, nominees, selectedNominee, onSelect, onClose }) => {
  const { t } = useTranslation();
  const formatDetails = player =>
    [getTeamName(game, sideOf(game, player.teamId)), formatStatLine(sport, player.values)].filter(Boolean).join(' · ');
  return (
    <Sheet title={t('stories.poll.title')} onClose={onClose}>
      <Text tone="muted">{t('stories.poll.ballotHint')}</Text>
      <List>
        {nominees.map(player => (
          <PlayerRow
            key={player.userId}
            player={player}
            subtitle={formatDetails(player)}
            highlight={player === selectedNominee}
            end={player === selectedNominee && <Icon name="check-circle" tone="accent" />}
            onPress={() => onSelect(player)}
          />
        ))}
      </List>
    </Sheet>
  );
};

/** An open player-of-the-game vote. `poll.nominees` is empty for a user who did not play. */
const OpenPoll = ({ game, sport, poll }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const [isBallotOpen, setBallotOpen] = useState(false);
  const { nominee, castVote, record } = useVote(game.id, poll);
  const canVote = poll.nominees.length > 0;

  function selectNominee(player) {
    setBallotOpen(false);
    return castVote(player);
  }

  return (
    <Card highlight={canVote && !nominee}>
      <Row gap="md">
        <IconDisc icon="star" size={44} />
        <Stack gap="none" align="flex-start" grow>
          <Text variant="lead">{t('stories.poll.title')}</Text>
          {nominee && <Text>{t('stories.poll.votedFor', { name: nominee.displayName })}</Text>}
          <Text variant="caption" tone="muted">
            {t('stories.poll.voteCount', { count: poll.voteCount })} ·{' '}
            {t('stories.poll.closes', { when: format.ago(poll.closesAt) })}
          </Text>
          <WaitingBadge record={record} />
        </Stack>
        {canVote && (
          <Button
            kind={nominee ? 'secondary' : 'primary'}
            label={t(nominee ? 'stories.poll.change' : 'stories.poll.vote')}
            onPress={() => setBallotOpen(true)}
          />
        )}
      </Row>
      {isBallotOpen && (
        <BallotSheet
          game={game}
          sport={sport}
          nominees={poll.nominees}
          selectedNominee={nominee}
          onSelect={selectNominee}
          onClose={() => setBallotOpen(false)}
        />
      )}
    </Card>
  );
};

export default OpenPoll;

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsAdmin } from '../../../api';
import { Button, Card, IconButton, Labeled, Pinnie, Row, Text } from '../../../components';
import RatingPicker from '../../games/components/RatingPicker';
import EjectionSheet from '../../players/components/EjectionSheet';
import { listTeamPlayers } from '../scoresheetWrites';

const SportsmanshipPanel = ({ editor, side }) => {
  const { t } = useTranslation();
  const isAdmin = useIsAdmin();
  const { scoresheet } = editor;
  const team = scoresheet[side];
  const roster = listTeamPlayers(scoresheet, side);
  const [showsPlayers, setShowsPlayers] = useState(roster.some(player => player.sportsmanship));
  const [ejectedPlayer, setEjectedPlayer] = useState(null);

  const rateTeam = rating => editor.saveScoresheet({ ...scoresheet, [`${side}Rating`]: rating });

  function ratePlayer(userId, sportsmanship) {
    const players = scoresheet.players.map(player =>
      player.userId === userId ? { ...player, sportsmanship } : player,
    );
    editor.saveScoresheet({ ...scoresheet, players });
  }

  return (
    <Card gap="sm">
      <Row>
        <Pinnie name={team.name} color={team.color} />
        <Text variant="lead">{team.name}</Text>
      </Row>
      <RatingPicker
        label={t('games.sportsmanshipFor', { name: team.name })}
        value={scoresheet[`${side}Rating`]}
        onChange={rateTeam}
      />
      <Button
        kind="secondary"
        icon={showsPlayers ? 'chevron-up' : 'chevron-down'}
        label={t(isAdmin ? 'scoring.rateOrEjectPlayers' : 'scoring.ratePlayers')}
        onPress={() => setShowsPlayers(!showsPlayers)}
      />
      {showsPlayers && (
        <>
          <Text variant="caption" tone="muted">
            {t('scoring.playerRatingNote')}
          </Text>
          {roster.map(player => (
            <Labeled key={player.id} label={player.displayName}>
              <Row spread gap="none" align="flex-start">
                <RatingPicker
                  hideName
                  label={t('games.sportsmanshipFor', { name: player.displayName })}
                  value={player.sportsmanship}
                  onChange={rating => ratePlayer(player.userId, rating)}
                />
                {isAdmin && (
                  <IconButton
                    filled
                    icon="account-cancel"
                    tone="loss"
                    label={t('players.ejection.title', { name: player.displayName })}
                    onPress={() => setEjectedPlayer(player)}
                  />
                )}
              </Row>
            </Labeled>
          ))}
        </>
      )}
      {ejectedPlayer && (
        <EjectionSheet player={ejectedPlayer} gameId={scoresheet.id} onClose={() => setEjectedPlayer(null)} />
      )}
    </Card>
  );
};

export default SportsmanshipPanel;

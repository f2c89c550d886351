import { otherSide, resultFor, sideOf } from '@pinnie/rules/games';
import { useTranslation } from 'react-i18next';
import { List, ListRow, Pinnie, Section } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { formatOpponent } from '../../cards/cardText';
import GameResult from '../../cards/components/GameResult';

function getStage({ isChampionship, isPlayoff }) {
  if (isChampionship) return 'championship';
  return isPlayoff ? 'playoff' : 'regular';
}

const RoadGame = ({ game, teamId }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const side = sideOf(game, teamId);
  const opponent = game[otherSide(side)];
  const line = {
    status: game.status,
    result: resultFor(game, side),
    teamScore: game[`${side}Score`],
    opponentScore: game[`${otherSide(side)}Score`],
  };
  return (
    <ListRow
      to={`/games/${game.id}`}
      highlight={game.isChampionship}
      start={<Pinnie name={opponent?.name} color={opponent?.color} />}
      title={formatOpponent(opponent?.name)}
      subtitle={`${t(`awards.stages.${getStage(game)}`)} · ${format.shortDate(game.startsAt)}`}
      end={<GameResult line={line} />}
    />
  );
};

const RoadToFinal = ({ champion }) => {
  const { t } = useTranslation();
  return (
    <Section title={t('awards.roadToFinal')}>
      <List>
        {champion.games.map(game => (
          <RoadGame key={game.id} game={game} teamId={champion.teamId} />
        ))}
      </List>
    </Section>
  );
};

export default RoadToFinal;

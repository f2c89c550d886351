import { useTranslation } from 'react-i18next';
import { List, ListRow, Pinnie, Section, Text } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import AwardEmblem from '../../awards/components/AwardEmblem';
import { sortByPrestige } from '../../awards/sortAwards';
import { formatStatLine } from '../../games/gameText';
import { useSports } from '../../sports/sportsApi';
import { formatOpponent } from '../cardText';
import GameResult from './GameResult';

const RecapDetails = ({ recap: { bestGame, teams, awards } }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const sports = useSports();
  return (
    <>
      {bestGame && (
        <Section title={t('cards.recap.bestGame')}>
          <List>
            <ListRow
              to={`/games/${bestGame.gameId}`}
              start={<Pinnie name={bestGame.opponentName} color={bestGame.opponentColor} size={34} />}
              title={formatOpponent(bestGame.opponentName)}
              subtitle={`${format.shortDate(bestGame.startsAt)} · ${formatStatLine(sports.get(bestGame.sport), bestGame.countedValues)}`}
              end={<GameResult line={bestGame} />}
            />
          </List>
        </Section>
      )}
      <Section title={t('cards.recap.teams')}>
        <List>
          {teams.map(team => (
            <ListRow
              key={team.id}
              to={`/teams/${team.id}`}
              start={<Pinnie name={team.name} color={team.color} size={34} />}
              title={team.name}
              subtitle={team.leagueName}
              end={
                team.rank && (
                  <Text variant="label">{t('cards.recap.teamRank', { rank: format.ordinal(team.rank) })}</Text>
                )
              }
            />
          ))}
        </List>
      </Section>
      {awards.length > 0 && (
        <Section title={t('cards.recap.awards')}>
          <List>
            {sortByPrestige(awards).map(award => (
              <ListRow
                key={award.id}
                to={award.leagueId ? `/trophies/${award.leagueId}` : `/games/${award.gameId}`}
                start={<AwardEmblem award={award} size={40} />}
                title={award.title}
                subtitle={award.leagueName ?? award.description}
              />
            ))}
          </List>
        </Section>
      )}
    </>
  );
};

export default RecapDetails;

import { useTranslation } from 'react-i18next';
import {
  Badge,
  Columns,
  EmptyState,
  List,
  Loaded,
  Pills,
  PlayerRow,
  Screen,
  Section,
  Skeleton,
} from '../../../components';
import { useParam } from '../../../navigation';
import { useLeagueTrophies } from '../awardsApi';
import ChampionHero from '../components/ChampionHero';
import LeagueHonors from '../components/LeagueHonors';
import RoadToFinal from '../components/RoadToFinal';

const ChampionColumn = ({ champion }) => {
  const { t } = useTranslation();
  return (
    <>
      <ChampionHero champion={champion} />
      <Section title={t('awards.roster')}>
        <List>
          {champion.roster.map(player => (
            <PlayerRow
              key={player.id}
              player={player}
              badge={player.wasCaptain && <Badge icon="crown" label={t('teams.captain')} />}
            />
          ))}
        </List>
      </Section>
    </>
  );
};

const LeagueTrophies = ({ league, champions, honors }) => {
  const { t } = useTranslation();
  const [teamId, setTeamId] = useParam('teamId');
  const champion = champions.find(candidate => candidate.teamId === teamId) ?? champions[0];
  const options = champions.map(option => ({
    value: option.teamId,
    label: `${option.divisionName} · ${option.teamName}`,
  }));
  return (
    <>
      {champions.length > 1 && (
        <Pills label={t('sharing.eyebrows.trophy')} options={options} value={champion.teamId} onChange={setTeamId} />
      )}
      <Columns sideFirst sideWidth={420} side={champion && <ChampionColumn champion={champion} />}>
        {champion ? (
          <RoadToFinal champion={champion} />
        ) : (
          <EmptyState
            icon="trophy-outline"
            title={t('awards.noChampion')}
            action={{ label: t('awards.seeLeague'), to: `/leagues/${league.id}` }}
          />
        )}
        <LeagueHonors honors={honors} />
      </Columns>
    </>
  );
};

const TrophyScreen = ({ route }) => {
  const { t } = useTranslation();
  const read = useLeagueTrophies(route.params.leagueId);
  const league = read.data?.league;
  return (
    <Screen title={league?.name ?? t('awards.trophies')} subtitle={league?.season}>
      <Loaded read={read} skeleton={<Skeleton count={2} height={280} />}>
        {data => <LeagueTrophies {...data} />}
      </Loaded>
    </Screen>
  );
};

export default TrophyScreen;

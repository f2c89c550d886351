import uniq from 'lodash/uniq';
import { useTranslation } from 'react-i18next';
import { EmptyState, PagedList, Pills, Screen, Section, Skeleton, Stack } from '../../../components';
import { useParam } from '../../../navigation';
import ChampionCard from '../../playoffs/components/ChampionCard';
import { useSports } from '../../sports/sportsApi';
import { useTrophies, useTrophyFilters } from '../awardsApi';
import AwardGrid from '../components/AwardGrid';
import TrophyTile from '../components/TrophyTile';

const LatestChampion = ({ trophy }) => {
  const { t } = useTranslation();
  return (
    <ChampionCard
      league={{ id: trophy.leagueId, sport: trophy.sport }}
      team={{ id: trophy.teamId, name: trophy.teamName, color: trophy.teamColor }}
      label={t('awards.latestChampions')}
      caption={`${trophy.leagueName} · ${trophy.season}`}
    />
  );
};

const TrophiesByYear = ({ trophies }) =>
  uniq(trophies.map(trophy => trophy.year)).map(year => (
    <Section key={year} title={String(year)}>
      <AwardGrid>
        {trophies
          .filter(trophy => trophy.year === year)
          .map(trophy => (
            <TrophyTile key={trophy.gameId} trophy={trophy} emphasizesTeam />
          ))}
      </AwardGrid>
    </Section>
  ));

const ChampionsScreen = () => {
  const { t } = useTranslation();
  const sports = useSports();
  const [year, setYear] = useParam('year', '');
  const [sport, setSport] = useParam('sport', '');
  const filters = useTrophyFilters().data ?? { years: [], sports: [] };
  const list = useTrophies({ year, sport });

  const yearOptions = [
    { value: '', label: t('awards.allYears') },
    ...filters.years.map(String).map(value => ({ value, label: value })),
  ];
  const sportOptions = [
    { value: '', label: t('awards.allSports') },
    ...filters.sports.map(sports.get).map(({ key, name, icon }) => ({ value: key, label: name, icon })),
  ];
  const emptyState = (
    <EmptyState
      icon="crown-outline"
      title={t('awards.noChampions')}
      body={t('awards.noChampionsBody')}
      action={{ label: t('leagues.browse'), to: '/leagues' }}
    />
  );

  return (
    <Screen title={t('common.menu.champions')} subtitle={t('awards.championsSubtitle')}>
      {filters.years.length > 0 && (
        <Stack gap="none">
          <Pills label={t('awards.year')} options={yearOptions} value={year} onChange={setYear} />
          <Pills label={t('cards.sport')} options={sportOptions} value={sport} onChange={setSport} />
        </Stack>
      )}
      <PagedList list={list} empty={emptyState} skeleton={<Skeleton height={170} />}>
        {trophies => (
          <>
            {trophies.length > 1 && <LatestChampion trophy={trophies[0]} />}
            <TrophiesByYear trophies={trophies} />
          </>
        )}
      </PagedList>
    </Screen>
  );
};

export default ChampionsScreen;

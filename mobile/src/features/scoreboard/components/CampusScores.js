import { isCalledOff, isFinished } from '@pinnie/rules/games';
import { day } from '@pinnie/rules/validation';
import unionBy from 'lodash/unionBy';
import { useTranslation } from 'react-i18next';
import { EmptyState, PagedList, Section, Skeleton } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { useParam } from '../../../navigation';
import { useGames } from '../../games/gamesApi';
import DateSelector from './DateSelector';
import GameGrid from './GameGrid';

const GROUPS = [
  { titleKey: 'scoreboard.liveNow', includes: game => game.status === 'in_progress' },
  { titleKey: 'scoreboard.groups.upcoming', includes: game => game.status === 'scheduled' },
  { titleKey: 'scoreboard.groups.finished', includes: isFinished },
  { titleKey: 'scoreboard.groups.calledOff', includes: isCalledOff },
];

const CampusScores = () => {
  const { t } = useTranslation();
  const today = useFormat().today();
  const [dateParam, setDate] = useParam('date', today);
  const date = day().isValidSync(dateParam) ? dateParam : today;
  const list = useGames({ date });
  // A live game may be on a later page of a busy day, or may have started before midnight.
  const liveGames = useGames(date === today ? { status: 'in_progress', order: 'desc' } : undefined).items;
  const games = unionBy(list.items, liveGames, 'id');

  const empty = (
    <EmptyState
      icon="scoreboard"
      title={t('scoreboard.noGames')}
      body={t('scoreboard.noGamesBody')}
      action={{ label: t('leagues.browse'), to: '/leagues' }}
    />
  );

  return (
    <>
      <DateSelector date={date} onChange={setDate} />
      <PagedList list={{ ...list, items: games }} empty={empty} skeleton={<Skeleton height={120} />}>
        {() =>
          GROUPS.filter(group => games.some(group.includes)).map(group => (
            <Section key={group.titleKey} title={t(group.titleKey)}>
              <GameGrid showLeague games={games.filter(group.includes)} hideDay />
            </Section>
          ))
        }
      </PagedList>
    </>
  );
};

export default CampusScores;

import upperFirst from 'lodash/upperFirst';
import { useTranslation } from 'react-i18next';
import { Banner, Button, Columns, Loaded, Screen, Skeleton } from '../../../components';
import QueuedWrites from '../../../components/QueuedWrites';
import { useFormat } from '../../../i18n/useFormat';
import { useLayout } from '../../../theme/useLayout';
import { formatClosureCounts } from '../../closures/formatClosure';
import DayPicker from '../../console/components/DayPicker';
import { useDateParam } from '../../console/useDateParam';
import Board from '../components/Board';
import DayFigures from '../components/DayFigures';
import OptionalSetup from '../components/OptionalSetup';
import QuickActions from '../components/QuickActions';
import SearchButton from '../components/SearchButton';
import SetupGuide from '../components/SetupGuide';
import TaskList from '../components/TaskList';
import { useBoard, useTasks } from '../tonightApi';

const FULL_SEARCH_MIN_WIDTH = 1280;

const DayOverview = ({ date, onChangeDate, tasks }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { isWide } = useLayout();
  const board = useBoard(date);
  const taskList = (
    <Loaded read={tasks} skeleton={<Skeleton count={1} height={160} />}>
      {({ items }) => <TaskList tasks={items} />}
    </Loaded>
  );

  return (
    <>
      {(board.data || !board.error) && <DayFigures board={board.data} isToday={date === format.today()} />}
      <Columns side={taskList} sideWidth={290}>
        <DayPicker date={date} onChange={onChangeDate}>
          {isWide && board.data?.games.length > 0 && (
            <Button kind="quiet" icon="counter" label={t('tonight.scoreThisDay')} to={`/admin/scores?date=${date}`} />
          )}
        </DayPicker>
        {board.data?.closures.map(closure => (
          <Banner
            key={closure.id}
            tone="loss"
            icon="weather-lightning-rainy"
            title={closure.reason}
            body={formatClosureCounts(closure, t)}
            to={`/admin/closures/${closure.id}`}
          />
        ))}
        <Loaded read={board} skeleton={<Skeleton height={100} />}>
          {data => <Board board={data} />}
        </Loaded>
      </Columns>
    </>
  );
};

const TonightScreen = () => {
  const { t } = useTranslation();
  const format = useFormat();
  const { isWide, width } = useLayout();
  const [date, setDate] = useDateParam(format.today());
  const tasks = useTasks();
  const setup = tasks.data?.setup;
  const actions = (
    <>
      {isWide && <SearchButton isCompact={width < FULL_SEARCH_MIN_WIDTH} />}
      {!setup && <QuickActions date={date} />}
    </>
  );

  return (
    <Screen
      title={date === format.today() ? t('common.menu.tonight') : upperFirst(format.day(date))}
      subtitle={upperFirst(format.longDate(date))}
      actions={actions}
      icons={!isWide && <SearchButton isCompact />}
    >
      <QueuedWrites record="newClosure:" icon="weather-lightning-rainy" />
      {setup ? (
        <Columns
          side={
            <>
              {tasks.data.items.length > 0 && <TaskList tasks={tasks.data.items} />}
              <OptionalSetup />
            </>
          }
        >
          <SetupGuide setup={setup} />
        </Columns>
      ) : (
        <DayOverview date={date} onChangeDate={setDate} tasks={tasks} />
      )}
    </Screen>
  );
};

export default TonightScreen;

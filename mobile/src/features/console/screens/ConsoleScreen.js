import { lazy } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe } from '../../../api';
import { Badge, Grid, IconDisc, List, ListRow, Screen, Section } from '../../../components';
import { CONSOLE_MENU } from '../../../navigation/menus';
import { useLayout } from '../../../theme/useLayout';
import QuickActions from '../../tonight/components/QuickActions';
import SearchButton from '../../tonight/components/SearchButton';
import SetupGuide from '../../tonight/components/SetupGuide';
import TaskList from '../../tonight/components/TaskList';
import { useTasks } from '../../tonight/tonightApi';
import MenuTile from '../components/MenuTile';
import { useConsoleCounts } from '../consoleApi';

const TonightScreen = lazy(() => import('../../tonight/screens/TonightScreen'));
const ScoresScreen = lazy(() => import('../../scoring/screens/ScoresScreen'));

const COLLAPSED_TASK_COUNT = 3;
const [DAILY_GROUP, ...OTHER_GROUPS] = CONSOLE_MENU;

/** The phone's equivalent of the desktop rail. */
const ConsoleMenu = () => {
  const { t } = useTranslation();
  const counts = useConsoleCounts(true);
  const { setup, items: tasks = [] } = useTasks().data ?? {};
  return (
    <Screen
      large
      title={t('common.menu.admin')}
      eyebrow={useMe().school.name}
      icons={<SearchButton isCompact />}
      actions={!setup && <QuickActions />}
    >
      {setup && <SetupGuide setup={setup} />}
      <Grid columns={DAILY_GROUP.items.length} gap="sm">
        {DAILY_GROUP.items.map(item => (
          <MenuTile key={item.key} item={item} count={counts[item.key]} />
        ))}
      </Grid>
      {tasks.length > 0 && <TaskList tasks={tasks} collapsedCount={COLLAPSED_TASK_COUNT} />}
      <Grid min={210} gap="lg">
        {OTHER_GROUPS.map(group => (
          <Section key={group.key} title={t(`common.menu.${group.key}`)}>
            <List>
              {group.items.map(({ key, icon, path }) => (
                <ListRow
                  key={key}
                  to={path}
                  start={<IconDisc icon={icon} />}
                  title={t(`common.menu.${key}`)}
                  badge={counts[key] > 0 && <Badge tone="loss" label={counts[key]} />}
                />
              ))}
            </List>
          </Section>
        ))}
      </Grid>
    </Screen>
  );
};

const ConsoleScreen = props => {
  const { isWide } = useLayout();
  if (useMe().role !== 'admin') return <ScoresScreen {...props} />;
  return isWide ? <TonightScreen {...props} /> : <ConsoleMenu />;
};

export default ConsoleScreen;

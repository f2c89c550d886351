import { isCalledOff } from '@pinnie/rules/games';
import { useTranslation } from 'react-i18next';
import {
  Badge,
  Banner,
  Button,
  Columns,
  IconDisc,
  List,
  ListRow,
  Loaded,
  Screen,
  Section,
  WaitingBadge,
  confirm,
} from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { useLayout } from '../../../theme/useLayout';
import { useClosure, useClosureWrites } from '../closuresApi';
import ClosureFigures from '../components/ClosureFigures';
import EventList from '../components/EventList';
import MakeUpPlanner from '../components/MakeUpPlanner';
import { formatClosureScope } from '../formatClosure';

const UndoButton = ({ closure }) => {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const { undoClosure } = useClosureWrites();
  const gameCount = closure.games.filter(isCalledOff).length;
  if (closure.undoneAt) return null;

  const confirmUndo = async () => {
    const isConfirmed = await confirm({
      title: t('closures.undoTitle'),
      body: t('closures.undoBody', {
        games: t('closures.gameCount', { count: gameCount }),
        classes: t('closures.classCount', { count: closure.classCount }),
      }),
      action: t('closures.undoAction'),
    });
    if (isConfirmed) await undoClosure(closure.id);
  };
  return (
    <Button
      kind="dashed"
      icon="undo"
      label={t(isWide ? 'closures.undo' : 'common.undo')}
      accessibilityLabel={t('closures.undo')}
      onPress={confirmUndo}
    />
  );
};

const ClosureDetails = ({ closure }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const postponedCount = closure.games.filter(game => game.status === 'postponed').length;
  const otherGames = closure.games.filter(game => game.status !== 'postponed');
  const isResolved =
    closure.status === 'postponed' && !closure.undoneAt && otherGames.length > 0 && postponedCount === 0;

  const summary = (
    <>
      <ClosureFigures counts={closure} />
      {closure.noticeId && (
        <List>
          <ListRow
            start={<IconDisc icon="bullhorn" />}
            title={t('closures.told', { count: closure.recipientCount })}
            subtitle={t('closures.seeDelivery')}
            to={`/admin/notices/${closure.noticeId}`}
          />
        </List>
      )}
    </>
  );

  return (
    <Columns side={summary} sideWidth={340}>
      <Banner
        tone={closure.undoneAt ? 'muted' : 'loss'}
        icon="weather-lightning-rainy"
        title={closure.reason}
        body={formatClosureScope(closure, t, format)}
      />
      {isResolved && (
        <Banner
          tone="win"
          icon="calendar-check"
          title={t('closures.resolved')}
          body={t('closures.makeUps.openTonight')}
          to="/admin/tonight"
        />
      )}
      {postponedCount > 0 && <MakeUpPlanner key={postponedCount} closureId={closure.id} />}
      {otherGames.length + closure.classes.length > 0 && (
        <Section title={t('closures.events')}>
          <EventList games={otherGames} classes={closure.classes} />
        </Section>
      )}
    </Columns>
  );
};

const ClosureScreen = ({ route }) => {
  const { t } = useTranslation();
  const { id } = route.params;
  const closure = useClosure(id);
  const badge = closure.data?.undoneAt ? (
    <Badge tone="muted" label={t('closures.undone')} />
  ) : (
    <WaitingBadge record={`closure:${id}`} />
  );
  return (
    <Screen
      title={t('closures.detailTitle')}
      badge={badge}
      icons={closure.data && <UndoButton closure={closure.data} />}
    >
      <Loaded read={closure}>{data => <ClosureDetails closure={data} />}</Loaded>
    </Screen>
  );
};

export default ClosureScreen;

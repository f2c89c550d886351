import { dayOf } from '@pinnie/rules/time';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Card, IconDisc, Row, Stack, Tap, Text } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { sizes, space } from '../../../theme/theme';

const TASK_ICONS = {
  missingScores: { icon: 'counter', tone: 'attention' },
  shortTeam: { icon: 'account-alert', tone: 'attention' },
  postponedGames: { icon: 'calendar-sync', tone: 'info' },
  ejections: { icon: 'card', tone: 'loss' },
  failedNotices: { icon: 'email-alert', tone: 'loss' },
  waitlist: { icon: 'account-clock', tone: 'info' },
  unscheduledLeague: { icon: 'calendar-month', tone: 'accent' },
  playoffsDue: { icon: 'tournament', tone: 'accent' },
  affiliations: { icon: 'shield-crown', tone: 'info' },
  clubRequests: { icon: 'account-group', tone: 'info' },
};

const TaskRow = ({ task }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { kind, name, count, requiredCount, startsAt } = task;
  const formatStart = () =>
    dayOf(startsAt, format.zone) === format.today() ? format.time(startsAt) : format.when(startsAt);
  return (
    <Tap to={task.link} style={styles.row}>
      <IconDisc {...TASK_ICONS[kind]} />
      <Stack gap="none" grow>
        <Text>{t(`tonight.tasks.${kind}`, { name, count, requiredCount, time: startsAt && formatStart() })}</Text>
        <Text variant="label" tone="accent">
          {t(`tonight.taskActions.${kind}`)}
        </Text>
      </Stack>
    </Tap>
  );
};

const TaskList = ({ tasks, collapsedCount = tasks.length }) => {
  const { t } = useTranslation();
  const [isExpanded, setExpanded] = useState(false);
  const visibleTasks = isExpanded ? tasks : tasks.slice(0, collapsedCount);
  const hiddenCount = tasks.length - visibleTasks.length;
  return (
    <Card gap="sm">
      <Text variant="heading" level={2}>
        {t('tonight.needsYou')}
      </Text>
      {visibleTasks.map(task => (
        <TaskRow key={`${task.kind} ${task.link} ${task.name}`} task={task} />
      ))}
      {hiddenCount > 0 && (
        <Button kind="secondary" label={t('tonight.moreTasks', { hiddenCount })} onPress={() => setExpanded(true)} />
      )}
      {tasks.length === 0 && (
        <Row gap="md">
          <IconDisc icon="check-bold" tone="win" />
          <Text tone="muted">{t('tonight.noTasks')}</Text>
        </Row>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: space.md, minHeight: sizes.touch, paddingVertical: 2 },
});

export default TaskList;

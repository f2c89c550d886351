import { measureFairness } from '@pinnie/rules/schedule';
import partition from 'lodash/partition';
import uniqBy from 'lodash/uniqBy';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon, Row, Stack, Tap, Text } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { sizes, space } from '../../../theme/theme';
import LateGamesPanel from './LateGamesPanel';
import Panel, { PanelRows } from './Panel';

const MEASURES = ['linkedOverlap', 'homeAway', 'sameDay', 'consecutiveDays', 'weekSpread', 'lateShare'];

const Check = ({ isMet, text, failureTone = 'attention' }) => (
  <Row style={styles.check}>
    <Icon name={isMet ? 'check-circle' : 'alert-circle'} size={18} tone={isMet ? 'win' : failureTone} />
    <Text>{text}</Text>
  </Row>
);

/** One soft measure. If it has `findings`, it expands to name them. */
const Measure = ({ name, findings, onShowDate }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const [isExpanded, setExpanded] = useState(false);
  if (!findings.length) return <Check isMet text={t(`schedule.fairness.${name}.met`)} />;

  const count = name === 'linkedOverlap' ? findings.length : uniqBy(findings, 'team.id').length;
  const rows = findings.map(({ team, otherTeam, date, ...counts }, index) => ({
    key: index,
    title: team.name,
    subtitle: t(`schedule.fairness.${name}.detail`, {
      ...counts,
      otherTeam: otherTeam?.name,
      date: date && format.shortDate(date),
    }),
    ...(date ? { onPress: () => onShowDate(date) } : { to: `/teams/${team.id}` }),
  }));
  return (
    <>
      <Tap aria-expanded={isExpanded} onPress={() => setExpanded(!isExpanded)} style={styles.toggle}>
        <Check text={t(`schedule.fairness.${name}.unmet`, { count })} />
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} tone="muted" />
      </Tap>
      {isExpanded && <PanelRows rows={rows} />}
    </>
  );
};

const FairnessPanel = ({ editor: { board, slotsByDivision }, problems, onShowDate }) => {
  const { t } = useTranslation();
  const fairness = useMemo(() => measureFairness(board, slotsByDivision), [board, slotsByDivision]);
  const total = board.draftGames.length;
  const placed = board.draftGames.filter(game => game.startsAt).length;
  const [blockedGames, clashingGames] = partition(problems, ({ problem }) => problem.key.endsWith('.blockedTime'));
  const renderHardCheck = (name, games) => (
    <Check
      isMet={!games.length}
      failureTone="loss"
      text={t(`schedule.fairness.${name}.${games.length ? 'unmet' : 'met'}`, { count: games.length })}
    />
  );

  return (
    <>
      <Panel title={t('schedule.fairness.title')}>
        <Stack gap="none">
          <Check isMet={placed === total} text={t('schedule.fairness.placed', { placed, count: total })} />
          {renderHardCheck('clashes', clashingGames)}
          {renderHardCheck('blockedTimes', blockedGames)}
          {MEASURES.map(name => (
            <Measure key={name} name={name} findings={fairness[name]} onShowDate={onShowDate} />
          ))}
        </Stack>
      </Panel>
      <LateGamesPanel histogram={fairness.lateHistogram} />
    </>
  );
};

const styles = StyleSheet.create({
  check: { flexShrink: 1, paddingVertical: space.xs },
  toggle: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', minHeight: sizes.touch },
});

export default FairnessPanel;

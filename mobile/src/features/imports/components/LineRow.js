import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge, Button, Icon, Row, Stack, Text } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { space } from '../../../theme/theme';
import { useLayout } from '../../../theme/useLayout';
import { getVenueName } from '../../games/gameText';

const OUTCOME_ICONS = {
  new: { name: 'check-circle', tone: 'win' },
  result: { name: 'scoreboard', tone: 'win' },
  problem: { name: 'alert-circle', tone: 'loss' },
  skipped: { name: 'minus-circle-outline', tone: 'muted' },
  excluded: { name: 'close-circle-outline', tone: 'muted' },
};

const LineRow = ({ line, teams, onFix, onToggle, onReplaceTeam }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { isWide } = useLayout();
  const { fields, outcome, result, problems } = line;
  const lineName = t('imports.line', { line: line.line });
  const getTeamName = side => teams.find(team => team.id === line[`${side}TeamId`])?.name ?? (fields[side] || '?');
  const when = line.startsAt
    ? [format.date(line.startsAt), format.time(line.startsAt)]
    : [line.date ? format.date(line.date) : fields.date, fields.time];
  const createLabels = label => ({ label, accessibilityLabel: `${label}: ${lineName}` });

  return (
    <Stack gap="sm" style={[styles.row, isWide && styles.wideRow]}>
      <Row gap="md" grow={isWide}>
        <Icon {...OUTCOME_ICONS[outcome]} />
        <Stack gap="none" grow>
          <Row wrap>
            {line.reason !== 'noTeams' && (
              <Text variant="strong">
                {t('games.matchup', { home: getTeamName('home'), away: getTeamName('away') })}
              </Text>
            )}
            {result && (
              <Badge
                label={
                  result.status === 'final'
                    ? `${t('rules.games.status.final')} ${result.homeScore}–${result.awayScore}`
                    : t('rules.games.status.forfeit')
                }
              />
            )}
          </Row>
          <Text variant="caption" tone="muted">
            {[lineName, ...when, line.startsAt && getVenueName(line)].filter(Boolean).join(' · ')}
          </Text>
          {problems.map((problem, index) => (
            <Text key={index} tone="loss">
              {problem.message}
            </Text>
          ))}
          {['result', 'skipped', 'excluded'].includes(outcome) && (
            <Text tone="muted">{t(`imports.notes.${line.reason ?? outcome}`)}</Text>
          )}
        </Stack>
      </Row>
      {outcome === 'problem' && (
        <Row wrap style={styles.actions}>
          {problems
            .filter(problem => problem.suggestion)
            .map(({ field, suggestion }) => (
              <Button
                key={field}
                {...createLabels(t('imports.useName', { name: suggestion }))}
                onPress={() => onReplaceTeam(fields[field], suggestion)}
              />
            ))}
          <Button kind="secondary" {...createLabels(t('imports.fix'))} onPress={onFix} />
          <Button kind="secondary" {...createLabels(t('imports.leaveOut'))} onPress={onToggle} />
        </Row>
      )}
      {outcome === 'excluded' && (
        <Row style={styles.actions}>
          <Button kind="quiet" {...createLabels(t('imports.putBack'))} onPress={onToggle} />
        </Row>
      )}
    </Stack>
  );
};

const styles = StyleSheet.create({
  row: { paddingVertical: space.md, paddingHorizontal: space.lg },
  wideRow: { flexDirection: 'row', alignItems: 'center' },
  actions: { justifyContent: 'flex-end' },
});

export default LineRow;

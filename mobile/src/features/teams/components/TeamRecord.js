import { useTranslation } from 'react-i18next';
import { Card, FormDiscs, Row, Stack, Text } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';

const Counter = ({ label, value, tone }) => (
  <Stack gap="none" align="center">
    <Text variant="figure" tone={tone}>
      {value}
    </Text>
    <Text variant="caption" tone="muted">
      {label}
    </Text>
  </Stack>
);

/** The season's counters and recent form. Renders nothing before the first result. */
const TeamRecord = ({ team }) => {
  const { t } = useTranslation();
  const format = useFormat();
  if (!team.form.length) return null;
  return (
    <Card>
      <Row spread wrap>
        <Counter label={t('teams.record.record')} value={format.record(team)} tone="accent" />
        <Counter label={t('teams.record.rank')} value={format.ordinal(team.rank)} />
        <Counter label={t('teams.record.points')} value={team.points} />
        <Counter label={t('teams.record.sportsmanship')} value={format.number(team.sportsmanshipAvg, 1)} />
      </Row>
      <Row spread wrap>
        <FormDiscs results={team.form} />
        <Text variant="caption" tone="muted">
          {t('teams.record.scoring', { scored: team.pointsFor, allowed: team.pointsAgainst })}
        </Text>
      </Row>
    </Card>
  );
};

export default TeamRecord;

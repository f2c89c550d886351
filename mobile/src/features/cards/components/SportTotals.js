import { useTranslation } from 'react-i18next';
import { Card, Row, Text } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import CareerFigures from './CareerFigures';

const SportTotals = ({ title, stats }) => {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Card>
      <Row spread>
        <Text variant="strong" level={2}>
          {title}
        </Text>
        <Text variant="caption" tone="muted">
          {t('cards.recordSummary', { record: format.record(stats) })}
        </Text>
      </Row>
      <CareerFigures totals={stats} />
    </Card>
  );
};

export default SportTotals;

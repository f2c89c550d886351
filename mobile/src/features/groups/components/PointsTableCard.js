import { POINT_KINDS } from '@pinnie/rules/groups';
import { useTranslation } from 'react-i18next';
import { Card, Row, Section, Text, WaitingBadge } from '../../../components';
import { getPointsTableRecord } from '../groupsApi';
import SignedPoints from './SignedPoints';

const PointsTableCard = ({ cup, children }) => {
  const { t } = useTranslation();
  return (
    <Section title={t('groups.howPointsWork')} aside={<WaitingBadge record={getPointsTableRecord(cup.year)} />}>
      <Card gap="sm">
        {POINT_KINDS.map(kind => (
          <Row key={kind}>
            <Text grow>{t(`groups.pointKinds.${kind}`)}</Text>
            <SignedPoints points={cup.pointsTable[kind]} />
          </Row>
        ))}
        <Text variant="caption" tone="muted">
          {t('groups.pointsNote')}
        </Text>
        {children}
      </Card>
    </Section>
  );
};

export default PointsTableCard;

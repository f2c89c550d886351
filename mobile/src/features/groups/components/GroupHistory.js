import { formatCupYear } from '@pinnie/rules/groups';
import { useTranslation } from 'react-i18next';
import { Badge, List, ListRow, Section, Text } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';

const GroupHistory = ({ group: { history, currentYear } }) => {
  const { t } = useTranslation();
  const format = useFormat();

  function renderBadge({ year, rank }) {
    if (year >= currentYear) return <Badge tone="info" label={t('groups.inProgress')} />;
    return rank === 1 && <Badge icon="crown" label={t('groups.cupWinner')} />;
  }

  return (
    history.length > 0 && (
      <Section title={t('groups.history')}>
        <List>
          {history.map(total => (
            <ListRow
              key={total.year}
              to={`/cup?year=${total.year}`}
              title={formatCupYear(total.year)}
              subtitle={`${t('groups.pointCount', { count: total.points })} · ${format.record(total)}`}
              badge={renderBadge(total)}
              end={<Text variant="heading">{format.ordinal(total.rank)}</Text>}
            />
          ))}
        </List>
      </Section>
    )
  );
};

export default GroupHistory;

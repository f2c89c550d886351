import { useTranslation } from 'react-i18next';
import { Badge, IconDisc, List, ListRow, PagedList, Section } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { useClosures } from '../closuresApi';
import { formatClosureCounts } from '../formatClosure';

const RecentClosures = () => {
  const { t } = useTranslation();
  const format = useFormat();
  const closures = useClosures();
  if (!closures.items.length) return null;
  return (
    <Section title={t('closures.recent')}>
      <PagedList list={closures}>
        {items => (
          <List>
            {items.map(closure => (
              <ListRow
                key={closure.id}
                start={<IconDisc icon="weather-lightning-rainy" tone={closure.undoneAt ? 'muted' : 'loss'} />}
                title={closure.reason}
                subtitle={`${format.date(closure.date)} · ${formatClosureCounts(closure, t)}`}
                end={closure.undoneAt && <Badge tone="muted" label={t('closures.undone')} />}
                to={`/admin/closures/${closure.id}`}
              />
            ))}
          </List>
        )}
      </PagedList>
    </Section>
  );
};

export default RecentClosures;

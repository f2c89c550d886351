import orderBy from 'lodash/orderBy';
import { useTranslation } from 'react-i18next';
import { EmptyState, IconDisc, List, ListRow } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { getLastDate } from '../suspensionText';

const ConductHistory = ({ player }) => {
  const { t } = useTranslation();
  const format = useFormat();

  const ejectionEntries = player.ejections.map(ejection => ({
    ...ejection,
    occurredAt: ejection.createdAt,
    icon: 'whistle',
    tone: 'attention',
    title: t('players.history.ejected', { date: format.fullDate(ejection.createdAt) }),
  }));
  const suspensionEntries = player.suspensions.map(suspension => {
    const from = format.fullDate(suspension.startsAt);
    const lastDate = getLastDate(suspension, format.zone);
    const title = lastDate
      ? t('players.history.suspended', { from, to: format.fullDate(lastDate) })
      : t('players.history.suspendedSince', { from });
    return { ...suspension, occurredAt: suspension.startsAt, icon: 'account-cancel', tone: 'loss', title };
  });
  const entries = orderBy([...ejectionEntries, ...suspensionEntries], 'occurredAt', 'desc');

  if (entries.length === 0) {
    return (
      <EmptyState
        icon="handshake"
        tone="win"
        title={t('players.history.empty')}
        body={t('players.history.emptyBody')}
      />
    );
  }
  return (
    <List>
      {entries.map(entry => (
        <ListRow
          key={entry.id}
          to={entry.gameId ? `/games/${entry.gameId}` : undefined}
          start={<IconDisc icon={entry.icon} tone={entry.tone} />}
          title={entry.title}
          subtitle={entry.reason || t('players.carriedOver')}
        />
      ))}
    </List>
  );
};

export default ConductHistory;

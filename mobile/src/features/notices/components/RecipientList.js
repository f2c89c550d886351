import { useTranslation } from 'react-i18next';
import { Badge, EmptyState, List, PagedList, PlayerRow, Stack } from '../../../components';
import { useLayout } from '../../../theme/useLayout';
import { useRecipients } from '../staffNoticesApi';

const EMAIL_TONES = { none: 'muted', waiting: 'info', sent: 'win', failed: 'loss' };

const DeliveryBadges = ({ recipient }) => {
  const { t } = useTranslation();
  const emailState = recipient.emailState ?? 'none';
  return (
    <Stack gap="xs" align="flex-end">
      {recipient.pushState === 'failed' && <Badge tone="loss" label={t('notices.delivery.pushFailed')} />}
      <Badge tone={EMAIL_TONES[emailState]} label={t(`notices.delivery.email.${emailState}`)} />
    </Stack>
  );
};

const RecipientList = ({ noticeId, filter }) => {
  const { t } = useTranslation();
  const { isCompact } = useLayout();
  const recipients = useRecipients(noticeId, filter);
  return (
    <PagedList
      list={recipients}
      empty={<EmptyState icon="check-all" tone="win" title={t(`notices.delivery.empty.${filter}`)} />}
    >
      {items => (
        <List>
          {items.map(recipient => (
            <PlayerRow
              key={recipient.userId}
              player={recipient}
              subtitle={(!isCompact || recipient.emailState === 'failed') && recipient.email}
              end={<DeliveryBadges recipient={recipient} />}
              highlight={false}
              to={`/admin/players/${recipient.userId}`}
            />
          ))}
        </List>
      )}
    </PagedList>
  );
};

export default RecipientList;

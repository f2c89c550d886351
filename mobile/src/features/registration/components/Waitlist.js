import { useTranslation } from 'react-i18next';
import { IconButton, List, ListRow, Pinnie, Row, Stack, Text, WaitingBadge } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { useDeleteWaitlistEntry } from '../registrationApi';

const Waitlist = ({ entries }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const deleteEntry = useDeleteWaitlistEntry();
  return (
    <Stack gap="sm">
      <Stack gap="none">
        <Row>
          <Text variant="strong" level={3}>
            {t('registration.waitlist')}
          </Text>
          <WaitingBadge record={`waitlist:${entries[0].divisionId}`} />
        </Row>
        <Text variant="caption" tone="muted">
          {t('registration.waitlistHint')}
        </Text>
      </Stack>
      <List>
        {entries.map(entry => (
          <ListRow
            key={entry.id}
            start={<Pinnie name={entry.name} color={entry.color} />}
            title={`${entry.rank}. ${entry.name}`}
            subtitle={`${entry.captainName} · ${format.ago(entry.createdAt)}`}
            action={
              <IconButton
                icon="close"
                tone="muted"
                label={t('registration.removeEntry', { team: entry.name })}
                onPress={() => deleteEntry(entry)}
              />
            }
          />
        ))}
      </List>
    </Stack>
  );
};

export default Waitlist;

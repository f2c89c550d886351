import Clipboard from '@react-native-clipboard/clipboard';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useRead, useRequest } from '../../../api';
import { Button, Card, IconDisc, Loaded, Row, Spinner, Stack, Text, confirm, toast } from '../../../components';

const FeedActions = ({ url, onReset }) => {
  const { t } = useTranslation();

  function copyLink() {
    Clipboard.setString(url);
    toast(t('calendar.copied'));
  }

  // openURL rejects when no installed app handles webcal:, as on most Android phones.
  const subscribeToFeed = () => Linking.openURL(url.replace(/^https?:/, 'webcal:')).catch(copyLink);

  return (
    <Row wrap>
      <Button kind="secondary" label={t('calendar.subscribe')} onPress={subscribeToFeed} />
      <Button kind="secondary" label={t('calendar.copy')} onPress={copyLink} />
      <Button kind="quiet" label={t('calendar.reset')} onPress={onReset} />
    </Row>
  );
};

const CalendarFeedCard = () => {
  const { t } = useTranslation();
  const request = useRequest();
  // The URL is a credential, so it is neither cached nor sent through the outbox.
  const read = useRead('/me/calendar', { topics: ['calendar'], save: false });

  async function resetLink() {
    const isConfirmed = await confirm({
      title: t('calendar.resetTitle'),
      body: t('calendar.resetBody'),
      action: t('calendar.reset'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await request({ method: 'POST', url: '/me/calendar/reset' });
    await read.refetch();
    toast(t('calendar.resetDone'));
  }

  return (
    <Card>
      <Row gap="md">
        <IconDisc icon="calendar-sync" />
        <Stack gap="none" grow>
          <Text variant="strong">{t('calendar.title')}</Text>
          <Text variant="caption" tone="muted">
            {t('calendar.body')}
          </Text>
        </Stack>
      </Row>
      <Loaded read={read} skeleton={<Spinner />}>
        {({ url }) => <FeedActions url={url} onReset={resetLink} />}
      </Loaded>
    </Card>
  );
};

export default CalendarFeedCard;

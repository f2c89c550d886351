import { NOTICES_PER_HOUR } from '@pinnie/rules/notices';
import { useTranslation } from 'react-i18next';
import { Card, Icon, ProgressBar, Row, Stack, Text } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { useQuota } from '../staffNoticesApi';

const CHANNEL_ICONS = { inbox: 'inbox', push: 'cellphone-message', email: 'email-outline' };

const ChannelRow = ({ channel, count, isOn }) => {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Row gap="md" role="group" aria-label={t(`notices.reach.${channel}`)}>
      <Icon name={CHANNEL_ICONS[channel]} tone={isOn ? 'accent' : 'muted'} />
      <Stack gap="none" grow>
        <Text variant="strong">{t(`notices.reach.${channel}`)}</Text>
        <Text variant="caption" tone="muted">
          {t(`notices.reach.${channel}Hint`)}
        </Text>
      </Stack>
      {isOn ? <Text variant="figure">{format.number(count)}</Text> : <Text tone="muted">{t('notices.reach.off')}</Text>}
    </Row>
  );
};

const QuotaMeter = () => {
  const { t } = useTranslation();
  const format = useFormat();
  const quota = useQuota().data;
  if (!quota) return null;
  const label = quota.remainingCount
    ? t('notices.reach.remaining', { remaining: quota.remainingCount, max: NOTICES_PER_HOUR })
    : t('notices.reach.exhausted', { time: format.time(quota.resetsAt) });
  return (
    <Stack gap="xs">
      <ProgressBar label={label} share={quota.remainingCount / NOTICES_PER_HOUR} />
      <Text variant="caption" tone={quota.remainingCount ? 'muted' : 'attention'}>
        {label}
      </Text>
    </Stack>
  );
};

/** `counts` is the reply of the preview, or undefined while there is none for the current audience. */
const ReachCard = ({ counts, error, channels }) => {
  const { t } = useTranslation();
  return (
    <Card>
      <ChannelRow channel="inbox" count={counts?.recipientCount} isOn />
      <ChannelRow channel="push" count={counts?.recipientCount} isOn={channels.includes('push')} />
      <ChannelRow channel="email" count={counts?.emailCount} isOn={channels.includes('email')} />
      {counts?.recipientCount === 0 && <Text tone="attention">{t('notices.reach.nobody')}</Text>}
      {error && <Text tone="attention">{error.status ? error.message : t('notices.reach.offline')}</Text>}
      <QuotaMeter />
    </Card>
  );
};

export default ReachCard;

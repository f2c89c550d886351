import { CHANNELS, audienceSchema, noticeSchema } from '@pinnie/rules/notices';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { usePreview } from '../../../api';
import {
  Card,
  Columns,
  FormError,
  PillsField,
  Screen,
  Section,
  SubmitButton,
  confirm,
  useForm,
  useLeaveGuard,
} from '../../../components';
import { go } from '../../../navigation';
import { useNow } from '../../../utils/useNow';
import AudienceFields from '../components/AudienceFields';
import MessageCard from '../components/MessageCard';
import MessageFields from '../components/MessageFields';
import ReachCard from '../components/ReachCard';
import { useNoticeWrites } from '../staffNoticesApi';

const NewNoticeScreen = ({ route }) => {
  const { t } = useTranslation();
  const now = useNow();
  const { sendNotice } = useNoticeWrites();
  const defaults = {
    audience: { type: 'league', refId: route.params?.leagueId ?? null, date: null, venue: null },
    title: '',
    body: '',
    channels: CHANNELS,
  };
  const form = useForm(noticeSchema, defaults, submitNotice);
  useLeaveGuard(form);

  const { audience, title, body, channels } = useWatch({ control: form.control });
  const preview = usePreview('/notices/preview', audienceSchema.isValidSync(audience) ? { audience } : null);
  const counts = preview.isFetching ? undefined : preview.data;

  async function submitNotice(values) {
    if (counts?.recipientCount === 0) throw new Error(t('notices.reach.nobody'));
    const isConfirmed = await confirm({
      title: counts
        ? t('notices.composer.confirmCount', { count: counts.recipientCount })
        : t('notices.composer.confirmTitle'),
      body: t('notices.composer.confirmBody', { title: values.title }),
      action: t('notices.composer.confirm'),
    });
    if (!isConfirmed) return;
    const { data } = await sendNotice(values);
    go(data ? `/admin/notices/${data.id}` : '/admin/notices', { replace: true });
  }

  const message = {
    kind: 'announcement',
    title: title.trim() || t('notices.composer.titlePlaceholder'),
    body: body.trim() || t('notices.composer.bodyPlaceholder'),
    sentAt: now,
  };
  const side = (
    <>
      <Section title={t('notices.composer.preview')}>
        <MessageCard message={message} isUnread />
      </Section>
      <Section title={t('notices.reach.title')}>
        <ReachCard counts={counts} error={preview.error} channels={channels} />
      </Section>
      <FormError form={form} />
      <SubmitButton form={form} icon="send" label={t('notices.composer.send')} />
    </>
  );

  return (
    <Screen title={t('notices.composer.title')}>
      <Columns side={side} sideWidth={380}>
        <Card gap="lg">
          <AudienceFields form={form} type={audience.type} />
        </Card>
        <Card gap="lg">
          <MessageFields form={form} />
          <PillsField
            form={form}
            name="channels"
            label={t('notices.composer.channels')}
            options={CHANNELS.map(value => ({
              value,
              label: t(`notices.reach.${value}`),
              icon: channels.includes(value) ? 'check-bold' : 'plus',
            }))}
            multiple
          />
        </Card>
      </Columns>
    </Screen>
  );
};

export default NewNoticeScreen;

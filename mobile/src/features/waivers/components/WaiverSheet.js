import { MAX_WAIVER_LENGTH, waiverSchema } from '@pinnie/rules/waivers';
import { useTranslation } from 'react-i18next';
import { useSend } from '../../../api';
import { FormSheet, TextField, confirm, useForm } from '../../../components';

/** Publishes the version after `latest`, or the first one. */
const WaiverSheet = ({ latest, onClose }) => {
  const { t } = useTranslation();
  const send = useSend();
  const label = t('waivers.publishVersion', { version: (latest?.version ?? 0) + 1 });

  const form = useForm(waiverSchema, { title: latest?.title ?? '', body: latest?.body ?? '' }, async data => {
    const body = latest?.acceptanceCount
      ? t('waivers.acceptAgain', { count: latest.acceptanceCount })
      : t('waivers.everyoneAccepts');
    if (!(await confirm({ title: label, body, action: t('waivers.publish') }))) return;
    await send({ method: 'POST', url: '/waivers', data, record: 'waiver', label }, { done: t('waivers.published') });
    onClose();
  });

  return (
    <FormSheet
      form={form}
      title={t(latest ? 'waivers.newVersion' : 'waivers.write')}
      action={label}
      width={720}
      onClose={onClose}
    >
      <TextField form={form} name="title" label={t('waivers.fields.title')} />
      <TextField
        form={form}
        name="body"
        label={t('waivers.fields.body')}
        hint={t('waivers.bodyHint')}
        limit={MAX_WAIVER_LENGTH}
        multiline
        rows={12}
      />
    </FormSheet>
  );
};

export default WaiverSheet;

import { jerseySchema } from '@pinnie/rules/cards';
import pick from 'lodash/pick';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSend } from '../../../api';
import { ColorField, FormSheet, Pinnie, Row, Text, TextField, useForm } from '../../../components';
import { updateProfile } from '../../accounts/accountsApi';

const JerseySheet = ({ card, onClose }) => {
  const { t } = useTranslation();
  const send = useSend();
  const form = useForm(jerseySchema, pick(card, 'jerseyNumber', 'jerseyColor'), async values => {
    await send(updateProfile(values), { done: t('cards.jersey.saved') });
    onClose();
  });
  const { jerseyNumber, jerseyColor } = useWatch({ control: form.control });
  return (
    <FormSheet form={form} title={t('cards.jersey.title')} onClose={onClose}>
      <Text tone="muted">{t('cards.jersey.hint')}</Text>
      <Row gap="xl">
        <Pinnie number={String(jerseyNumber).slice(0, 2)} color={jerseyColor} size={96} />
        <TextField
          grow
          form={form}
          name="jerseyNumber"
          kind="number"
          maxLength={2}
          label={t('cards.jersey.numberField')}
        />
      </Row>
      <ColorField form={form} name="jerseyColor" label={t('cards.jersey.colorField')} />
    </FormSheet>
  );
};

export default JerseySheet;

import { EXPERIENCE_LEVELS, WEEKDAYS, freeAgentSchema } from '@pinnie/rules/recruiting';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSend, useWaiting } from '../../../api';
import {
  Button,
  Card,
  FormError,
  IconDisc,
  PillsField,
  Row,
  Stack,
  SubmitButton,
  Text,
  WaitingBadge,
  useForm,
} from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { useAvailabilityLabel } from '../useAvailabilityLabel';

const ListingForm = ({ listing, onSubmit }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const form = useForm(freeAgentSchema, listing ?? { nights: [], experience: 'casual' }, onSubmit);
  const nightOptions = WEEKDAYS.map(weekday => ({ value: weekday, label: format.weekday(weekday) }));
  const levelOptions = EXPERIENCE_LEVELS.map(level => ({ value: level, label: t(`recruiting.levels.${level}`) }));
  return (
    <Card>
      <Stack gap="xs">
        <Text variant="heading" level={2}>
          {t('recruiting.listing.title')}
        </Text>
        <Text tone="muted">{t('recruiting.listing.body')}</Text>
      </Stack>
      <PillsField form={form} name="nights" multiple label={t('recruiting.listing.nights')} options={nightOptions} />
      <PillsField form={form} name="experience" label={t('recruiting.experience')} options={levelOptions} />
      <FormError form={form} />
      <SubmitButton form={form} label={t(listing ? 'common.save' : 'recruiting.listing.submit')} />
    </Card>
  );
};

/** The signed-in user's free-agent listing in `league`, or the form that creates it. */
const ListingCard = ({ league, savedListing }) => {
  const { t } = useTranslation();
  const send = useSend();
  const getAvailabilityLabel = useAvailabilityLabel();
  const [isEditing, setEditing] = useState(false);
  const record = `freeAgent:${league.id}`;
  const lastWrite = useWaiting(record).findLast(({ state }) => state !== 'refused');
  const listing = lastWrite ? lastWrite.data : savedListing;

  const label = t('recruiting.listing.write', { league: league.name });
  const write = { url: `/leagues/${league.id}/free-agents/me`, record, label };
  const deleteListing = () => send({ ...write, method: 'DELETE' }, { done: t('recruiting.listing.removed') });
  async function saveListing(data) {
    // The form unmounts once the write is queued, so the outbox has to report a refusal.
    await send({ ...write, method: 'PUT', data, keepIfRefused: true });
    setEditing(false);
  }

  if (!listing || isEditing) return <ListingForm listing={listing} onSubmit={saveListing} />;
  return (
    <Card highlight>
      <Row gap="md">
        <IconDisc icon="check" size={44} />
        <Stack gap="none" grow>
          <Text variant="lead">{t('recruiting.listing.listed')}</Text>
          <Text tone="muted">{getAvailabilityLabel(listing)}</Text>
        </Stack>
        <WaitingBadge record={record} />
      </Row>
      <Row>
        <Button grow kind="secondary" label={t('common.edit')} onPress={() => setEditing(true)} />
        <Button grow kind="secondary" label={t('recruiting.listing.remove')} onPress={deleteListing} />
      </Row>
    </Card>
  );
};

export default ListingCard;

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useRuntime } from '../../../api';
import { Banner, Button, Icon, Row, Sheet, Text, Toggle, toast } from '../../../components';

const CONSEQUENCE_ICONS = { profile: 'card-account-details-star', memberships: 'account-group', games: 'scoreboard' };

const DeleteAccountSheet = ({ onClose }) => {
  const { t } = useTranslation();
  const { request, session, outbox } = useRuntime();
  const unsentWrites = useSelector(state => state.outbox.entries);
  const [isConfirmed, setConfirmed] = useState(false);
  const [errorMessage, setErrorMessage] = useState(null);

  async function deleteAccount() {
    try {
      await request({ method: 'DELETE', url: '/me' });
    } catch (error) {
      setErrorMessage(error.message);
      return;
    }
    await session.leave();
    await Promise.all(unsentWrites.map(({ key }) => outbox.discard(key)));
    toast(t('settings.deletion.done'));
  }

  const footer = (
    <>
      <Button kind="secondary" label={t('common.cancel')} onPress={onClose} />
      <Button kind="danger" label={t('settings.deletion.action')} disabled={!isConfirmed} onPress={deleteAccount} />
    </>
  );

  return (
    <Sheet title={t('settings.deletion.title')} footer={footer} onClose={onClose}>
      {Object.entries(CONSEQUENCE_ICONS).map(([key, icon]) => (
        <Row key={key} gap="md" align="flex-start">
          <Icon name={icon} tone="muted" />
          <Text grow>{t(`settings.deletion.${key}`)}</Text>
        </Row>
      ))}
      <Toggle label={t('settings.deletion.confirm')} value={isConfirmed} onChange={setConfirmed} />
      {errorMessage !== null && <Banner role="alert" tone="loss" title={errorMessage} />}
    </Sheet>
  );
};

export default DeleteAccountSheet;

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSend } from '../../../api';
import { Button, Row, Screen, Stack, WaitingBadge } from '../../../components';
import { useLayout } from '../../../theme/useLayout';
import { updateProfile, useProfile, useSignOut } from '../../accounts/accountsApi';
import CalendarFeedCard from '../../calendar/components/CalendarFeedCard';
import AccountSection from '../components/AccountSection';
import AlertsSection from '../components/AlertsSection';
import DeleteAccountSheet from '../components/DeleteAccountSheet';
import PreferencesSection from '../components/PreferencesSection';
import PushPrompt from '../components/PushPrompt';

const SettingsScreen = () => {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const profile = useProfile();
  const send = useSend();
  const signOut = useSignOut();
  const [isDeleting, setDeleting] = useState(false);
  const saveProfile = fields => send(updateProfile(fields));
  const Container = isWide ? Row : Stack;
  const sessionButtons = (
    <Row wrap spread>
      <Button kind="secondary" icon="logout" label={t('accounts.signOut')} onPress={signOut} />
      <Button kind="danger" label={t('settings.deleteAccount')} onPress={() => setDeleting(true)} />
    </Row>
  );

  return (
    <Screen title={t('common.menu.settings')} badge={<WaitingBadge record="me" />}>
      <PushPrompt />
      <Container gap="xl" align="stretch">
        <Stack gap="xl" grow={isWide}>
          <AccountSection profile={profile} />
          <PreferencesSection profile={profile} onChange={saveProfile} />
          <Stack>
            <CalendarFeedCard />
          </Stack>
          {isWide && sessionButtons}
        </Stack>
        <Stack gap="xl" grow={isWide}>
          <AlertsSection profile={profile} onChange={saveProfile} />
          {!isWide && sessionButtons}
        </Stack>
      </Container>
      {isDeleting && <DeleteAccountSheet onClose={() => setDeleting(false)} />}
    </Screen>
  );
};

export default SettingsScreen;

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRequest } from '../../../api';
import { Badge, Button, Icon, IconDisc, List, ListRow, Section, toast } from '../../../components';
import ProveAddressSheet, { proofCodeRequest } from '../../accounts/components/ProveAddressSheet';
import NameSheet from './NameSheet';
import PasswordSheet from './PasswordSheet';

const AccountRow = ({ icon, ...props }) => (
  <ListRow start={<IconDisc icon={icon} tone="muted" />} end={<Icon name="chevron-right" tone="muted" />} {...props} />
);

const AccountSection = ({ profile }) => {
  const { t } = useTranslation();
  const request = useRequest();
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);

  async function startVerification() {
    await request(proofCodeRequest);
    setOpenSheet('email');
  }

  function finishVerification() {
    closeSheet();
    toast(t('settings.emailConfirmed'));
  }

  return (
    <Section title={t('settings.account')}>
      <List>
        <AccountRow
          icon="account-outline"
          title={t('settings.name')}
          subtitle={profile.displayName}
          onPress={() => setOpenSheet('name')}
        />
        <AccountRow
          icon="email-outline"
          title={t('accounts.email')}
          subtitle={profile.email}
          end={profile.emailProved && <Badge tone="win" label={t('settings.confirmed')} />}
          action={
            !profile.emailProved && <Button kind="quiet" label={t('accounts.confirm')} onPress={startVerification} />
          }
        />
        <AccountRow
          icon="lock-outline"
          title={t(profile.hasPassword ? 'settings.changePassword' : 'settings.setPassword')}
          onPress={() => setOpenSheet('password')}
        />
        <AccountRow icon="school-outline" title={t('settings.school')} subtitle={profile.school.name} to="/school" />
      </List>
      {openSheet === 'name' && <NameSheet displayName={profile.displayName} onClose={closeSheet} />}
      {openSheet === 'email' && <ProveAddressSheet onProved={finishVerification} onClose={closeSheet} />}
      {openSheet === 'password' && <PasswordSheet hasPassword={profile.hasPassword} onClose={closeSheet} />}
    </Section>
  );
};

export default AccountSection;

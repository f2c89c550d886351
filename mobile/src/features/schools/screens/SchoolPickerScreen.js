import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe, useRequest } from '../../../api';
import { Button, EmptyState, List, PagedList, Screen, SearchField, confirm, toast } from '../../../components';
import { useSignOut, useUserRequest } from '../../accounts/accountsApi';
import ProveAddressSheet, { proofCodeRequest } from '../../accounts/components/ProveAddressSheet';
import PendingInviteBanner from '../../teams/components/PendingInviteBanner';
import SchoolRow from '../components/SchoolRow';
import { useSchools } from '../schoolsApi';

const SchoolPickerScreen = () => {
  const { t } = useTranslation();
  const [me, request, userRequest, signOut] = [useMe(), useRequest(), useUserRequest(), useSignOut()];
  const [search, setSearch] = useState('');
  const [proving, setProving] = useState(null);
  const schools = useSchools(search);

  async function joinSchool(school) {
    await userRequest({ method: 'PATCH', url: '/me', data: { schoolId: school.id } });
    if (me.school) toast(t('schools.moved', { school: school.name }));
  }

  async function chooseSchool(school) {
    const question = me.school && {
      title: t('schools.moveTitle', { school: school.name }),
      body: t('schools.moveBody', { school: me.school.name }),
      action: t('schools.move'),
      isDestructive: true,
    };
    if (question && !(await confirm(question))) return;
    try {
      await joinSchool(school);
    } catch (error) {
      if (error.code !== 'schools.proveAddress') throw error;
      await request(proofCodeRequest);
      setProving(school);
    }
  }

  return (
    <Screen narrow large={!me.school} title={t('schools.title')} subtitle={t('schools.subtitle')}>
      <PendingInviteBanner />
      <SearchField label={t('schools.search')} onSearch={setSearch} />
      <PagedList
        list={schools}
        empty={<EmptyState icon="school-outline" title={t('schools.none')} body={t('schools.noneBody')} />}
      >
        {items => (
          <List>
            {items.map(school => (
              <SchoolRow
                key={school.id}
                school={school}
                isCurrent={school.id === me.schoolId}
                onPress={() => chooseSchool(school)}
              />
            ))}
          </List>
        )}
      </PagedList>
      {!me.school && <Button kind="quiet" label={t('accounts.signOut')} onPress={signOut} />}
      {proving && <ProveAddressSheet onProved={() => joinSchool(proving)} onClose={() => setProving(null)} />}
    </Screen>
  );
};

export default SchoolPickerScreen;

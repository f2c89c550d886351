import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe, useRequest } from '../../../api';
import { Button, EmptyState, List, PagedList, Screen, SearchField, confirm } from '../../../components';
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
  const join = school => userRequest({ method: 'PATCH', url: '/me', data: { schoolId: school.id } });

  async function choose(school) {
    const question = me.school && {
      title: t('schools.moveTitle', { school: school.name }),
      body: t('schools.moveBody', { school: me.school.name }),
      action: t('schools.move'),
      isDestructive: true,
    };
    if (question && !(await confirm(question))) return;
    try {
      await join(school);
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
                onPress={() => choose(school)}
              />
            ))}
          </List>
        )}
      </PagedList>
      {!me.school && <Button kind="quiet" label={t('accounts.signOut')} onPress={signOut} />}
      {proving && <ProveAddressSheet onProved={() => join(proving)} onClose={() => setProving(null)} />}
    </Screen>
  );
};

export default SchoolPickerScreen;

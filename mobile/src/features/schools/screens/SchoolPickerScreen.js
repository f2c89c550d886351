import { PINNIE_COLORS } from '@pinnie/rules/teams';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe, useRequest } from '../../../api';
import {
  Badge,
  Button,
  EmptyState,
  Icon,
  List,
  ListRow,
  PagedList,
  Pinnie,
  Screen,
  SearchField,
  confirm,
} from '../../../components';
import { useSignOut, useUserRequest } from '../../accounts/accountsApi';
import ProveAddressSheet, { proofCodeRequest } from '../../accounts/components/ProveAddressSheet';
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
      <SearchField label={t('schools.search')} onSearch={setSearch} />
      <PagedList
        list={schools}
        empty={<EmptyState icon="school-outline" title={t('schools.none')} body={t('schools.noneBody')} />}
      >
        {items => (
          <List>
            {items.map(school => (
              <ListRow
                key={school.id}
                start={
                  <Pinnie
                    name={school.name}
                    color={PINNIE_COLORS[school.name.length % PINNIE_COLORS.length]}
                    size={34}
                  />
                }
                title={school.name}
                subtitle={school.isOpen ? t('schools.open') : school.domains.map(domain => `@${domain}`).join(', ')}
                end={
                  school.id === me.schoolId ? (
                    <Badge label={t('schools.current')} />
                  ) : (
                    <Icon name="chevron-right" tone="muted" />
                  )
                }
                onPress={school.id === me.schoolId ? undefined : () => choose(school)}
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

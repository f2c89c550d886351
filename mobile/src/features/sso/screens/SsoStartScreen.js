import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../../api';
import { Button, List, PagedList, SearchField, Skeleton, Text } from '../../../components';
import { goBack } from '../../../navigation';
import Entrance from '../../accounts/components/Entrance';
import SchoolRow from '../../schools/components/SchoolRow';
import { useSchools } from '../../schools/schoolsApi';
import { startSso } from '../ssoApi';

const SsoStartScreen = () => {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const [search, setSearch] = useState('');
  const schools = useSchools(search, { sso: true });
  const emailButton = <Button kind="quiet" label={t('sso.useEmail')} onPress={goBack} />;

  return (
    <Entrance title={t('accounts.withSchool')} note={t('sso.note')} below={emailButton}>
      <SearchField label={t('schools.search')} onSearch={setSearch} />
      <PagedList
        list={schools}
        skeleton={<Skeleton count={1} height={56} />}
        empty={<Text tone="muted">{t('sso.noSchools')}</Text>}
      >
        {items => (
          <List>
            {items.map(school => (
              <SchoolRow key={school.id} school={school} onPress={() => startSso(runtime, school.id)} />
            ))}
          </List>
        )}
      </PagedList>
    </Entrance>
  );
};

export default SsoStartScreen;

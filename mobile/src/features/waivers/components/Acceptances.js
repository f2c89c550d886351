import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDownload } from '../../../api';
import { EmptyState, PagedList, Pinnie, SearchField, Section, Table, Text } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import ExportButton from '../../console/components/ExportButton';
import { useAcceptances } from '../waiversApi';

const renderPlayer = player => (
  <>
    <Pinnie number={player.jerseyNumber} color={player.jerseyColor} />
    <Text variant="strong" lines={2}>
      {player.displayName}
    </Text>
  </>
);

const Acceptances = ({ waiver }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const download = useDownload();
  const [searchText, setSearchText] = useState('');
  const acceptances = useAcceptances(waiver.id, searchText);
  const title = t('waivers.acceptedVersion', { version: waiver.version });
  const exportCsv = () => download(`waiver-version-${waiver.version}.csv`, `/waivers/${waiver.id}/export`);
  const columns = [
    { key: 'displayName', title: t('waivers.columns.name'), render: renderPlayer },
    { key: 'email', title: t('waivers.columns.email'), flex: 1.3, wideOnly: true },
    {
      key: 'acceptedAt',
      title: t('waivers.columns.acceptedAt'),
      width: 156,
      render: row => format.when(row.acceptedAt),
    },
  ];

  return (
    <Section title={title} aside={<ExportButton onPress={exportCsv} />}>
      <SearchField label={t('waivers.search')} onSearch={setSearchText} />
      <PagedList
        list={acceptances}
        empty={
          <EmptyState
            icon="file-sign"
            title={t(searchText ? 'waivers.noMatches' : 'waivers.noAcceptances')}
            body={t('waivers.noAcceptancesBody')}
          />
        }
      >
        {rows => (
          <Table
            label={title}
            columns={columns}
            rows={rows}
            keyOf={row => row.userId}
            linkOf={row => `/admin/players/${row.userId}`}
          />
        )}
      </PagedList>
    </Section>
  );
};

export default Acceptances;

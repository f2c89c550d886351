import countBy from 'lodash/countBy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRequest } from '../../../api';
import { Badge, Banner, Button, List, ListRow, Pinnie, Sheet, Table, Text, toast } from '../../../components';
import { pickFile } from '../../../services/files';

const ACTION_TONES = { create: 'win', update: 'info', unchanged: 'muted' };

const EXAMPLE_ROWS = [
  { name: 'Alpha Beta Gamma', kind: 'greek', color: 'purple' },
  { name: 'North Hall', kind: 'residence', color: 'green' },
];

const FileFormatHelp = () => {
  const { t } = useTranslation();
  const columns = [
    { key: 'name', title: t('groups.name'), flex: 3 },
    { key: 'kind', title: t('groups.kind'), flex: 3, render: row => t(`groups.kinds.${row.kind}`) },
    { key: 'color', title: t('groups.color'), flex: 2, render: row => t(`common.colors.${row.color}`) },
  ];
  return (
    <>
      <Text tone="muted">{t('groups.import.help')}</Text>
      <Table label={t('groups.import.example')} columns={columns} rows={EXAMPLE_ROWS} keyOf={row => row.name} />
    </>
  );
};

const InvalidRows = ({ rows }) => {
  const { t } = useTranslation();
  return (
    <>
      <Banner tone="loss" title={t('groups.import.invalid', { count: rows.length })} body={t('groups.import.fix')} />
      <List>
        {rows.map(({ line, name, problem }) => (
          <ListRow
            key={line}
            title={[t('groups.import.line', { line }), name].filter(Boolean).join(' · ')}
            subtitle={problem}
          />
        ))}
      </List>
    </>
  );
};

const PlannedRows = ({ fileName, rows }) => {
  const { t } = useTranslation();
  const counts = { create: 0, update: 0, unchanged: 0, ...countBy(rows, 'action') };
  return (
    <>
      <Banner tone="win" icon="file-check-outline" title={fileName} body={t('groups.import.summary', counts)} />
      <List>
        {rows.map(({ line, name, kind, color, action }) => (
          <ListRow
            key={line}
            start={<Pinnie name={name} color={color} />}
            title={name}
            subtitle={t(`groups.kinds.${kind}`)}
            end={<Badge tone={ACTION_TONES[action]} label={t(`groups.import.actions.${action}`)} />}
          />
        ))}
      </List>
    </>
  );
};

const ImportGroupsSheet = ({ onClose }) => {
  const { t } = useTranslation();
  const request = useRequest();
  const [{ file, rows = [], error }, setUpload] = useState({});
  const invalidRows = rows.filter(({ action }) => action === 'invalid');
  const isValid = rows.length > 0 && invalidRows.length === 0;

  async function previewFile() {
    const pickedFile = await pickFile();
    if (!pickedFile) return;
    try {
      const { items } = await request({ method: 'POST', url: '/groups/import/preview', data: { file: pickedFile } });
      setUpload({ file: pickedFile, rows: items });
    } catch (previewError) {
      setUpload({ error: previewError });
    }
  }

  async function importFile() {
    try {
      toast(t('groups.import.done', await request({ method: 'POST', url: '/groups/import', data: { file } })));
      onClose();
    } catch (importError) {
      setUpload({ file, rows, error: importError });
    }
  }

  const footer = (
    <>
      <Button
        kind={isValid ? 'secondary' : 'primary'}
        label={t(file ? 'groups.import.chooseAnother' : 'groups.import.choose')}
        onPress={previewFile}
      />
      {isValid && <Button label={t('groups.import.confirm')} onPress={importFile} />}
    </>
  );

  return (
    <Sheet title={t('groups.import.title')} footer={footer} onClose={onClose}>
      {error && <Banner role="alert" tone="loss" title={error.message} />}
      {!file && <FileFormatHelp />}
      {invalidRows.length > 0 && <InvalidRows rows={invalidRows} />}
      {isValid && <PlannedRows fileName={file.name} rows={rows} />}
    </Sheet>
  );
};

export default ImportGroupsSheet;

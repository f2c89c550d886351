import groupBy from 'lodash/groupBy';
import { useTranslation } from 'react-i18next';
import { Button, Row, Stack, Text } from '../../../components';
import { useLayout } from '../../../theme/useLayout';

const ImportFooter = ({ importer: { preview, toggleExcluded }, onImport }) => {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const {
    problem: problemLines = [],
    new: newLines = [],
    result: resultLines = [],
  } = groupBy(preview.data.lines, 'outcome');
  const importCount = newLines.length + resultLines.length;
  const Layout = isWide ? Row : Stack;
  const readyText = t(importCount ? 'imports.ready' : 'imports.nothingNew');

  return (
    <Layout gap="sm">
      <Text role="status" tone={problemLines.length ? 'attention' : 'muted'} grow={isWide}>
        {problemLines.length ? t('imports.problemCount', { count: problemLines.length }) : readyText}
      </Text>
      <Row>
        {problemLines.length > 1 && (
          <Button
            kind="secondary"
            grow={!isWide}
            label={t('imports.leaveOutAll')}
            disabled={preview.isFetching}
            onPress={() => toggleExcluded(problemLines.map(({ line }) => line))}
          />
        )}
        <Button
          grow={!isWide}
          label={t('imports.submit', { count: importCount })}
          disabled={preview.isFetching || problemLines.length > 0 || importCount === 0}
          onPress={onImport}
        />
      </Row>
    </Layout>
  );
};

export default ImportFooter;

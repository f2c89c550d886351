import { FILE_LIMITS, MAX_IMPORTED_GAMES } from '@pinnie/rules/imports';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  Columns,
  EmptyState,
  IconDisc,
  Labeled,
  Loaded,
  Row,
  Screen,
  Select,
  Text,
  toast,
} from '../../../components';
import { go, useParam } from '../../../navigation';
import { useLeagues } from '../../leagues/leaguesApi';
import ColumnsCard from '../components/ColumnsCard';
import ImportFooter from '../components/ImportFooter';
import ImportPreview from '../components/ImportPreview';
import { useScheduleImport } from '../useScheduleImport';

const ScheduleImportScreen = () => {
  const { t } = useTranslation();
  const leagues = useLeagues({ limit: 200 }).items;
  const [leagueId, setLeagueId] = useParam('leagueId', leagues.length === 1 ? leagues[0].id : undefined);
  const importer = useScheduleImport(leagueId);
  const { file, preview, chooseFile } = importer;

  async function importFile() {
    const { gameCount, resultCount } = await importer.submitImport();
    toast(
      gameCount
        ? t('imports.importedGames', { count: gameCount })
        : t('imports.importedResults', { count: resultCount }),
    );
    go(`/leagues/${leagueId}?tab=schedule`, { replace: true });
  }

  const side = (
    <>
      <Card>
        <Labeled label={t('schedule.league')}>
          <Select
            label={t('schedule.league')}
            options={leagues.map(league => ({ value: league.id, label: `${league.name}, ${league.season}` }))}
            value={leagueId}
            onChange={setLeagueId}
          />
        </Labeled>
        {file && (
          <Row>
            <IconDisc icon="file-table-outline" />
            <Text variant="strong" lines={2} grow>
              {file.name}
            </Text>
            <Button kind="quiet" label={t('imports.changeFile')} onPress={chooseFile} />
          </Row>
        )}
      </Card>
      {preview.data && <ColumnsCard importer={importer} />}
    </>
  );

  return (
    <Screen
      narrow={!file}
      title={t('imports.title')}
      subtitle={t('imports.subtitle')}
      footer={preview.data?.lines.length > 0 && <ImportFooter importer={importer} onImport={importFile} />}
    >
      {file ? (
        <Columns sideFirst side={side}>
          {!leagueId && (
            <EmptyState icon="trophy-outline" title={t('imports.chooseLeague')} body={t('imports.chooseLeagueBody')} />
          )}
          {Boolean(leagueId) && <Loaded read={preview}>{() => <ImportPreview importer={importer} />}</Loaded>}
        </Columns>
      ) : (
        <>
          {side}
          <EmptyState
            icon="file-upload-outline"
            title={t('imports.chooseTitle')}
            body={t('imports.chooseBody', { ...FILE_LIMITS, games: MAX_IMPORTED_GAMES })}
            action={{ label: t('imports.chooseFile'), onPress: chooseFile }}
          />
        </>
      )}
    </Screen>
  );
};

export default ScheduleImportScreen;

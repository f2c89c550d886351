import { useTranslation } from 'react-i18next';
import { useDownload, useRequest } from '../../../api';
import { Button, Row } from '../../../components';
import { usePrintSchedule } from '../usePrintSchedule';

const ScheduleExport = ({ leagueId, divisionId }) => {
  const { t } = useTranslation();
  const [download, request, printSchedule] = [useDownload(), useRequest(), usePrintSchedule()];
  const url = `/leagues/${leagueId}/schedule`;

  async function printGames() {
    const { league, games } = await request({ url, params: { divisionId } });
    await printSchedule(`${league.name}, ${league.season}`, games);
  }

  return (
    <Row wrap>
      <Button
        kind="secondary"
        icon="download"
        label={t('common.exportCsv')}
        onPress={() => download(t('imports.fileName'), `${url}.csv`, { divisionId })}
      />
      <Button kind="secondary" icon="printer-outline" label={t('common.print')} onPress={printGames} />
    </Row>
  );
};

export default ScheduleExport;

import { listLeftOutTeams } from '@pinnie/rules/schedule';
import { useTranslation } from 'react-i18next';
import Panel, { PanelRows } from './Panel';

const LeftOutPanel = ({ board }) => {
  const { t } = useTranslation();
  const rows = listLeftOutTeams(board).map(({ id, name, reason, memberCount, minRoster }) => ({
    key: id,
    title: name,
    subtitle: t(`schedule.exclusions.${reason}`, { memberCount, minRoster }),
    to: `/teams/${id}`,
  }));
  return (
    rows.length > 0 && (
      <Panel title={t('schedule.leftOutCount', { count: rows.length })}>
        <PanelRows rows={rows} />
      </Panel>
    )
  );
};

export default LeftOutPanel;

import { useTranslation } from 'react-i18next';
import { Section, Table } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';

const SeasonTable = ({ seasons, selectedSeason }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const columns = [
    { key: 'season', title: t('cards.season'), flex: 1.8 },
    { key: 'record', title: t('cards.columns.record'), align: 'right', render: format.record },
    { key: 'points', title: t('cards.figures.points'), align: 'right' },
    {
      key: 'average',
      title: t('cards.columns.average'),
      align: 'right',
      render: row => format.number(row.points / row.games, 1),
    },
  ];
  return (
    <Section title={t('cards.bySeason')}>
      <Table
        label={t('cards.bySeason')}
        columns={columns}
        rows={seasons}
        keyOf={row => row.season}
        isMine={row => row.season === selectedSeason}
      />
    </Section>
  );
};

export default SeasonTable;

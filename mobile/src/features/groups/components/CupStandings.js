import { useTranslation } from 'react-i18next';
import { Table, Text } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import TeamLabel from '../../standings/components/TeamLabel';

export const getGroupPath = (groupId, { year, currentYear }) =>
  year === currentYear ? `/groups/${groupId}` : `/groups/${groupId}?year=${year}`;

const renderRank = group => <Text tone="muted">{group.rank ?? '–'}</Text>;

const renderPoints = group => (
  <Text variant="lead" tone={group.rank ? 'accent' : 'muted'}>
    {group.points}
  </Text>
);

/** Renders `groups`, by default all of `cup.items`, as a table whose rows open the group pages for `cup.year`. */
const CupStandings = ({ cup, groups = cup.items }) => {
  const { t } = useTranslation();
  const format = useFormat();

  const renderName = group => <TeamLabel team={group} note={t(`groups.kinds.${group.kind}`)} />;
  const formatAdjustment = ({ adjustmentPoints }) => (adjustmentPoints ? format.signed(adjustmentPoints) : '–');
  const createColumn = (key, width, options) => ({
    key,
    width,
    title: t(`groups.columns.${key}`),
    align: 'center',
    ...options,
  });

  const columns = [
    { key: 'rank', title: '#', width: 24, render: renderRank },
    { key: 'name', title: t('groups.group'), render: renderName },
    createColumn('leagueCount', 72, { wideOnly: true }),
    createColumn('record', 64, { render: format.record }),
    createColumn('titleCount', 64, { wideOnly: true, render: group => group.titleCount || '–' }),
    createColumn('adjustmentPoints', 88, { wideOnly: true, render: formatAdjustment }),
    createColumn('points', 48, { align: 'right', render: renderPoints }),
  ];

  return (
    <Table
      accent
      label={t('groups.standings')}
      columns={columns}
      rows={groups}
      isMine={group => group.isMine}
      linkOf={group => getGroupPath(group.id, cup)}
    />
  );
};

export default CupStandings;

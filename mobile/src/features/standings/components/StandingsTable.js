import { findExclusion } from '@pinnie/rules/playoffs';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FormDiscs, Table, Text } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { colors, fonts, tint } from '../../../theme/theme';
import { useLayout } from '../../../theme/useLayout';
import TeamLabel from './TeamLabel';

// Below this window width the rail and the side column leave no room for the scoring columns.
const ALL_COLUMNS_MIN_WIDTH = 1360;
const RECORD_CHARACTER_WIDTH = 8.5;

function describeRow(row, rows, t) {
  if (row.isWithdrawn) return t('registration.states.withdrawn');
  if (!row.tiebreak || row.wins + row.losses + row.ties === 0) return null;
  const isAhead = rows.some(other => other.points === row.points && other.rank > row.rank);
  return isAhead ? t(`leagues.tiebreaks.${row.tiebreak}`) : null;
}

const StandingsTable = ({ league, division, rows }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const hasAllColumns = useLayout().width >= ALL_COLUMNS_MIN_WIDTH;
  const lastQualifier = league.playoffTeams && rows.filter(row => !findExclusion(row, league))[league.playoffTeams - 1];
  const hasRatings = rows.some(row => row.sportsmanshipAvg !== null);
  const recordWidth = Math.max(...rows.map(row => format.record(row).length)) * RECORD_CHARACTER_WIDTH;
  const createColumn = (key, width, getText, textProps) => ({
    key,
    width,
    title: t(`leagues.table.${key}`),
    align: 'center',
    render: row => <Text {...textProps}>{getText(row)}</Text>,
  });

  const columns = [
    createColumn('rank', rows.length < 100 ? 16 : 22, row => row.rank, { tone: 'muted', variant: 'label' }),
    {
      key: 'team',
      title: t('leagues.table.team'),
      render: row => <TeamLabel team={row} note={describeRow(row, rows, t)} />,
    },
    createColumn('record', recordWidth, format.record),
    hasAllColumns && createColumn('pointsFor', 48, row => row.pointsFor, { tone: 'muted' }),
    hasAllColumns && createColumn('pointsAgainst', 56, row => row.pointsAgainst, { tone: 'muted' }),
    createColumn('differential', 34, row => format.signed(row.pointsFor - row.pointsAgainst), { tone: 'muted' }),
    hasAllColumns &&
      hasRatings &&
      createColumn('sportsmanship', 104, row => format.number(row.sportsmanshipAvg, 2), { tone: 'muted' }),
    hasAllColumns && {
      key: 'form',
      title: t('leagues.table.form'),
      width: 126,
      render: row => <FormDiscs results={row.form} />,
    },
    createColumn('points', 28, row => row.points, { tone: 'accent', variant: 'lead', style: styles.points }),
  ];

  return (
    <Table
      accent
      label={t('leagues.table.label', { division: division.name })}
      columns={columns}
      rows={rows}
      keyOf={row => row.teamId}
      linkOf={row => `/teams/${row.teamId}`}
      isMine={row => row.teamId === league.myTeamId}
      rowStyle={row => row === lastQualifier && row !== rows.at(-1) && styles.playoffCut}
    />
  );
};

const styles = StyleSheet.create({
  points: { fontFamily: fonts.extraBold },
  playoffCut: { borderBottomWidth: 1, borderBottomColor: tint(colors.accent, 0.5) },
});

export default StandingsTable;

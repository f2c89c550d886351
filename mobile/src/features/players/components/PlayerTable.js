import { useTranslation } from 'react-i18next';
import { Pinnie, Stack, Table, Text } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { useLayout } from '../../../theme/useLayout';
import PlayerStatusBadges from './PlayerStatusBadges';

export const STAT_DIGITS = { games: 0, wins: 0, points: 0, sportsmanship: 2 };

/** A phone has room for one stat, so it shows the sorted one, or games when sorted by name. */
const PlayerTable = ({ players, sort, onSort }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { isWide } = useLayout();
  const phoneStat = sort.key === 'name' ? 'games' : sort.key;

  const renderName = player => (
    <>
      <Pinnie number={player.jerseyNumber} color={player.jerseyColor} />
      <Stack gap="xs" grow>
        <Stack gap="none">
          <Text variant="strong" lines={1}>
            {player.displayName}
          </Text>
          <Text variant="caption" tone="muted" lines={1}>
            {player.email}
          </Text>
        </Stack>
        {!isWide && <PlayerStatusBadges player={player} />}
      </Stack>
    </>
  );
  const statColumns = Object.entries(STAT_DIGITS).map(([key, digits]) => ({
    key,
    title: t(`players.sorts.${key}`),
    width: key === 'sportsmanship' ? 112 : 76,
    align: 'right',
    sortBy: true,
    wideOnly: key !== phoneStat,
    render: player => (
      <Text variant={key === sort.key ? 'strong' : 'body'} tone={key === sort.key ? 'accent' : 'text'}>
        {format.number(player[key], digits)}
      </Text>
    ),
  }));
  const renderStatus = player => <PlayerStatusBadges player={player} />;
  const columns = [
    { key: 'name', title: t('players.sorts.name'), flex: 3, sortBy: true, render: renderName },
    { key: 'status', title: t('players.status'), flex: 2, wideOnly: true, render: renderStatus },
    ...statColumns,
  ];

  return (
    <Table
      label={t('common.menu.players')}
      columns={columns}
      rows={players}
      keyOf={player => player.userId}
      linkOf={player => `/admin/players/${player.userId}`}
      sort={sort}
      onSort={onSort}
    />
  );
};

export default PlayerTable;

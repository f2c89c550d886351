import { SIDES } from '@pinnie/rules/games';
import { pointsOf } from '@pinnie/rules/sports';
import orderBy from 'lodash/orderBy';
import sumBy from 'lodash/sumBy';
import { useTranslation } from 'react-i18next';
import { useMe } from '../../../api';
import { Card, Pinnie, Section, Stack, Table, Text, cardPath } from '../../../components';
import { useLayout } from '../../../theme/useLayout';
import { useSports } from '../../sports/sportsApi';
import { formatStatLine } from '../gameText';

const MAX_STAT_COLUMNS = 5;

const TeamBoxScore = ({ team, sport, lines }) => {
  const { t } = useTranslation();
  const me = useMe();
  const { isWide } = useLayout();
  const recordedStats = sport.stats.filter(stat => lines.some(line => line.values?.[stat.key] != null));
  const columnStats = recordedStats.slice(0, MAX_STAT_COLUMNS);
  const overflowStats = recordedStats.slice(MAX_STAT_COLUMNS);
  const totalRow = {
    id: 'total',
    displayName: t('games.total'),
    values: Object.fromEntries(recordedStats.map(({ key }) => [key, sumBy(lines, line => line.values?.[key] ?? 0)])),
  };
  const playerRows = orderBy(lines, line => pointsOf(sport, line.values), 'desc');

  const renderPlayer = row => (
    <>
      {row !== totalRow && <Pinnie number={row.jerseyNumber} color={team.color} size={24} />}
      <Stack gap="none" grow>
        <Text variant="strong" tone={row.userId ? 'text' : 'muted'} lines={2}>
          {row.displayName}
        </Text>
        {overflowStats.length > 0 && (
          <Text variant="caption" tone="muted">
            {formatStatLine({ stats: overflowStats }, row.values)}
          </Text>
        )}
      </Stack>
    </>
  );
  const statColumns = columnStats.map((stat, index) => ({
    key: stat.key,
    title: stat.short,
    width: isWide ? 44 : 28,
    align: 'center',
    render: row => (
      <Text variant={index === 0 || row === totalRow ? 'strong' : 'body'} tone={index === 0 ? 'accent' : 'text'}>
        {row.values?.[stat.key] ?? 0}
      </Text>
    ),
  }));

  return (
    <Table
      label={t('games.teamBoxScore', { team: team.name })}
      columns={[{ key: 'displayName', title: team.name, render: renderPlayer }, ...statColumns]}
      rows={recordedStats.length ? [...playerRows, totalRow] : playerRows}
      linkOf={row => cardPath(row, me)}
      isMine={row => row.userId === me.id}
    />
  );
};

const BoxScore = ({ game }) => {
  const { t } = useTranslation();
  const sport = useSports().get(game.sport);
  const teams = SIDES.map(side => ({
    team: game[side],
    lines: game.boxScore.filter(line => line.teamId === game[side]?.id),
  })).filter(({ lines }) => lines.length > 0);
  const expectsStats = game.status === 'in_progress' || game.status === 'postponed';

  return (
    <Section title={t('games.boxScore')}>
      {teams.map(({ team, lines }) => (
        <TeamBoxScore key={team.id} team={team} sport={sport} lines={lines} />
      ))}
      {teams.length === 0 && (
        <Card>
          <Text tone="muted">{t(expectsStats ? 'games.boxScorePending' : 'games.noBoxScore')}</Text>
        </Card>
      )}
    </Section>
  );
};

export default BoxScore;

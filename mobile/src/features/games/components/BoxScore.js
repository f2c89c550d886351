import { SIDES } from '@pinnie/rules/games';
import { pointsOf } from '@pinnie/rules/sports';
import orderBy from 'lodash/orderBy';
import sumBy from 'lodash/sumBy';
import { useTranslation } from 'react-i18next';
import { useMe } from '../../../api';
import { Card, Grid, Pinnie, Section, Stack, Table, Text, cardPath } from '../../../components';
import { useSports } from '../../sports/sportsApi';
import { formatStatLine } from '../gameText';

const MAX_STAT_COLUMNS = 5;
const STAT_COLUMN_WIDTH = 28;
const MIN_TABLE_WIDTH = 350;

const TeamBoxScore = ({ team, sport, lines }) => {
  const { t } = useTranslation();
  const me = useMe();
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
    width: STAT_COLUMN_WIDTH,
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
  const isLive = game.status === 'in_progress';
  if (!teams.length && !isLive && game.status !== 'final') return null;

  return (
    <Section title={t('games.boxScore')}>
      {teams.length ? (
        <Grid min={MIN_TABLE_WIDTH}>
          {teams.map(({ team, lines }) => (
            <Stack key={team.id}>
              <TeamBoxScore team={team} sport={sport} lines={lines} />
            </Stack>
          ))}
        </Grid>
      ) : (
        <Card>
          <Text tone="muted">{t(isLive ? 'games.boxScorePending' : 'games.noBoxScore')}</Text>
        </Card>
      )}
    </Section>
  );
};

export default BoxScore;

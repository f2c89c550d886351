import uniqBy from 'lodash/uniqBy';
import { useTranslation } from 'react-i18next';
import { useMe } from '../../../api';
import { Card, Columns, List, PagedList, Pinnie, PlayerRow, Table, Text, cardPath } from '../../../components';
import { useLayout } from '../../../theme/useLayout';
import Podium, { PodiumSkeleton } from './Podium';
import RankDisc from './RankDisc';

export const PODIUM_SIZE = 3;
const PODIUM_WIDTH = 380;
const SIDE_BY_SIDE_MIN_WIDTH = 1240;

export const PlayerPodium = ({ entries, metric }) => {
  const me = useMe();
  const podiumEntries = entries.slice(0, PODIUM_SIZE).map(entry => ({
    key: entry.userId,
    name: entry.displayName,
    number: entry.jerseyNumber,
    color: entry.jerseyColor,
    rank: entry.rank,
    value: metric.formatValue(entry),
    to: cardPath(entry, me),
  }));
  return <Podium entries={podiumEntries} />;
};

export const RankingRows = ({ entries, metric }) =>
  entries.length > 0 && (
    <List>
      {entries.map(entry => (
        <PlayerRow
          key={entry.userId}
          player={entry}
          start={
            <>
              <RankDisc rank={entry.rank} />
              <Pinnie number={entry.jerseyNumber} color={entry.jerseyColor} />
            </>
          }
          subtitle={metric.formatDetail(entry)}
          end={<Text variant="heading">{metric.formatValue(entry)}</Text>}
        />
      ))}
    </List>
  );

const renderRank = entry => <RankDisc rank={entry.rank} />;

const renderPlayer = entry => (
  <>
    <Pinnie number={entry.jerseyNumber} color={entry.jerseyColor} />
    <Text variant="strong" lines={1}>
      {entry.displayName}
    </Text>
  </>
);

const RankingTable = ({ entries, metric }) => {
  const { t } = useTranslation();
  const me = useMe();
  const numeric = { width: 88, align: 'right' };
  const renderValue = entry => (
    <Text variant="lead" tone="accent">
      {metric.formatValue(entry)}
    </Text>
  );
  const columns = [
    { key: 'rank', title: t('leaderboards.rank'), width: 44, render: renderRank },
    { key: 'player', title: t('leaderboards.player'), render: renderPlayer },
    metric.countLabel && { key: 'gameCount', title: metric.countLabel, ...numeric },
    metric.rateLabel && { key: 'rate', title: metric.rateLabel, render: metric.formatRate, ...numeric },
    { key: 'value', title: metric.label, render: renderValue, ...numeric },
  ];
  return (
    <Table
      label={metric.label}
      columns={columns}
      rows={entries}
      keyOf={entry => entry.userId}
      linkOf={entry => cardPath(entry, me)}
      isMine={entry => entry.userId === me.id}
    />
  );
};

/**
 * A paged ranking with its podium. `metric` has the column titles `label`, `countLabel` and `rateLabel`, and the
 * functions of an entry `formatValue`, `formatRate` and `formatDetail`.
 */
const Ranking = ({ list, metric, empty }) => {
  const { isWide, width } = useLayout();
  // A result that arrives between two page requests can move a player onto both pages.
  const entries = uniqBy(list.items, 'userId');
  const podium = <PlayerPodium entries={entries} metric={metric} />;
  const rows = isWide ? (
    <RankingTable entries={entries} metric={metric} />
  ) : (
    <RankingRows entries={entries.slice(PODIUM_SIZE)} metric={metric} />
  );

  return (
    <PagedList list={list} empty={empty} skeleton={<PodiumSkeleton />}>
      {() =>
        width >= SIDE_BY_SIDE_MIN_WIDTH ? (
          <Columns sideFirst sideWidth={PODIUM_WIDTH} side={<Card>{podium}</Card>}>
            {rows}
          </Columns>
        ) : (
          <>
            {podium}
            {rows}
          </>
        )
      }
    </PagedList>
  );
};

export default Ranking;

import { useTranslation } from 'react-i18next';
import { Icon, PagedList, Pinnie, Row, Section, Stack, Table, Text } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { formatStatLine } from '../../games/gameText';
import { useGameLog } from '../cardsApi';
import { formatOpponent } from '../cardText';
import { useHasWideColumn } from '../useHasWideColumn';
import GameResult from './GameResult';

const OpponentCell = ({ game, sport }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const isWide = useHasWideColumn();
  const statLine = !isWide && formatStatLine(sport, game.countedValues);
  return (
    <>
      {isWide && <Pinnie name={game.opponentName} color={game.opponentColor} />}
      <Stack gap="none" grow>
        <Text variant="strong" lines={1}>
          {formatOpponent(game.opponentName)}
        </Text>
        <Text variant="caption" tone="muted">
          {format.fullDate(game.startsAt)}
          {game.isPlayoff && ` · ${t('awards.stages.playoff')}`}
        </Text>
        {Boolean(statLine) && <Text variant="caption">{statLine}</Text>}
        {game.isPlayerOfGame && (
          <Row gap="xs">
            <Icon name="star" size={12} tone="accent" />
            <Text variant="label" tone="accent">
              {t('cards.playerOfGame')}
            </Text>
          </Row>
        )}
      </Stack>
    </>
  );
};

const GameLog = ({ userId, sport, season }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const list = useGameLog(userId, { sport: sport.key, season });
  const weights = sport.stats.map(stat => `${stat.name}\u00a0${format.signed(stat.fantasy)}`).join(' · ');
  const statsWithColumns = useHasWideColumn() ? sport.stats : [];
  const columns = [
    { key: 'opponent', title: t('cards.columns.opponent'), render: game => <OpponentCell game={game} sport={sport} /> },
    {
      key: 'result',
      title: t('cards.columns.result'),
      width: 84,
      align: 'right',
      render: game => <GameResult line={game} />,
    },
    ...statsWithColumns.map(stat => ({
      key: `stat:${stat.key}`,
      title: stat.short,
      flex: 0.2,
      align: 'right',
      render: game => game.countedValues[stat.key] ?? 0,
    })),
    {
      key: 'fantasy',
      title: t('cards.columns.fantasy'),
      width: 52,
      align: 'right',
      render: game => (
        <Text variant="strong" tone="accent">
          {format.number(game.fantasy, 1)}
        </Text>
      ),
    },
  ];
  return (
    <Section title={t('cards.gameLog')}>
      <Text variant="caption" tone="muted">
        {t('cards.fantasyWeights', { weights })}
      </Text>
      <PagedList list={list}>
        {games => (
          <Table
            label={t('cards.gameLog')}
            columns={columns}
            rows={games}
            keyOf={game => game.gameId}
            linkOf={game => `/games/${game.gameId}`}
          />
        )}
      </PagedList>
    </Section>
  );
};

export default GameLog;

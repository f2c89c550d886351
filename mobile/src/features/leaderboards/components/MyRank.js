import { useTranslation } from 'react-i18next';
import { Pinnie, Row, Stack, Text } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import RankDisc from './RankDisc';

/** The user's own entry in `ranking`, or the reason why they have no rank. */
const MyRank = ({ ranking: { me, playerCount }, metric }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const position = me.rank
    ? t('leaderboards.position', { rank: format.ordinal(me.rank), total: format.number(playerCount) })
    : t(me.cardPrivate ? 'leaderboards.private' : 'leaderboards.unranked');
  const detail = me.gameCount > 0 && !me.cardPrivate && metric.formatDetail(me);

  return (
    <Row gap="md" role="group" aria-label={t('leaderboards.myRank')}>
      <RankDisc rank={me.rank} />
      <Pinnie number={me.jerseyNumber} color={me.jerseyColor} />
      <Stack gap="none" grow>
        <Text variant="strong" tone="accent">
          {t('leaderboards.you')}
        </Text>
        <Text variant="caption" tone="muted">
          {[position, detail].filter(Boolean).join(' · ')}
        </Text>
      </Stack>
      <Text variant="heading" tone="accent">
        {metric.formatValue(me)}
      </Text>
    </Row>
  );
};

export default MyRank;

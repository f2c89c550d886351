import { useTranslation } from 'react-i18next';
import { usePreview } from '../../../api';
import { Badge, Banner, IconDisc, Labeled, List, ListRow, Pinnie, Skeleton, Text } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { formatMatchup } from '../gameText';

const AWARD_ICONS = { trophy: 'trophy', achievement: 'medal', honor: 'star-circle' };

const StandingChange = ({ change: { before, after } }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const formatStanding = standing =>
    t('games.preview.standing', {
      record: format.record(standing),
      points: standing.points,
      differential: format.signed(standing.differential),
    });
  const hasRisen = after.rank < before.rank;
  return (
    <ListRow
      start={<Pinnie name={after.name} color={after.color} />}
      title={after.name}
      subtitle={t('games.preview.change', { before: formatStanding(before), after: formatStanding(after) })}
      end={
        before.rank !== null &&
        after.rank !== before.rank && (
          <Badge
            tone={hasRisen ? 'win' : 'loss'}
            icon={hasRisen ? 'arrow-up' : 'arrow-down'}
            label={t('games.preview.rank', { before: format.ordinal(before.rank), after: format.ordinal(after.rank) })}
          />
        )
      }
    />
  );
};

const BracketChange = ({ change: { before, after } }) => {
  const { t } = useTranslation();
  const formatGame = game => (game ? formatMatchup(game) : t('games.preview.noGame'));
  return (
    <ListRow
      start={<IconDisc icon="tournament" />}
      title={formatGame(after)}
      subtitle={t('games.preview.previously', { before: formatGame(before) })}
    />
  );
};

const AwardChange = ({ change: { kind, title, isGranted, playerNames } }) => {
  const { t } = useTranslation();
  const tone = isGranted ? 'win' : 'loss';
  return (
    <ListRow
      start={<IconDisc icon={AWARD_ICONS[kind]} tone={tone} />}
      title={t(`games.preview.awardKinds.${kind}`, { title })}
      subtitle={playerNames.join(', ')}
      end={<Badge tone={tone} label={t(isGranted ? 'games.preview.granted' : 'games.preview.revoked')} />}
    />
  );
};

const CHANGE_ROWS = { standings: StandingChange, bracket: BracketChange, awards: AwardChange };

/** Shows what posting `body` to the preview route `url` reports. It renders nothing while `body` is null. */
const CorrectionPreview = ({ url, body }) => {
  const { t } = useTranslation();
  const { data, error, isFetching } = usePreview(url, body);
  if (!body) return null;
  if (isFetching) return <Skeleton height={56} />;
  if (error?.status === 0) {
    return <Banner icon="cloud-off-outline" title={t('games.preview.offline')} body={t('games.preview.offlineBody')} />;
  }
  if (error) return <Banner role="alert" tone="loss" title={error.message} />;

  return Object.entries(CHANGE_ROWS).map(([section, ChangeRow]) => (
    <Labeled key={section} label={t(`games.preview.${section}`)}>
      {data[section].length === 0 ? (
        <Text>{t('games.preview.unchanged')}</Text>
      ) : (
        <List>
          {data[section].map(change => (
            <ChangeRow key={change.id} change={change} />
          ))}
        </List>
      )}
    </Labeled>
  ));
};

export default CorrectionPreview;

import { useTranslation } from 'react-i18next';
import { EmptyState, IconDisc, List, ListRow, PagedList, Text } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { pinnieColors } from '../../../theme/theme';
import { getAchievementPath } from '../../awards/awardsApi';
import AwardEmblem from '../../awards/components/AwardEmblem';
import { formatStatLine } from '../../games/gameText';
import { useSports } from '../../sports/sportsApi';
import { useActivity } from '../cardsApi';
import { formatOpponent } from '../cardText';
import GameResult from './GameResult';

const HEADLINE_STAT_COUNT = 2;

// For each event type, the props of its `ListRow`, and an optional `note` that follows the date.
const ROW_BUILDERS = {
  game: ({ details }, { sport }) => ({
    start: <IconDisc icon={sport.icon} color={pinnieColors[sport.color]} />,
    title: formatOpponent(details.opponentName),
    note: formatStatLine({ stats: sport.stats.slice(0, HEADLINE_STAT_COUNT) }, details.countedValues),
    end: <GameResult line={details} />,
    to: `/games/${details.gameId}`,
  }),
  award: ({ details }, { t }) => ({
    start: <AwardEmblem award={details} size={36} />,
    title: details.leagueId ? details.title : t('cards.activity.unlocked', { title: details.title }),
    note: details.leagueName,
    to: details.leagueId ? `/trophies/${details.leagueId}` : getAchievementPath(details.code),
  }),
  playerOfGame: ({ details }, { t }) => ({
    start: <IconDisc icon="star" />,
    title: t('cards.playerOfGame'),
    to: `/games/${details.gameId}`,
  }),
  team: ({ id, details }, { t }) => ({
    start: <IconDisc icon="account-plus" tone="info" />,
    title: t('cards.activity.joined', { name: details.name }),
    note: details.leagueName,
    to: `/teams/${id}`,
  }),
  class: ({ details }, { t }) => ({
    start: <IconDisc icon="dumbbell" tone="win" />,
    title: details.name,
    note: t('cards.activity.fitnessClass'),
  }),
  club: ({ id, details }, { t }) => ({
    start: <IconDisc icon="account-group" tone="info" />,
    title: t('cards.activity.joined', { name: details.name }),
    to: `/clubs/${id}`,
  }),
};

const ActivityRow = ({ event }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const sport = useSports().get(event.details.sport);
  const { note, ...rowProps } = ROW_BUILDERS[event.type](event, { t, sport });
  return <ListRow {...rowProps} subtitle={[format.day(event.occurredAt), note].filter(Boolean).join(' · ')} />;
};

const ActivityTab = () => {
  const { t } = useTranslation();
  const list = useActivity();
  const emptyState = (
    <EmptyState
      icon="history"
      title={t('cards.activity.empty')}
      body={t('cards.activity.emptyBody')}
      action={{ label: t('leagues.browse'), to: '/leagues' }}
    />
  );
  return (
    <PagedList list={list} empty={emptyState}>
      {events => (
        <>
          <Text variant="caption" tone="muted">
            {t('cards.activity.privacy')}
          </Text>
          <List>
            {events.map(event => (
              <ActivityRow key={event.id} event={event} />
            ))}
          </List>
        </>
      )}
    </PagedList>
  );
};

export default ActivityTab;

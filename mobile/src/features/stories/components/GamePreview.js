import { SIDES } from '@pinnie/rules/games';
import { useTranslation } from 'react-i18next';
import {
  FormDiscs,
  Grid,
  List,
  ListRow,
  Loaded,
  Pinnie,
  PlayerRow,
  Section,
  Skeleton,
  Text,
} from '../../../components';
import GameGrid from '../../scoreboard/components/GameGrid';
import { useSports } from '../../sports/sportsApi';
import { formatHighlights } from '../recapText';
import { useGamePreview } from '../storiesApi';

const TeamPreview = ({ team, sport, preview: { form, topScorers } }) => {
  const { t } = useTranslation();
  const scoringStats = sport.stats.filter(stat => stat.scores > 0);
  return (
    <List>
      <ListRow
        to={`/teams/${team.id}`}
        start={<Pinnie name={team.name} color={team.color} />}
        title={team.name}
        subtitle={t(form.length ? 'stories.recentForm' : 'stories.noResults')}
        end={<FormDiscs results={form} />}
      />
      {topScorers.map(player => (
        <PlayerRow
          key={player.userId}
          player={{ ...player, jerseyColor: team.color }}
          subtitle={t('stories.topScorer', {
            count: player.gameCount,
            stats: formatHighlights({ ...sport, stats: scoringStats }, player.values),
          })}
        />
      ))}
    </List>
  );
};

const PastMeetings = ({ meetings }) => {
  const { t } = useTranslation();
  if (!meetings.length) return <Text tone="muted">{t('stories.firstMeeting')}</Text>;
  return (
    <>
      <Text variant="strong" tone="muted" level={3}>
        {t('stories.pastMeetings')}
      </Text>
      <GameGrid games={meetings} />
    </>
  );
};

const GamePreview = ({ game }) => {
  const { t } = useTranslation();
  const sport = useSports().get(game.sport);
  const read = useGamePreview(game.id);
  const isUnavailableOffline = !read.data && read.error?.status === 0;
  if (isUnavailableOffline) return null;

  return (
    <Section title={t('stories.preview')}>
      <Loaded read={read} skeleton={<Skeleton count={2} />}>
        {preview => (
          <>
            <Grid>
              {SIDES.map(side => (
                <TeamPreview key={side} team={game[side]} sport={sport} preview={preview[side]} />
              ))}
            </Grid>
            <PastMeetings meetings={preview.meetings} />
          </>
        )}
      </Loaded>
    </Section>
  );
};

export default GamePreview;

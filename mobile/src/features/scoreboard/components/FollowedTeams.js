import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { EmptyState, Grid, PagedList, Pinnie, Row, Skeleton, Stack, Tap, Text } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { sizes, space } from '../../../theme/theme';
import GameCard from '../../games/components/GameCard';
import { useFollowedTeams } from '../scoreboardApi';
import { FollowToggle } from './FollowButton';

const FollowedTeam = ({ team }) => {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Stack gap="sm">
      <Row>
        <Tap to={`/teams/${team.id}`} style={styles.link}>
          <Pinnie name={team.name} color={team.color} size={36} />
          <Stack gap="none" grow>
            <Text variant="heading" lines={2}>
              {team.name}
            </Text>
            <Text variant="caption" tone="muted" lines={2}>
              {format.record(team)} · {team.leagueName}
            </Text>
          </Stack>
        </Tap>
        <FollowToggle team={team} isStoredFollowing />
      </Row>
      {team.games.map(game => (
        <GameCard key={game.id} game={game} />
      ))}
      {!team.games.length && <Text tone="muted">{t('scoreboard.noTeamGames')}</Text>}
    </Stack>
  );
};

const FollowedTeams = () => {
  const { t } = useTranslation();
  const empty = (
    <EmptyState
      icon="star-outline"
      title={t('scoreboard.noFollows')}
      body={t('scoreboard.noFollowsBody')}
      action={{ label: t('leagues.browse'), to: '/leagues' }}
    />
  );
  return (
    <PagedList list={useFollowedTeams()} empty={empty} skeleton={<Skeleton height={120} />}>
      {teams => (
        <Grid gap="xl">
          {teams.map(team => (
            <FollowedTeam key={team.id} team={team} />
          ))}
        </Grid>
      )}
    </PagedList>
  );
};

const styles = StyleSheet.create({
  link: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md, minHeight: sizes.touch },
});

export default FollowedTeams;

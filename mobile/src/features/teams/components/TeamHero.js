import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useRuntime } from '../../../api';
import { Icon, IconButton, Row, Tap, Text, WaitingBadge } from '../../../components';
import CrestHero from '../../../components/CrestHero';
import { shareLink } from '../../../services/shareLink';
import { sizes, space } from '../../../theme/theme';
import FollowButton from '../../scoreboard/components/FollowButton';
import { useSports } from '../../sports/sportsApi';

const HeroLink = ({ icon, label, to }) => (
  <Tap to={to} style={styles.link}>
    <Icon name={icon} size={16} tone="accent" />
    <Text variant="strong" tone="accent" lines={2}>
      {label}
    </Text>
  </Tap>
);

const HeroLinks = ({ team }) => {
  const { t } = useTranslation();
  const sport = useSports().get(team.sport);
  return (
    <Row wrap gap="none" style={styles.links}>
      <HeroLink icon={sport.icon} label={team.leagueName} to={`/leagues/${team.leagueId}`} />
      {team.group && (
        <HeroLink
          icon="shield-crown"
          label={team.groupApproved ? team.group.name : t('teams.groupUnapproved', { group: team.group.name })}
          to={`/groups/${team.group.id}`}
        />
      )}
    </Row>
  );
};

const TeamHero = ({ team }) => {
  const { t } = useTranslation();
  const { serverUrl } = useRuntime();
  const shareTeam = () => shareLink(team.name, `${serverUrl}/teams/${team.id}`);
  const icons = (
    <>
      <WaitingBadge record={`team:${team.id}`} />
      {!team.withdrawnAt && <FollowButton team={team} />}
      <IconButton icon="share-variant" label={t('teams.shareTeam')} onPress={shareTeam} />
    </>
  );

  return (
    <CrestHero
      name={team.name}
      color={team.withdrawnAt ? undefined : team.color}
      subtitle={`${team.season} · ${team.divisionName}`}
      icons={icons}
    >
      <HeroLinks team={team} />
    </CrestHero>
  );
};

const styles = StyleSheet.create({
  links: { marginVertical: -space.md },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: space.xs,
    minHeight: sizes.touch,
    paddingRight: space.lg,
  },
});

export default TeamHero;

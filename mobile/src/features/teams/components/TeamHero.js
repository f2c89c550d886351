import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRuntime } from '../../../api';
import { BackButton, Glow, Icon, IconButton, Pinnie, Row, Stack, Tap, Text, WaitingBadge } from '../../../components';
import { shareLink } from '../../../services/shareLink';
import { pinnieColors, sizes, space } from '../../../theme/theme';
import { useLayout } from '../../../theme/useLayout';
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
    <Row wrap gap="none">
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
  const { isWide } = useLayout();
  const { serverUrl } = useRuntime();
  // Two links do not fit beside the crest on a phone.
  const hasInlineLinks = isWide || !team.group;
  const shareTeam = () => shareLink(team.name, `${serverUrl}/teams/${team.id}`);

  return (
    <View style={[styles.hero, isWide && styles.wideHero]}>
      <View style={styles.glow}>
        <Glow color={pinnieColors[team.color]} opacity={0.3} />
      </View>
      <Row gap="xs" style={styles.toolbar}>
        <BackButton />
        <Stack grow />
        {!team.withdrawnAt && <FollowButton team={team} />}
        <IconButton icon="share-variant" label={t('teams.shareTeam')} onPress={shareTeam} />
      </Row>
      <Row gap="lg">
        <Pinnie name={team.name} color={team.withdrawnAt ? undefined : team.color} size={isWide ? 104 : 84} />
        <Stack gap="none" grow>
          <Row wrap>
            <Text variant="caption" tone="muted">{`${team.season} · ${team.divisionName}`}</Text>
            <WaitingBadge record={`team:${team.id}`} />
          </Row>
          <Text variant={isWide ? 'display' : 'title'} level={1}>
            {team.name}
          </Text>
          {hasInlineLinks && <HeroLinks team={team} />}
        </Stack>
      </Row>
      {!hasInlineLinks && <HeroLinks team={team} />}
    </View>
  );
};

const styles = StyleSheet.create({
  hero: { width: '100%', maxWidth: sizes.content, alignSelf: 'center', padding: space.lg, paddingTop: space.sm },
  wideHero: { paddingHorizontal: space.xxl + space.xs, paddingBottom: space.section },
  glow: { position: 'absolute', top: -70, left: -120, width: 380, height: 360, pointerEvents: 'none' },
  toolbar: { marginHorizontal: -space.sm, marginBottom: space.md },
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

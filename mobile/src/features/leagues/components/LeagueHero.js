import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsAdmin, useRuntime } from '../../../api';
import { BackButton, Badge, IconButton, Row, Stack, Text } from '../../../components';
import { shareLink } from '../../../services/shareLink';
import { sizes, space } from '../../../theme/theme';
import { useLayout } from '../../../theme/useLayout';
import { describeSize } from '../descriptions';
import LeagueStatusBadge from './LeagueStatusBadge';
import SportBackdrop from './SportBackdrop';

const LeagueHero = ({ league }) => {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const { serverUrl } = useRuntime();
  const isAdmin = useIsAdmin();
  const shareLeague = () => shareLink(league.name, `${serverUrl}/leagues/${league.id}`);

  return (
    <View>
      <SportBackdrop sportKey={league.sport} iconSize={150} iconStyle={isWide ? styles.wideIcon : styles.icon} />
      <Stack gap="sm" style={[styles.content, isWide && styles.wideContent]}>
        <Row gap="none" style={styles.toolbar}>
          <Stack grow>
            <BackButton />
          </Stack>
          {isAdmin && (
            <IconButton icon="cog-outline" label={t('leagues.manage')} to={`/admin/leagues/${league.id}`} inOwnTab />
          )}
          <IconButton icon="share-variant" label={t('common.share')} onPress={shareLeague} />
        </Row>
        <Row wrap>
          <LeagueStatusBadge league={league} />
          {league.isGroupLeague && <Badge tone="text" icon="shield-crown" label={t('leagues.groupLeague')} />}
          <Text variant="caption" tone="muted">
            {describeSize(league, t)}
          </Text>
        </Row>
        <Text variant={isWide ? 'display' : 'title'} level={1}>
          {league.name}
        </Text>
      </Stack>
    </View>
  );
};

const styles = StyleSheet.create({
  content: {
    width: '100%',
    maxWidth: sizes.content,
    alignSelf: 'center',
    padding: space.lg,
    paddingVertical: space.md,
  },
  wideContent: { paddingHorizontal: space.xxl + space.xs },
  toolbar: { marginHorizontal: -space.md, marginBottom: space.xl },
  icon: { top: space.xs, right: -space.xxl },
  wideIcon: { top: space.xs, right: 120 },
});

export default LeagueHero;

import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, Grid, IconDisc, Section, Tap, Text } from '../../../components';
import { pinnieColors, space } from '../../../theme/theme';

const LINKS = [
  { key: 'leagues', icon: 'trophy', color: 'yellow', path: '/leagues' },
  { key: 'join', icon: 'ticket-confirmation', color: 'green', path: '/join' },
  { key: 'scores', icon: 'scoreboard', color: 'red', path: '/scores' },
  { key: 'picks', icon: 'checkbox-marked-circle-outline', color: 'blue', path: '/picks' },
  { key: 'leaderboards', icon: 'podium', color: 'purple', path: '/leaderboards' },
  { key: 'feed', icon: 'lightning-bolt', color: 'orange', path: '/feed' },
  { key: 'cup', icon: 'shield-crown', color: 'teal', path: '/cup' },
  { key: 'champions', icon: 'crown', color: 'pink', path: '/champions' },
];

/** The phone's equivalent of the campus section of the desktop rail. */
const CampusLinks = () => {
  const { t } = useTranslation();
  return (
    <Section title={t('play.explore')}>
      <Card style={styles.card}>
        <Grid columns={4} gap="xs">
          {LINKS.map(({ key, icon, color, path }) => (
            <Tap key={key} to={path} style={styles.link}>
              <IconDisc icon={icon} color={pinnieColors[color]} size={42} />
              <Text variant="label" align="center">
                {t(`play.links.${key}`)}
              </Text>
            </Tap>
          ))}
        </Grid>
      </Card>
    </Section>
  );
};

const styles = StyleSheet.create({
  card: { padding: space.sm },
  link: { alignItems: 'center', gap: space.xs, paddingVertical: space.sm },
});

export default CampusLinks;

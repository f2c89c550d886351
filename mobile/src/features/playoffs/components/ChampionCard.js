import { StyleSheet } from 'react-native';
import { Card, Pinnie, Stack, Text } from '../../../components';
import { colors, tint } from '../../../theme/theme';
import { useLayout } from '../../../theme/useLayout';
import Trophy from '../../awards/components/Trophy';

/** The champion `team` of `league` (`{ id, sport }`) under `label`, as a link to its trophy page. */
const ChampionCard = ({ league, team, label, caption }) => {
  const { isWide } = useLayout();
  return (
    <Card highlight gap={isWide ? 'xl' : 'md'} to={`/trophies/${league.id}?teamId=${team.id}`} style={styles.card}>
      <Trophy sport={league.sport} size={isWide ? 112 : 72} />
      <Stack gap="none" grow>
        <Text variant="badge" tone="accent">
          {label}
        </Text>
        <Text variant={isWide ? 'display' : 'figure'}>{team.name}</Text>
        {Boolean(caption) && <Text tone="muted">{caption}</Text>}
      </Stack>
      <Pinnie name={team.name} color={team.color} size={isWide ? 76 : 44} />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', backgroundColor: tint(colors.accent, 0.1) },
});

export default ChampionCard;

import { StyleSheet, View } from 'react-native';
import { Card, Glow, Text } from '../../../components';
import { space } from '../../../theme/theme';
import Trophy from './Trophy';

/** `emphasizesTeam` makes the team the title, in place of the league. */
const TrophyTile = ({ trophy, emphasizesTeam }) => {
  const { leagueId, leagueName, teamName, season, sport } = trophy;
  return (
    <Card highlight gap="none" to={`/trophies/${leagueId}?teamId=${trophy.teamId}`} style={styles.tile}>
      <View style={styles.display}>
        <Glow opacity={0.22} />
        <Trophy sport={sport} />
      </View>
      <Text variant="strong" align="center">
        {emphasizesTeam ? teamName : leagueName}
      </Text>
      <Text variant="caption" tone="muted" align="center">
        {emphasizesTeam ? leagueName : teamName}
      </Text>
      <Text variant="caption" tone="muted" align="center">
        {season}
      </Text>
    </Card>
  );
};

const styles = StyleSheet.create({
  tile: { padding: space.md, paddingTop: 0 },
  display: { height: 116, alignItems: 'center', justifyContent: 'center' },
});

export default TrophyTile;

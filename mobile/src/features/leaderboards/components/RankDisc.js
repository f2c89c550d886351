import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { colors, radius, space } from '../../../theme/theme';
import { MEDAL_COLORS } from './Podium';

/** A null `rank` shows as a dash. */
const RankDisc = ({ rank }) => {
  const format = useFormat();
  const medalColor = MEDAL_COLORS[rank - 1];
  return (
    <View style={[styles.disc, { backgroundColor: medalColor ?? colors.raised }]}>
      <Text variant="label" tone={medalColor ? 'onAccent' : 'text'}>
        {format.number(rank)}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  disc: {
    minWidth: 28,
    minHeight: 28,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.pill,
  },
});

export default RankDisc;

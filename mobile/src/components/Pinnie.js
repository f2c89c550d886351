import { initialsOf } from '@pinnie/rules/text';
import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Path, Text } from 'react-native-svg';
import { colors, fonts, pinnieColors } from '../theme/theme';

const VEST =
  'M21 0h13c1 12 7 18 16 18s15-6 16-18h13c0 20 4 30 17 36v66a8 8 0 0 1-8 8H12a8 8 0 0 1-8-8V36C17 30 21 20 21 0Z';

/**
 * The vest: a team's crest from its `name`, or a player's avatar from their `number`. `color` names a pinnie color,
 * and without one it is grey. `fill` and `ink` set other colors.
 */
const Pinnie = ({
  name,
  number,
  color,
  size = 28,
  fill = pinnieColors[color],
  ink = fill ? colors.onAccent : colors.muted,
}) => (
  <View aria-hidden>
    <Svg width={size / 1.1} height={size} viewBox="0 0 100 110">
      <Path d={VEST} fill={fill ?? colors.track} />
      <Text x={50} y={83} fill={ink} fontFamily={fonts.extraBold} fontSize={44} textAnchor="middle">
        {name ? initialsOf(name) : String(number ?? '?')}
      </Text>
    </Svg>
  </View>
);

export default memo(Pinnie);

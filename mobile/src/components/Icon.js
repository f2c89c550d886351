import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { colors } from '../theme/theme';

/** Write an icon's name out in full in the source: the web build ships only the glyphs that it finds there. */
const Icon = ({ name, size = 20, tone = 'text', color, style }) => (
  <MaterialDesignIcons aria-hidden name={name} size={size} color={color ?? colors[tone]} style={style} />
);

export default Icon;

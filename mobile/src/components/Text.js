import { useContext } from 'react';
import { StyleSheet } from 'react-native';
import { Text as PaperText } from 'react-native-paper';
import { colors, maxFontScale, type } from '../theme/theme';
import { FontScaleContext } from './FontScaleContext';

const DISPLAY_VARIANTS = ['figure', 'title', 'display', 'score'];

/**
 * `variant` is a key of the theme's `type`, and `tone` one of its `colors`. `lines` cuts it off, `grow` takes the
 * room that is left in a row, and `level` makes it a heading.
 */
const Text = ({ variant = 'body', tone = 'text', color, align, lines, grow, level, style, ...props }) => {
  const containerLimit = useContext(FontScaleContext);
  const variantLimit = DISPLAY_VARIANTS.includes(variant) ? maxFontScale.compact : maxFontScale.body;
  return (
    <PaperText
      maxFontSizeMultiplier={Math.min(containerLimit, variantLimit)}
      numberOfLines={lines}
      {...(level && { role: 'heading', 'aria-level': level })}
      style={[
        styles[variant],
        styles.shrink,
        { color: color ?? colors[tone], textAlign: align },
        grow && styles.grow,
        style,
      ]}
      {...props}
    />
  );
};

const styles = StyleSheet.create({ ...type, shrink: { flexShrink: 1 }, grow: { flex: 1 } });

export default Text;

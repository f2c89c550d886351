import { DarkTheme } from '@react-navigation/native';
import { MD3DarkTheme, configureFonts } from 'react-native-paper';
import { colors, fonts, tint } from './theme';

export const paperTheme = {
  ...MD3DarkTheme,
  fonts: configureFonts({ config: { fontFamily: fonts.medium, fontWeight: 'normal', letterSpacing: 0 } }),
  colors: {
    ...MD3DarkTheme.colors,
    primary: colors.accent,
    onPrimary: colors.onAccent,
    primaryContainer: tint(colors.accent),
    onPrimaryContainer: colors.accent,
    secondaryContainer: colors.raised,
    tertiaryContainer: colors.accent,
    onTertiaryContainer: colors.onAccent,
    background: colors.ground,
    surface: colors.card,
    onSurface: colors.text,
    surfaceVariant: colors.raised,
    onSurfaceVariant: colors.muted,
    inverseSurface: colors.track,
    inverseOnSurface: colors.text,
    inversePrimary: colors.accent,
    outline: colors.track,
    error: colors.loss,
    backdrop: colors.scrim,
    elevation: {
      level0: colors.clear,
      level1: colors.card,
      level2: colors.card,
      level3: colors.card,
      level4: colors.raised,
      level5: colors.raised,
    },
  },
};

const font = fontFamily => ({ fontFamily, fontWeight: 'normal' });

export const navigationTheme = {
  ...DarkTheme,
  colors: {
    primary: colors.accent,
    background: colors.ground,
    card: colors.card,
    text: colors.text,
    border: colors.border,
    notification: colors.loss,
  },
  fonts: {
    regular: font(fonts.regular),
    medium: font(fonts.medium),
    bold: font(fonts.bold),
    heavy: font(fonts.extraBold),
  },
};

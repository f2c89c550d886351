export const colors = {
  ground: '#000000',
  rail: '#0D0D0F',
  card: '#131315',
  raised: '#222226',
  track: '#3A3A40',
  border: '#FFFFFF14',
  scrim: '#000000B8',
  clear: '#00000000',
  accent: '#FFD21F',
  onAccent: '#000000',
  text: '#FFFFFF',
  muted: '#A6ADB8',
  win: '#34D17B',
  loss: '#FF5A4F',
  attention: '#FF9F2E',
  info: '#5AB0FF',
  gold: '#FFD21F',
  silver: '#CBD2DB',
  bronze: '#E39B5B',
};

/** The value of each of the rules' `PINNIE_COLORS`. Black text reads on all of them. */
export const pinnieColors = {
  yellow: '#FFD21F',
  blue: '#5AB0FF',
  purple: '#B58CFF',
  green: '#34D17B',
  orange: '#FF9F2E',
  pink: '#FF7EB6',
  teal: '#3DD6C6',
  red: '#FF6B61',
  lime: '#B9E84A',
  white: '#E8EBF0',
};

/** A color at a given opacity. A badge is a color on its own tint. */
export const tint = (color, opacity = 0.15) =>
  color +
  Math.round(opacity * 255)
    .toString(16)
    .padStart(2, '0');

export const fonts = {
  regular: 'Outfit-Regular',
  medium: 'Outfit-Medium',
  semiBold: 'Outfit-SemiBold',
  bold: 'Outfit-Bold',
  extraBold: 'Outfit-ExtraBold',
};

const face = (fontFamily, fontSize, lineHeight) => ({ fontFamily, fontSize, lineHeight });

export const type = {
  badge: { ...face(fonts.bold, 11, 14), letterSpacing: 0.5, textTransform: 'uppercase' },
  caption: face(fonts.regular, 12, 16),
  label: face(fonts.semiBold, 12, 16),
  body: face(fonts.regular, 14, 20),
  strong: face(fonts.semiBold, 14, 20),
  lead: face(fonts.semiBold, 16, 22),
  heading: face(fonts.bold, 18, 24),
  figure: face(fonts.extraBold, 22, 28),
  title: face(fonts.extraBold, 26, 32),
  display: face(fonts.extraBold, 32, 38),
  score: face(fonts.extraBold, 56, 64),
};

/** Limits on the system's text size. `compact` is for display type and for text in a box of fixed width. */
export const maxFontScale = { body: 2, compact: 1.3 };

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, section: 32, page: 48 };
export const radius = { badge: 6, button: 12, card: 16, hero: 22, pill: 999 };
export const sizes = { touch: 44, tabBar: 68, rail: 232, desktop: 1024, content: 1400, narrow: 720, side: 320 };

export const hairline = { borderWidth: 1, borderColor: colors.border };

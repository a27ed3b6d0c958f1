import { colors, fontSizes } from '@soleboard/core/brand/tokens';
import type { TextStyle } from 'react-native';

export { canvasColors, colors, fontSizes, radii, space, tones, type Tone } from '@soleboard/core/brand/tokens';

/** One family per weight: the names are the font files' on Android and their PostScript names on iOS. */
export const fonts = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
} as const;

export const textStyles = {
  hero: { fontFamily: fonts.bold, fontSize: fontSizes.hero, lineHeight: 36 },
  display: { fontFamily: fonts.bold, fontSize: fontSizes.display, lineHeight: 30 },
  title: { fontFamily: fonts.bold, fontSize: fontSizes.title, lineHeight: 24 },
  heading: { fontFamily: fonts.bold, fontSize: fontSizes.heading, lineHeight: 22 },
  strong: { fontFamily: fonts.semibold, fontSize: fontSizes.body, lineHeight: 20 },
  body: { fontFamily: fonts.regular, fontSize: fontSizes.body, lineHeight: 21 },
  label: { fontFamily: fonts.medium, fontSize: fontSizes.small, lineHeight: 18, color: colors.secondary },
  small: { fontFamily: fonts.regular, fontSize: fontSizes.small, lineHeight: 18, color: colors.secondary },
  caption: { fontFamily: fonts.semibold, fontSize: fontSizes.caption, lineHeight: 16 },
} satisfies Record<string, TextStyle>;

export const sizes = {
  border: 1,
  rule: 3,
  touch: 48,
  /** Controls that a pointer operates, from the wide breakpoint. */
  pointer: 42,
  header: 56,
  wideHeader: 64,
  tabBar: 62,
  switch: 24,
  iconSmall: 16,
  icon: 20,
  iconLarge: 24,
  iconHero: 40,
  iconTile: 40,
  emptyTile: 84,
  thumbnail: 84,
  textArea: 96,
  sidebar: 224,
  rail: 88,
  popover: 320,
  dialog: 480,
  form: 720,
  content: 1240,
  statusColumn: 112,
  /** Two fit across a 320-point phone. */
  figureTile: 136,
  fieldColumn: 140,
  labelColumn: 200,
  valueColumn: 260,
  /** Narrow enough for two columns on an upright tablet. */
  minPanel: 300,
  panelColumn: 340,
  searchField: 340,
  narrowSearchField: 280,
} as const;

export const breakpoints = { narrow: 375, wide: 768, desk: 1100 } as const;
export const opacities = { pressed: 0.7, disabled: 0.45 } as const;
/** Backgrounds under a pointer, by the control's usual background. */
export const hoverColors = { plain: '#F8FAFC', ink: '#34344E', danger: colors.brand } as const;
export const shadows = { floating: '0 4px 14px rgba(26, 26, 46, 0.14)' } as const;

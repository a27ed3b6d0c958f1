import { DefaultTheme, type Theme } from '@react-navigation/native';
import { configureFonts, MD3LightTheme, type MD3Theme } from 'react-native-paper';
import { colors, fonts, tones } from '.';

export const paperTheme: MD3Theme = {
  ...MD3LightTheme,
  fonts: configureFonts({ config: { fontFamily: fonts.medium, fontWeight: 'normal', letterSpacing: 0 } }),
  colors: {
    ...MD3LightTheme.colors,
    primary: colors.brand,
    primaryContainer: colors.brandTint,
    onPrimaryContainer: colors.brand,
    secondary: colors.ink,
    secondaryContainer: tones.neutral.tint,
    onSecondaryContainer: colors.ink,
    tertiary: tones.info.color,
    tertiaryContainer: tones.info.tint,
    onTertiaryContainer: tones.info.color,
    background: colors.page,
    onBackground: colors.ink,
    surface: colors.card,
    onSurface: colors.ink,
    surfaceVariant: colors.border,
    onSurfaceVariant: colors.secondary,
    inverseSurface: colors.ink,
    inverseOnSurface: colors.card,
    inversePrimary: colors.brandTint,
    outline: colors.fieldBorder,
    outlineVariant: colors.border,
    error: tones.danger.color,
    errorContainer: tones.danger.tint,
    backdrop: colors.scrim,
    elevation: {
      level0: colors.transparent,
      level1: colors.card,
      level2: colors.card,
      level3: colors.card,
      level4: colors.card,
      level5: colors.card,
    },
  },
};

export const navigationTheme: Theme = {
  ...DefaultTheme,
  colors: {
    primary: colors.brand,
    background: colors.page,
    card: colors.card,
    text: colors.ink,
    border: colors.border,
    notification: colors.brand,
  },
  fonts: {
    regular: { fontFamily: fonts.regular, fontWeight: 'normal' },
    medium: { fontFamily: fonts.medium, fontWeight: 'normal' },
    bold: { fontFamily: fonts.semibold, fontWeight: 'normal' },
    heavy: { fontFamily: fonts.bold, fontWeight: 'normal' },
  },
};

import { colors, radii, sizes, tones, type Tone } from '@/theme';
import type { MaterialDesignIconsIconName } from '@react-native-vector-icons/material-design-icons/static';
import { memo, type ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import glyphMap from '../../../generated/glyphMap.json';

export type IconName = MaterialDesignIconsIconName;

/** `npm run generate` collects the names that appear in the source as whole string literals. */
const codePoints: Partial<Record<IconName, number>> = glyphMap;
const REPLACEMENT_CODE_POINT = 0xfffd;

/** Decorative: the text or control beside it carries the accessible name. */
export const Icon = memo(function Icon({
  name,
  size = sizes.icon,
  color = colors.ink,
}: {
  name: IconName;
  size?: number;
  color?: string;
}): ReactElement {
  return (
    <Text aria-hidden allowFontScaling={false} style={[styles.glyph, { fontSize: size, color }]}>
      {String.fromCodePoint(codePoints[name] ?? REPLACEMENT_CODE_POINT)}
    </Text>
  );
});

export const IconTile = memo(function IconTile({
  name,
  tone = 'neutral',
  isLarge,
}: {
  name: IconName;
  tone?: Tone;
  isLarge?: boolean;
}): ReactElement {
  return (
    <View style={[styles.tile, isLarge && styles.largeTile, { backgroundColor: tones[tone].tint }]}>
      <Icon name={name} size={isLarge ? sizes.iconHero : sizes.iconLarge} color={tones[tone].color} />
    </View>
  );
});

const styles = StyleSheet.create({
  glyph: { fontFamily: 'MaterialDesignIcons', fontStyle: 'normal', fontWeight: 'normal', userSelect: 'none' },
  tile: {
    width: sizes.iconTile,
    height: sizes.iconTile,
    borderRadius: radii.card,
    alignItems: 'center',
    justifyContent: 'center',
  },
  largeTile: { width: sizes.emptyTile, height: sizes.emptyTile, borderRadius: radii.sheet },
});

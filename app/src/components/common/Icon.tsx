import { colors, radii, sizes, tones, type Tone } from '@/theme';
import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

export type IconName = MaterialDesignIconsIconName;

/** Decorative: the text or control beside it carries the accessible name. */
export function Icon({
  name,
  size = sizes.icon,
  color = colors.ink,
}: {
  name: IconName;
  size?: number;
  color?: string;
}): ReactElement {
  return <MaterialDesignIcons name={name} size={size} color={color} aria-hidden />;
}

export function IconTile({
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
}

const styles = StyleSheet.create({
  tile: {
    width: sizes.iconTile,
    height: sizes.iconTile,
    borderRadius: radii.card,
    alignItems: 'center',
    justifyContent: 'center',
  },
  largeTile: { width: sizes.emptyTile, height: sizes.emptyTile, borderRadius: radii.sheet },
});

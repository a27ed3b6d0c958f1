import { radii, tones, type Tone } from '@/theme';
import { moneySizes } from '@/theme/money';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

/** Decorative: the figures beside it carry the meaning. */
export function ProportionBar({ value, total, tone }: { value: number; total: number; tone: Tone }): ReactElement {
  const percent = total > 0 ? (100 * value) / total : 0;
  return (
    <View style={styles.track} aria-hidden>
      {value > 0 && <View style={[styles.fill, { width: `${percent}%`, backgroundColor: tones[tone].color }]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: moneySizes.progressBar,
    borderRadius: radii.capsule,
    backgroundColor: tones.neutral.tint,
    overflow: 'hidden',
  },
  fill: { height: '100%', minWidth: moneySizes.progressBar, borderRadius: radii.capsule },
});

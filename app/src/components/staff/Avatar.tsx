import { AppText } from '@/components/common';
import { radii, sizes, tones, type Tone } from '@/theme';
import { getInitials } from '@soleboard/core/rules/text';
import { sumBy } from 'lodash-es';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

const AVATAR_TONES: readonly Tone[] = ['info', 'good', 'hire', 'warning', 'brand'];

/** A person's initials, in a colour that follows from their name. */
export function Avatar({ name, isMuted }: { name: string; isMuted?: boolean }): ReactElement {
  const toneIndex = sumBy([...getInitials(name)], (character) => character.charCodeAt(0)) % AVATAR_TONES.length;
  const tone = isMuted ? 'neutral' : AVATAR_TONES[toneIndex];
  return (
    <View aria-hidden style={[styles.avatar, { backgroundColor: tones[tone].tint }]}>
      <AppText variant="strong" tone={tone} maxFontSizeMultiplier={1.2}>
        {getInitials(name)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: sizes.iconTile,
    height: sizes.iconTile,
    borderRadius: radii.capsule,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

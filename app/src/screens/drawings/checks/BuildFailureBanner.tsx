import { AppText, Button, Fill } from '@/components/common';
import { colors, space, tones } from '@/theme';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

/** Replaces the checks while the fields hold sizes that cannot be built, because the checks describe older sizes. */
export function BuildFailureBanner({ message, onRevert }: { message: string; onRevert(): void }): ReactElement {
  return (
    <View role="alert" style={styles.banner}>
      <Fill>
        <AppText variant="strong" tone="warning">
          Not drawn or saved
        </AppText>
        <AppText variant="small" color={colors.ink}>
          {message}
        </AppText>
      </Fill>
      <Button label="Put back" variant="secondary" onPress={onRevert} />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    backgroundColor: tones.warning.tint,
  },
});

import { AppText, Icon, Touchable } from '@/components/common';
import { JobPickerSheet, useJobOptions } from '@/components/jobs/JobPicker';
import type { Shortcut } from '@/navigation/feature';
import { useAppNavigation } from '@/navigation/hooks';
import { useFeatureEntries } from '@/navigation/useFeatureEntries';
import { colors, radii, sizes, space, tones } from '@/theme';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

function ShortcutJobSheet({ shortcut, onClose }: { shortcut: Shortcut; onClose(): void }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <JobPickerSheet
      options={useJobOptions()}
      onSelect={(jobId) => shortcut.openForJob?.(navigation, jobId)}
      onClose={onClose}
    />
  );
}

export function ShortcutRow(): ReactElement {
  const navigation = useAppNavigation();
  const shortcuts = useFeatureEntries((feature) => feature.shortcuts);
  const [pendingShortcut, setPendingShortcut] = useState<Shortcut | null>(null);
  return (
    <View style={styles.row}>
      {shortcuts.map((shortcut) => (
        <Touchable
          key={shortcut.label}
          style={styles.shortcut}
          onPress={() => (shortcut.open ? shortcut.open(navigation) : setPendingShortcut(shortcut))}
        >
          <View style={styles.square}>
            <Icon name={shortcut.icon} size={sizes.iconLarge} color={tones[shortcut.tone].color} />
          </View>
          <AppText variant="caption" align="center">
            {shortcut.label}
          </AppText>
        </Touchable>
      ))}
      {pendingShortcut && <ShortcutJobSheet shortcut={pendingShortcut} onClose={() => setPendingShortcut(null)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  shortcut: { flex: 1, maxWidth: sizes.rail, alignItems: 'center', gap: space.xs },
  square: {
    width: sizes.touch,
    height: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
});

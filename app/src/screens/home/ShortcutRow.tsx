import { AppText, Card, Icon, Touchable } from '@/components/common';
import { JobPickerSheet, useJobOptions } from '@/components/jobs/JobPicker';
import { useLayout } from '@/hooks/useLayout';
import type { Shortcut } from '@/navigation/feature';
import { useAppNavigation } from '@/navigation/hooks';
import { useFeatureEntries } from '@/navigation/useFeatureEntries';
import { colors, radii, sizes, space, tones } from '@/theme';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

/** A phone has room for this many shortcuts as cards. More become a row of icons. */
const MAX_PHONE_CARD_COUNT = 2;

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
  const { isWide } = useLayout();
  const shortcuts = useFeatureEntries((feature) => feature.shortcuts);
  const [pendingShortcut, setPendingShortcut] = useState<Shortcut | null>(null);
  const showsCards = isWide || shortcuts.length <= MAX_PHONE_CARD_COUNT;

  const renderShortcut = (shortcut: Shortcut): ReactElement => {
    const icon = <Icon name={shortcut.icon} size={sizes.iconLarge} color={tones[shortcut.tone].color} />;
    const openShortcut = (): unknown => (shortcut.open ? shortcut.open(navigation) : setPendingShortcut(shortcut));
    return showsCards ? (
      <Card key={shortcut.label} style={styles.card} onPress={openShortcut}>
        {icon}
        <AppText variant="strong">{shortcut.label}</AppText>
      </Card>
    ) : (
      <Touchable key={shortcut.label} style={styles.shortcut} onPress={openShortcut}>
        <View style={styles.square}>{icon}</View>
        <AppText variant="caption" align="center">
          {shortcut.label}
        </AppText>
      </Touchable>
    );
  };

  return (
    <View style={[styles.row, showsCards && styles.cardRow]}>
      {shortcuts.map(renderShortcut)}
      {pendingShortcut && <ShortcutJobSheet shortcut={pendingShortcut} onClose={() => setPendingShortcut(null)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  cardRow: { gap: space.md },
  card: {
    flex: 1,
    minHeight: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.xs,
  },
  shortcut: { flex: 1, alignItems: 'center', gap: space.xs },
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

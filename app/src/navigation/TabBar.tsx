import { colors, sizes } from '@/theme';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SectionButton } from './SectionButton';
import { useFeatureEntries } from './useFeatureEntries';

export function TabBar({ activeName }: { activeName: string }): ReactElement {
  const insets = useSafeAreaInsets();
  const tabs = useFeatureEntries((feature) => feature.sections).filter((section) => section.isTab);
  const activeTabName = tabs.some((tab) => tab.name === activeName) ? activeName : 'More';
  return (
    <View role="tablist" aria-label="Sections" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {tabs.map((tab) => (
        <SectionButton key={tab.name} section={tab} isActive={tab.name === activeTabName} variant="tab" />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    backgroundColor: colors.card,
    borderTopWidth: sizes.border,
    borderTopColor: colors.border,
  },
});

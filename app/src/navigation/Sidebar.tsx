import { AppText, Wordmark } from '@/components/common';
import { SyncBadge } from '@/components/frame';
import { useCompany, useUser } from '@/hooks/useAccount';
import { useLayout } from '@/hooks/useLayout';
import { colors, sizes, space } from '@/theme';
import { roleLabels } from '@soleboard/core/records/roles';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SectionButton } from './SectionButton';
import { useFeatureEntries } from './useFeatureEntries';

/** The full sidebar at a desk, and a narrow rail on a tablet. */
export function Sidebar({ activeName }: { activeName: string }): ReactElement {
  const { isDesk } = useLayout();
  const insets = useSafeAreaInsets();
  const company = useCompany();
  const { role } = useUser();
  const sections = useFeatureEntries((feature) => feature.sections).filter((section) => section.name !== 'More');
  return (
    <View
      role="navigation"
      style={[styles.sidebar, { paddingTop: insets.top, paddingBottom: insets.bottom, paddingLeft: insets.left }]}
    >
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, !isDesk && styles.railContent]}
      >
        <View style={isDesk ? styles.block : styles.railBlock}>
          <Wordmark isAbbreviated={!isDesk} />
        </View>
        <View role="tablist" aria-label="Sections" style={styles.sections}>
          {sections.map((section) => (
            <SectionButton
              key={section.name}
              section={section}
              isActive={section.name === activeName}
              variant={isDesk ? 'sidebar' : 'rail'}
            />
          ))}
        </View>
        <View style={isDesk && styles.block}>
          <SyncBadge isStacked={!isDesk} />
          {isDesk && (
            <AppText variant="strong" numberOfLines={2}>
              {company.name}
            </AppText>
          )}
          {isDesk && <AppText variant="small">{roleLabels[role]}</AppText>}
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  sidebar: { backgroundColor: colors.card, borderRightWidth: sizes.border, borderRightColor: colors.border },
  content: {
    flexGrow: 1,
    width: sizes.sidebar,
    gap: space.xxl,
    paddingHorizontal: space.md,
    paddingVertical: space.xxl,
  },
  railContent: { width: sizes.rail, paddingHorizontal: space.xs },
  block: { paddingHorizontal: space.md },
  railBlock: { alignSelf: 'center' },
  sections: { flexGrow: 1, gap: space.xs },
});

import { useLayout } from '@/hooks/useLayout';
import { usePageWidthStyle } from '@/hooks/usePageWidthStyle';
import { colors, fonts, sizes, space } from '@/theme';
import { useEffect, useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface TabStripProps<Value extends string> {
  tabs: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
  /** Under a section's title: when wide, the strip lines up with the page instead of filling a white bar. */
  isOnPage?: boolean;
}

/** Underlined tabs that scroll sideways and keep the selected one in view. */
export function TabStrip<Value extends string>({
  tabs,
  value,
  onChange,
  isOnPage,
}: TabStripProps<Value>): ReactElement {
  const { isWide } = useLayout();
  const pageWidthStyle = usePageWidthStyle();
  const isInset = isOnPage && isWide;
  const scrollView = useRef<ScrollView>(null);
  const offsets = useRef(new Map<string, number>());

  const scrollToTab = (tabValue: string): void => {
    scrollView.current?.scrollTo({ x: Math.max(0, (offsets.current.get(tabValue) ?? 0) - sizes.fieldColumn) });
  };
  useEffect(() => scrollToTab(value), [value]);

  return (
    <View style={isInset ? [pageWidthStyle, styles.inset] : styles.bar}>
      <ScrollView
        style={styles.strip}
        ref={scrollView}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
      >
        <View role="tablist" style={[styles.tabs, isInset && styles.insetTabs]}>
          {tabs.map((tab) => {
            const isSelected = tab.value === value;
            return (
              <Touchable
                key={tab.value}
                role="tab"
                aria-selected={isSelected}
                onPress={() => onChange(tab.value)}
                onLayout={({ nativeEvent }) => {
                  offsets.current.set(tab.value, nativeEvent.layout.x);
                  if (isSelected) scrollToTab(tab.value);
                }}
                style={[styles.tab, isSelected && styles.selectedTab]}
              >
                <AppText
                  variant="strong"
                  tone={isSelected ? 'brand' : 'neutral'}
                  style={!isSelected && styles.idleLabel}
                >
                  {tab.label}
                </AppText>
              </Touchable>
            );
          })}
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { backgroundColor: colors.card },
  inset: { marginTop: space.sm },
  insetTabs: { paddingHorizontal: 0 },
  strip: { borderBottomWidth: sizes.border, borderBottomColor: colors.border },
  tabs: { flexDirection: 'row', gap: space.xl, paddingHorizontal: space.lg },
  tab: {
    minHeight: sizes.touch,
    justifyContent: 'center',
    borderBottomWidth: sizes.rule,
    borderBottomColor: colors.transparent,
  },
  selectedTab: { borderBottomColor: colors.brand },
  idleLabel: { fontFamily: fonts.medium },
});

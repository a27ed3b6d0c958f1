import { useLayout } from '@/hooks/useLayout';
import { usePageWidthStyle } from '@/hooks/usePageWidthStyle';
import { colors, fonts, sizes, space } from '@/theme';
import { groupThousands } from '@soleboard/core/rules/money';
import { useEffect, useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

export interface Tab<Value extends string> {
  value: Value;
  label: string;
  /** Shown after the label unless it is 0. */
  count?: number;
}

interface TabStripProps<Value extends string> {
  tabs: readonly Tab<Value>[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
  /**
   * A phone always shows a white bar. When wide, `page` lines up with the page under a section's title, and `header`
   * does so inside a white bar.
   */
  placement?: 'panel' | 'page' | 'header';
}

/** Underlined tabs that scroll sideways and keep the selected one in view. */
export function TabStrip<Value extends string>({
  tabs,
  value,
  onChange,
  placement = 'panel',
}: TabStripProps<Value>): ReactElement {
  const { isWide, isDesk } = useLayout();
  const pageWidthStyle = usePageWidthStyle();
  const isInset = isWide && placement !== 'panel';
  const hasBar = !isWide || placement !== 'page';
  // An upright tablet fits a job's nine tabs only with the smaller padding.
  const tabPadding = isWide && !isDesk ? space.sm : space.xl / 2;
  const scrollView = useRef<ScrollView>(null);
  const offsets = useRef(new Map<string, number>());

  const scrollToTab = (tabValue: string): void => {
    scrollView.current?.scrollTo({ x: Math.max(0, (offsets.current.get(tabValue) ?? 0) - sizes.fieldColumn) });
  };
  useEffect(() => scrollToTab(value), [value]);

  const renderTab = (tab: Tab<Value>): ReactElement => {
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
        style={[styles.tab, { paddingHorizontal: tabPadding }]}
      >
        <View style={[styles.label, isSelected && styles.selectedLabel]}>
          <AppText variant="strong" tone={isSelected ? 'brand' : 'neutral'} style={!isSelected && styles.idleText}>
            {tab.count ? `${tab.label} ${groupThousands(tab.count)}` : tab.label}
          </AppText>
        </View>
      </Touchable>
    );
  };

  return (
    <View style={hasBar && [styles.bar, styles.divided]}>
      <View style={isInset && pageWidthStyle}>
        <View style={!hasBar && [styles.onPage, styles.divided]}>
          <ScrollView
            style={isInset && { marginHorizontal: -tabPadding }}
            ref={scrollView}
            horizontal
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
          >
            <View role="tablist" style={[styles.tabs, !isInset && { paddingHorizontal: space.lg - tabPadding }]}>
              {tabs.map(renderTab)}
            </View>
          </ScrollView>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { backgroundColor: colors.card },
  onPage: { marginTop: space.sm },
  divided: { borderBottomWidth: sizes.border, borderBottomColor: colors.border },
  tabs: { flexDirection: 'row' },
  tab: { minWidth: sizes.touch, alignItems: 'center' },
  label: {
    minHeight: sizes.touch,
    justifyContent: 'center',
    borderBottomWidth: sizes.rule,
    borderBottomColor: colors.transparent,
  },
  selectedLabel: { borderBottomColor: colors.brand },
  idleText: { fontFamily: fonts.medium },
});

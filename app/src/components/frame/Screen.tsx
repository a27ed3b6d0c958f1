import type { Action } from '@/hooks/useAction';
import { useLayout } from '@/hooks/useLayout';
import { useIsSection } from '@/navigation/hooks';
import { colors, sizes, space } from '@/theme';
import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Fill } from '../common';
import { FloatingSearchBar, SearchField, type ListSearchProps } from '../common/SearchField';
import { MenuButton, type MenuItems } from '../overlay/MenuSheet';
import { ActionButtons, listActions, SubmitContext, type ScreenAction } from './ActionButtons';
import { ScreenHeader } from './ScreenHeader';
import { ScrollBody } from './ScrollBody';
import { SyncBanner } from './SyncBanner';

interface ScreenFrameProps {
  title: string;
  /** Shown from the wide breakpoint. */
  subtitle?: string;
  /** In a bottom bar on a phone and in the header when wide. The last is the main one. */
  actions?: readonly ScreenAction[];
  /** Items behind the "…" button. */
  menu?: MenuItems;
  /** In the header when wide. On a phone it floats at the foot, with `add` as a round button. */
  search?: ListSearchProps;
  /** Extra controls at the right of the header. */
  headerRight?: ReactNode;
  /** Replaces the whole header. */
  header?: ReactNode;
  /** Fixed under the header, for example a `TabStrip`. */
  top?: ReactNode;
  /** Fixed above the bottom bar. */
  bottom?: ReactNode;
  /** `page` and `form` scroll, at full and narrow width. `fill` leaves scrolling to the children. */
  layout?: 'page' | 'form' | 'fill';
  /** Runs when Enter is pressed in a single-line field. */
  onSubmit?: Action;
  children: ReactNode;
}

export function Screen({
  title,
  subtitle,
  actions = [],
  menu = [],
  search,
  headerRight,
  header,
  top,
  bottom,
  layout = 'page',
  onSubmit,
  children,
}: ScreenFrameProps): ReactElement {
  const { isWide } = useLayout();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const isAboveTabBar = useIsSection() && !isWide;
  const buttons = listActions(actions);
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;
  useEffect(() => navigation.setOptions({ title }), [navigation, title]);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.screen, { paddingLeft: isWide ? 0 : insets.left, paddingRight: insets.right }]}
    >
      {header ?? (
        <ScreenHeader title={title} subtitle={subtitle}>
          {isWide && search && <SearchField {...search} isInHeader />}
          {headerRight}
          {isWide && buttons.length > 0 && <ActionButtons actions={buttons} isStretched={false} />}
          <MenuButton title={title} items={menu} />
        </ScreenHeader>
      )}
      {!isWide && <SyncBanner />}
      {top}
      <SubmitContext value={onSubmit}>
        <Fill>{layout === 'fill' ? children : <ScrollBody isNarrow={layout === 'form'}>{children}</ScrollBody>}</Fill>
      </SubmitContext>
      {bottom}
      {!isWide && search && <FloatingSearchBar {...search} />}
      {!isWide && buttons.length > 0 ? (
        <View style={[styles.bottomBar, { paddingBottom: Math.max(bottomInset, space.md) }]}>
          <ActionButtons actions={buttons} isStretched />
        </View>
      ) : (
        <View style={{ height: bottomInset }} />
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  bottomBar: {
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    backgroundColor: colors.card,
    borderTopWidth: sizes.border,
    borderTopColor: colors.border,
  },
});

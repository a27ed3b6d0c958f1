import { useLayout } from '@/hooks/useLayout';
import { usePageWidthStyle } from '@/hooks/usePageWidthStyle';
import { useGoBack, useHasBackButton } from '@/navigation/hooks';
import { colors, sizes, space } from '@/theme';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText, Fill, IconButton } from '../common';

export function ScreenHeader({
  title,
  subtitle,
  children,
}: {
  title: string;
  subtitle?: string;
  children?: ReactNode;
}): ReactElement {
  const { isWide, isDesk } = useLayout();
  const pageWidthStyle = usePageWidthStyle();
  const insets = useSafeAreaInsets();
  const goBack = useGoBack();
  const hasBackButton = useHasBackButton();
  const isPageTitle = isWide && !hasBackButton;
  const marginStyle = isPageTitle
    ? [pageWidthStyle, styles.pageTitle]
    : [styles.bar, isWide && styles.wideBar, isDesk && styles.deskBar];
  return (
    <View style={[!isPageTitle && styles.surface, { paddingTop: insets.top }]}>
      <View style={[styles.row, isWide && styles.wideRow, marginStyle]}>
        {!isPageTitle && (
          <View style={styles.side}>
            {hasBackButton && <IconButton icon="chevron-left" label="Back" onPress={goBack} />}
          </View>
        )}
        <Fill>
          <AppText
            variant={isPageTitle ? 'display' : 'heading'}
            role="heading"
            align={isWide ? undefined : 'center'}
            numberOfLines={1}
          >
            {title}
          </AppText>
          {isWide && subtitle ? (
            <AppText variant="small" numberOfLines={1}>
              {subtitle}
            </AppText>
          ) : null}
        </Fill>
        <View style={[styles.side, isWide && styles.wideSide]}>{children}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  surface: { backgroundColor: colors.card, borderBottomWidth: sizes.border, borderBottomColor: colors.border },
  row: { minHeight: sizes.header, flexDirection: 'row', alignItems: 'center' },
  wideRow: { minHeight: sizes.wideHeader },
  bar: { paddingHorizontal: space.xs },
  wideBar: { paddingLeft: space.sm, paddingRight: space.lg },
  deskBar: { paddingRight: space.xxxl },
  pageTitle: { paddingTop: space.xl },
  side: { minWidth: sizes.touch, flexDirection: 'row', alignItems: 'center' },
  wideSide: { gap: space.sm, marginLeft: space.md },
});

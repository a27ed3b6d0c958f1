import { useLayout } from '@/hooks/useLayout';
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
  const insets = useSafeAreaInsets();
  const goBack = useGoBack();
  const hasBackButton = useHasBackButton();
  const isPageTitle = isWide && !hasBackButton;
  return (
    <View style={[!isPageTitle && styles.surface, { paddingTop: insets.top }]}>
      <View
        style={[
          styles.bar,
          isWide && styles.wideBar,
          isPageTitle && styles.pageBar,
          isPageTitle && isDesk && styles.deskPageBar,
        ]}
      >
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
  bar: { minHeight: sizes.header, flexDirection: 'row', alignItems: 'center', paddingHorizontal: space.xs },
  wideBar: { minHeight: sizes.wideHeader, paddingLeft: space.sm, paddingRight: space.lg },
  pageBar: { width: '100%', maxWidth: sizes.content, alignSelf: 'center', paddingTop: space.xl, paddingLeft: space.lg },
  deskPageBar: { paddingLeft: space.xxxl, paddingRight: space.xxxl },
  side: { minWidth: sizes.touch, flexDirection: 'row', alignItems: 'center' },
  wideSide: { gap: space.sm, marginLeft: space.md },
});

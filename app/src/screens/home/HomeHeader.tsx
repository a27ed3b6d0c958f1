import { Fill, IconButton, Inline, Wordmark } from '@/components/common';
import { SyncBadge } from '@/components/frame';
import { openSection, useAppNavigation } from '@/navigation/hooks';
import { colors, space } from '@/theme';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export function HomeHeader(): ReactElement {
  const navigation = useAppNavigation();
  const insets = useSafeAreaInsets();
  return (
    <Inline gap="xs" style={[styles.header, { paddingTop: insets.top + space.sm }]}>
      <Fill>
        <Wordmark />
      </Fill>
      <SyncBadge />
      <IconButton
        icon="account-circle-outline"
        label="Your account"
        onPress={() => openSection(navigation, 'Settings')}
      />
    </Inline>
  );
}

const styles = StyleSheet.create({
  header: { paddingLeft: space.lg, paddingRight: space.xs, backgroundColor: colors.scene },
});

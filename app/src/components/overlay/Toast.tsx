import { useOverlayStore, type ToastContent } from '@/stores/overlayStore';
import { colors, radii, shadows, sizes, space, tones } from '@/theme';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText, Icon } from '../common';

const SUCCESS_DURATION_MS = 2500;
const ERROR_DURATION_MS = 6000;

/** Sits under the header, where neither the keyboard nor the bottom bar covers it, and lets presses through. */
export function Toast({ message, isError, shownAt }: ToastContent): ReactElement {
  const insets = useSafeAreaInsets();
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
    // The toast mounts again whenever a sheet opens or closes, which must not extend its life.
    const expiresAt = shownAt + (isError ? ERROR_DURATION_MS : SUCCESS_DURATION_MS);
    const timer = setTimeout(() => useOverlayStore.setState({ toast: null }), expiresAt - Date.now());
    return () => clearTimeout(timer);
  }, [message, isError, shownAt]);

  return (
    <View style={[styles.container, { top: insets.top + sizes.wideHeader + space.sm }]}>
      <View role={isError ? 'alert' : 'status'} style={[styles.toast, isError && styles.error]}>
        <Icon name={isError ? 'alert-circle' : 'check-circle'} color={colors.card} />
        <AppText variant="strong" color={colors.card}>
          {message}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    flexDirection: 'row',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  toast: {
    flexShrink: 1,
    maxWidth: sizes.dialog,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radii.card,
    backgroundColor: colors.ink,
    boxShadow: shadows.floating,
  },
  error: { backgroundColor: tones.danger.color },
});

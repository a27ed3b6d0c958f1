import { useLayout } from '@/hooks/useLayout';
import { colors, radii, sizes, space } from '@/theme';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText, Fill, IconButton } from '../common';
import { ActionButtons, listActions, SubmitContext, type ScreenAction } from '../frame/ActionButtons';

export interface ModalPanelProps {
  title: string;
  onClose(): void;
  /** Buttons pinned under the content. The last is the main one, and Enter in a field runs it. */
  actions?: readonly ScreenAction[];
  /** `list` drops the padding; `fixed` also drops the scroll view, for content that scrolls or draws by itself. */
  layout?: 'form' | 'list' | 'fixed';
  isLarge?: boolean;
  children?: ReactNode;
}

/** A bottom sheet on a phone and a dialog from the wide breakpoint. `overlay` is drawn above it. */
export function ModalPanel({
  title,
  onClose,
  actions = [],
  layout = 'form',
  isLarge,
  overlay,
  children,
}: ModalPanelProps & { overlay?: ReactNode }): ReactElement {
  const { isWide } = useLayout();
  const insets = useSafeAreaInsets();
  const buttons = listActions(actions);
  const panelStyle = isWide
    ? [styles.dialog, isLarge && styles.largeDialog]
    : [styles.sheet, { paddingBottom: insets.bottom }];
  return (
    // Without animation, iOS can present the next modal as soon as this one closes.
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="none"
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, isWide && styles.centred, { paddingTop: insets.top + space.lg }]}
      >
        <View style={StyleSheet.absoluteFill} onStartShouldSetResponder={() => true} onResponderRelease={onClose} />
        <View style={[styles.panel, panelStyle]}>
          <View style={styles.header}>
            <Fill>
              <AppText variant="title" role="heading" numberOfLines={3}>
                {title}
              </AppText>
            </Fill>
            <IconButton icon="close" label="Close" color={colors.secondary} onPress={onClose} />
          </View>
          <SubmitContext value={buttons[buttons.length - 1]?.onPress}>
            {layout === 'fixed' ? (
              children
            ) : (
              <ScrollView
                keyboardShouldPersistTaps="handled"
                style={styles.scroll}
                contentContainerStyle={layout === 'form' ? styles.form : styles.list}
              >
                {children}
              </ScrollView>
            )}
          </SubmitContext>
          {buttons.length > 0 && (
            <View style={styles.actions}>
              <ActionButtons actions={buttons} isStretched={!isWide} />
            </View>
          )}
        </View>
        {overlay}
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  centred: { justifyContent: 'center', alignItems: 'center' },
  panel: { flexShrink: 1, backgroundColor: colors.card, overflow: 'hidden' },
  sheet: { borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet },
  dialog: { width: sizes.dialog, maxHeight: '90%', borderRadius: radii.dialog },
  largeDialog: { width: sizes.form },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.lg,
    paddingRight: space.xs,
    paddingVertical: space.sm,
  },
  scroll: { flexGrow: 0 },
  form: { gap: space.md, paddingHorizontal: space.lg, paddingBottom: space.lg },
  list: { paddingBottom: space.sm },
  actions: { padding: space.lg, paddingTop: space.sm },
});

import { useLayout } from '@/hooks/useLayout';
import { colors, radii, sizes, space } from '@/theme';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText, Fill, IconButton } from '../common';
import { ActionButtons, listActions, SubmitContext, type ScreenAction } from '../frame/ActionButtons';
import { ModalLayer } from './ModalLayer';
import { PanelScrollView } from './PanelScrollView';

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
    <ModalLayer
      label={title}
      onClose={onClose}
      style={[styles.scrim, isWide && styles.centred, { paddingTop: insets.top + space.lg }]}
    >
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
          {layout === 'fixed' ? children : <PanelScrollView isPadded={layout === 'form'}>{children}</PanelScrollView>}
        </SubmitContext>
        {buttons.length > 0 && (
          <View style={styles.actions}>
            <ActionButtons actions={buttons} isStretched={!isWide} />
          </View>
        )}
      </View>
      {overlay}
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  scrim: { justifyContent: 'flex-end', backgroundColor: colors.scrim },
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
    paddingTop: space.sm,
    paddingBottom: space.xs,
  },
  actions: { padding: space.lg, paddingTop: space.md },
});

import { colors, radii, shadows, sizes, space } from '@/theme';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View, type LayoutRectangle } from 'react-native';
import { ModalLayer } from './ModalLayer';

interface PopoverProps {
  label: string;
  /** The frame of the button that opened it, in window coordinates. */
  anchor: LayoutRectangle;
  onClose(): void;
  children: ReactNode;
}

/** Opens below `anchor`, or above it in the lower half of the window, with their right edges aligned. */
export function Popover({ label, anchor, onClose, children }: PopoverProps): ReactElement {
  const windowSize = useWindowDimensions();
  const opensBelow = anchor.y < windowSize.height / 2;
  const offset = opensBelow ? anchor.y + anchor.height : windowSize.height - anchor.y;
  const right = Math.max(space.lg, windowSize.width - anchor.x - anchor.width);
  const maxHeight = windowSize.height - offset - space.lg;
  return (
    <ModalLayer label={label} onClose={onClose}>
      <View style={[styles.popover, { right, maxHeight }, opensBelow ? { top: offset } : { bottom: offset }]}>
        <ScrollView keyboardShouldPersistTaps="handled">{children}</ScrollView>
      </View>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  popover: {
    position: 'absolute',
    width: sizes.popover,
    paddingVertical: space.sm,
    borderRadius: radii.card,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
});

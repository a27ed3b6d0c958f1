import type { ReactElement, ReactNode } from 'react';
import { Keyboard, KeyboardAvoidingView, Modal, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

interface ModalLayerProps {
  label: string;
  /** Called for Escape, Android's Back button, VoiceOver's escape gesture and a press outside the children. */
  onClose(): void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Covers the whole window and keeps its children clear of the keyboard. */
export function ModalLayer({ label, onClose, style, children }: ModalLayerProps): ReactElement {
  // iOS's number pad has no Done key, so it is closed by pressing outside it. That must not discard the typed text.
  const handleScrimPress = (): void => (Keyboard.isVisible() ? Keyboard.dismiss() : onClose());
  return (
    // Without animation, iOS can present the next modal as soon as this one closes.
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="none"
      supportedOrientations={['portrait', 'landscape']}
      aria-label={label}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" onAccessibilityEscape={onClose} style={[styles.layer, style]}>
        <View
          testID="scrim"
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={handleScrimPress}
        />
        {children}
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1 },
});

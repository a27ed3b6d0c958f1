import { useAction, type Action } from '@/hooks/useAction';
import { opacities } from '@/theme';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'onPress' | 'style' | 'children'> {
  onPress: Action;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of everything pressable: it dims while pressed and shows any failure of `onPress`. */
export function Touchable({ onPress, style, disabled, ...pressableProps }: TouchableProps): ReactElement {
  const { run } = useAction(onPress);
  return (
    <Pressable
      role="button"
      {...pressableProps}
      disabled={disabled}
      onPress={run}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: opacities.pressed },
  disabled: { opacity: opacities.disabled },
});

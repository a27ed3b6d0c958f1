import { useAction, type Action } from '@/hooks/useAction';
import { useHover } from '@/hooks/useHover';
import { opacities } from '@/theme';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'onPress' | 'style' | 'children'> {
  onPress: Action;
  /** The background while a pointer is over it. */
  hoverColor?: string;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of everything pressable: it dims while pressed and shows any failure of `onPress`. */
export function Touchable({ onPress, hoverColor, style, disabled, ...pressableProps }: TouchableProps): ReactElement {
  const { run } = useAction(onPress);
  const { isHovered, hoverHandlers } = useHover();
  const hoverStyle = isHovered && !disabled && { backgroundColor: hoverColor };
  return (
    <Pressable
      role="button"
      {...(hoverColor ? hoverHandlers : {})}
      {...pressableProps}
      disabled={disabled}
      onPress={run}
      style={({ pressed }) => [style, hoverStyle, pressed && styles.pressed, disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: opacities.pressed },
  disabled: { opacity: opacities.disabled },
});

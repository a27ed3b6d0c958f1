import type { Action } from '@/hooks/useAction';
import { colors, hoverColors, radii, sizes, space } from '@/theme';
import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Divider } from 'react-native-paper';
import { Touchable } from './Touchable';

interface CardProps {
  onPress?: Action;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

function Surface({ onPress, style, children }: CardProps): ReactElement {
  return onPress ? (
    <Touchable onPress={onPress} hoverColor={hoverColors.plain} style={[styles.surface, style]}>
      {children}
    </Touchable>
  ) : (
    <View style={[styles.surface, style]}>{children}</View>
  );
}

/** A padded white card that spaces its children. */
export function Card({ style, ...props }: CardProps): ReactElement {
  return <Surface {...props} style={[styles.padded, style]} />;
}

/** A white card without padding, with a hairline between its children. */
export function RowCard({ children, ...props }: CardProps): ReactElement {
  return (
    <Surface {...props}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <View key={child.key}>
            {index > 0 && <Divider bold />}
            {child}
          </View>
        ))}
    </Surface>
  );
}

const styles = StyleSheet.create({
  surface: {
    backgroundColor: colors.card,
    borderRadius: radii.card,
    borderWidth: sizes.border,
    borderColor: colors.border,
    overflow: 'hidden',
  },
  padded: { padding: space.lg, gap: space.md },
});

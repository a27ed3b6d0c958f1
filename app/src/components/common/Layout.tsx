import { sizes, space } from '@/theme';
import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

interface LayoutProps {
  gap?: keyof typeof space;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** Children one above another. */
export function Stack({ gap = 'md', style, children }: LayoutProps): ReactElement {
  return <View style={[{ gap: space[gap] }, style]}>{children}</View>;
}

/** Children side by side, centred vertically. */
export function Inline({
  gap = 'sm',
  wraps,
  isSpread,
  style,
  children,
}: LayoutProps & { wraps?: boolean; isSpread?: boolean }): ReactElement {
  return (
    <View style={[styles.inline, wraps && styles.wrap, isSpread && styles.spread, { gap: space[gap] }, style]}>
      {children}
    </View>
  );
}

/** Takes the remaining space in a row or a column. */
export function Fill({ style, children }: Omit<LayoutProps, 'gap'>): ReactElement {
  return <View style={[styles.fill, style]}>{children}</View>;
}

/** Equal columns that wrap when they would be narrower than `minWidth`. */
export function Columns({
  gap = 'md',
  minWidth = sizes.fieldColumn,
  style,
  children,
}: LayoutProps & { minWidth?: number }): ReactElement {
  return (
    <View style={[styles.columns, { gap: space[gap] }, style]}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child) => (
          <View key={child.key} style={[styles.column, { flexBasis: minWidth }]}>
            {child}
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  inline: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
  fill: { flex: 1, minWidth: 0 },
  columns: { flexDirection: 'row', flexWrap: 'wrap' },
  column: { flexGrow: 1, flexShrink: 1, minWidth: 0 },
});

import { colors, sizes, space } from '@/theme';
import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

/** A sheet's scrolling body. When it overflows, hairlines mark its edges and it takes focus, for scrolling by keyboard. */
export function PanelScrollView({ isPadded, children }: { isPadded: boolean; children: ReactNode }): ReactElement {
  const [frameHeight, setFrameHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const overflows = contentHeight > frameHeight + sizes.border;
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      tabIndex={overflows ? 0 : undefined}
      onLayout={({ nativeEvent }) => setFrameHeight(nativeEvent.layout.height)}
      onContentSizeChange={(_width, height) => setContentHeight(height)}
      style={[styles.scroll, overflows && styles.overflowing]}
      contentContainerStyle={isPadded ? styles.form : styles.list}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0 },
  overflowing: { borderTopWidth: sizes.border, borderBottomWidth: sizes.border, borderColor: colors.border },
  form: { gap: space.md, padding: space.lg, paddingTop: space.sm },
  list: { paddingBottom: space.sm },
});

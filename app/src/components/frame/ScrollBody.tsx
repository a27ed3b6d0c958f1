import { usePageWidthStyle } from '@/hooks/usePageWidthStyle';
import { sizes, space } from '@/theme';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

/** A padded, scrolling column. `isNarrow` limits it to a form's width. */
export function ScrollBody({ isNarrow, children }: { isNarrow?: boolean; children: ReactNode }): ReactElement {
  const pageWidthStyle = usePageWidthStyle();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[pageWidthStyle, styles.content, isNarrow && styles.narrow]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: space.lg, paddingTop: space.lg, paddingBottom: space.xxxl },
  narrow: { maxWidth: sizes.form },
});

import { usePageWidthStyle } from '@/hooks/usePageWidthStyle';
import { sizes, space } from '@/theme';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

interface ScrollBodyProps {
  /** Limits the column to a form's width. */
  isNarrow?: boolean;
  /** Leaves padding and spacing to the children. */
  isFullBleed?: boolean;
  children: ReactNode;
}

/** A padded, scrolling column. */
export function ScrollBody({ isNarrow, isFullBleed, children }: ScrollBodyProps): ReactElement {
  const pageWidthStyle = usePageWidthStyle();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={!isFullBleed && [pageWidthStyle, styles.content, isNarrow && styles.narrow]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: space.lg, paddingTop: space.lg, paddingBottom: space.xxxl },
  narrow: { maxWidth: sizes.form },
});

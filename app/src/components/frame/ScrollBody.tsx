import { useLayout } from '@/hooks/useLayout';
import { sizes, space } from '@/theme';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

/** A padded, scrolling column. `isNarrow` limits it to a form's width. */
export function ScrollBody({ isNarrow, children }: { isNarrow?: boolean; children: ReactNode }): ReactElement {
  const { isDesk } = useLayout();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, isDesk && styles.deskContent, isNarrow && styles.narrow]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: sizes.content,
    alignSelf: 'center',
    gap: space.lg,
    padding: space.lg,
    paddingBottom: space.xxxl,
  },
  deskContent: { paddingHorizontal: space.xxxl },
  narrow: { maxWidth: sizes.form },
});

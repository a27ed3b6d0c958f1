import { sizes, space } from '@/theme';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useLayout } from './useLayout';

/** The width and side margins of a page. Its title, tabs and content share them, so their edges line up. */
export function usePageWidthStyle(): StyleProp<ViewStyle> {
  const { isDesk } = useLayout();
  return [styles.page, isDesk && styles.deskPage];
}

const styles = StyleSheet.create({
  page: { width: '100%', maxWidth: sizes.content, alignSelf: 'center', paddingHorizontal: space.lg },
  deskPage: { paddingHorizontal: space.xxxl },
});

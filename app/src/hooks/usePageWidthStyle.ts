import { sizes, space } from '@/theme';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useLayout } from './useLayout';

/** The width and side margins of a page. Its title, tabs and content share them, so their edges line up. */
export function usePageWidthStyle(): StyleProp<ViewStyle> {
  const { isDesk } = useLayout();
  return isDesk ? styles.deskPage : styles.page;
}

const centredColumn: ViewStyle = { width: '100%', maxWidth: sizes.content, alignSelf: 'center' };

const styles = StyleSheet.create({
  page: { ...centredColumn, paddingHorizontal: space.lg },
  deskPage: { ...centredColumn, paddingHorizontal: space.xxxl },
});

import { breakpoints } from '@/theme';
import { useWindowDimensions } from 'react-native';

export interface Layout {
  /** From 768: a sidebar, tables and dialogs. */
  isWide: boolean;
  /** From 1100: room for three columns. */
  isDesk: boolean;
}

export function useLayout(): Layout {
  const { width } = useWindowDimensions();
  return { isWide: width >= breakpoints.wide, isDesk: width >= breakpoints.desk };
}

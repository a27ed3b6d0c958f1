import { breakpoints } from '@/theme';
import { useWindowDimensions } from 'react-native';

export interface Layout {
  /** Under 375: buttons that share a row have no room for icons. */
  isNarrow: boolean;
  /** From 768: a sidebar, tables and dialogs. */
  isWide: boolean;
  /** From 1100: room for three columns. */
  isDesk: boolean;
}

export function useLayout(): Layout {
  const { width } = useWindowDimensions();
  return { isNarrow: width < breakpoints.narrow, isWide: width >= breakpoints.wide, isDesk: width >= breakpoints.desk };
}

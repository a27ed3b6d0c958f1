import { useLayout } from '@/hooks/useLayout';
import { useNavigation } from '@react-navigation/native';
import { createContext, useContext } from 'react';
import type { AppSection } from './feature';
import type { AppNavigation, SectionName, SectionParams } from './types';

/** The section whose screen is rendering, or null inside a stack screen. */
export const SectionContext = createContext<AppSection | null>(null);

export function useAppNavigation(): AppNavigation {
  return useNavigation<AppNavigation>();
}

export function openSection(
  navigation: Pick<AppNavigation, 'navigate'>,
  screen: SectionName,
  params?: SectionParams,
): void {
  navigation.navigate('Sections', { screen, params }, { pop: true });
}

/** Returns to the previous screen, or to Home when the screen was opened by its address. */
export function useGoBack(): () => void {
  const navigation = useAppNavigation();
  return () => (navigation.canGoBack() ? navigation.goBack() : openSection(navigation, 'Home'));
}

export function useIsSection(): boolean {
  return useContext(SectionContext) !== null;
}

/** A section has no back button, except on a phone when it was opened from More. */
export function useHasBackButton(): boolean {
  const section = useContext(SectionContext);
  const { isWide } = useLayout();
  return !section || (!isWide && !section.isTab);
}

import { useUser } from '@/hooks/useAccount';
import { createContext, useContext } from 'react';
import { isAvailableTo, type AppFeature, type RoleLimited } from './feature';

/** Provided by the navigator, so that screens need not import the features that import them. */
export const FeaturesContext = createContext<readonly AppFeature[]>([]);

/** Collects one kind of entry from every feature, in feature order, for the signed-in role. */
export function useFeatureEntries<Entry extends RoleLimited>(
  selectEntries: (feature: AppFeature) => readonly Entry[] | undefined,
): Entry[] {
  const { role } = useUser();
  return useContext(FeaturesContext)
    .flatMap((feature) => selectEntries(feature) ?? [])
    .filter((entry) => isAvailableTo(role, entry));
}

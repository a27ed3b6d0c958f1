import type { AppFeature } from '@/navigation/feature';

export const moneyFeature: AppFeature = {};

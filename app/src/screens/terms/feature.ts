import type { AppFeature } from '@/navigation/feature';

export const termsFeature: AppFeature = {};

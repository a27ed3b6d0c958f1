import type { AppFeature } from '@/navigation/feature';

export const safetyFeature: AppFeature = {};

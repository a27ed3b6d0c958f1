import type { AppFeature } from '@/navigation/feature';

export const drawingsFeature: AppFeature = {};

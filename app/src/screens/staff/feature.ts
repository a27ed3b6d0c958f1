import type { AppFeature } from '@/navigation/feature';

export const staffFeature: AppFeature = {};

import type { AppFeature } from '@/navigation/feature';

export const scheduleFeature: AppFeature = {};

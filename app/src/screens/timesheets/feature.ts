import type { AppFeature } from '@/navigation/feature';

export const timesheetsFeature: AppFeature = {};

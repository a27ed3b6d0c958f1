import type { AppFeature } from '@/navigation/feature';

export const siteFeature: AppFeature = {};

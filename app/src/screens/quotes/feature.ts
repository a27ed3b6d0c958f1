import type { AppFeature } from '@/navigation/feature';

export const quotesFeature: AppFeature = {};

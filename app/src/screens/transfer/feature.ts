import type { AppFeature } from '@/navigation/feature';

export const transferFeature: AppFeature = {};

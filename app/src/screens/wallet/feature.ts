import type { AppFeature } from '@/navigation/feature';

export const walletFeature: AppFeature = {};

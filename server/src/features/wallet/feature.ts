import type { ServerFeature } from '../feature';

export const walletFeature: ServerFeature = {};

import type { ServerFeature } from '../feature';

export const transferFeature: ServerFeature = {};

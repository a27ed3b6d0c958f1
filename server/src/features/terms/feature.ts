import type { ServerFeature } from '../feature';

export const termsFeature: ServerFeature = {};

import type { ServerFeature } from '../feature';

export const postcodesFeature: ServerFeature = {};

import type { ServerFeature } from '../feature';

export const timesheetsFeature: ServerFeature = {};

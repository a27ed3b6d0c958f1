import type { ServerFeature } from '../feature';
import './tables';

export const staffFeature: ServerFeature = {};

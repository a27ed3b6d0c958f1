import type { ServerFeature } from '../feature';
import './tables';

export const scheduleFeature: ServerFeature = {};

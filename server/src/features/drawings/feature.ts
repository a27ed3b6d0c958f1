import type { ServerFeature } from '../feature';
import './tables';

export const drawingsFeature: ServerFeature = {};

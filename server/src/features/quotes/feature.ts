import type { ServerFeature } from '../feature';
import './tables';

export const quotesFeature: ServerFeature = {};

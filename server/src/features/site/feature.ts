import type { ServerFeature } from '../feature';
import './tables';

export const siteFeature: ServerFeature = {};

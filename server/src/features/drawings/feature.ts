import type { ServerFeature } from '../feature';
import './tables';
import { registerViewerScript } from './viewerScript';

export const drawingsFeature: ServerFeature = { registerRoutes: registerViewerScript };

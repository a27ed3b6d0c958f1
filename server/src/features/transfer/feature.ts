import { IMPORT_COLLECTIONS } from '@soleboard/core/transfer/importer';
import type { ServerFeature } from '../feature';
import { registerExportRoutes } from './exportRoutes';
import { registerImportRoute } from './importRoute';

export const transferFeature: ServerFeature = {
  registerRoutes(api) {
    for (const collection of IMPORT_COLLECTIONS) registerImportRoute(api, collection);
    registerExportRoutes(api);
  },
};

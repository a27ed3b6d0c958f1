import type { ImportCollection } from '@soleboard/core/transfer/importer';

export type TransferRoutes = {
  Transfer: undefined;
  Import: { collection: ImportCollection };
};

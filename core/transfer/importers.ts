import { clientImporter } from './clientImporter';
import type { ImportCollection, Importer } from './importer';
import { priceImporter } from './priceImporter';

export const importers: { [Name in ImportCollection]: Importer<Name> } = {
  clients: clientImporter,
  prices: priceImporter,
};

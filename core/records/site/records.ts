import { scaffoldDefinition } from './scaffold';

export const siteRecords = { scaffolds: scaffoldDefinition };

import type { DocumentAddress } from '@/services/documentService';

export type SettingsRoutes = {
  CompanySettings: undefined;
  Sync: undefined;
  Document: DocumentAddress;
};

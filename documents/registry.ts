import { tones } from '@soleboard/core/brand/tokens';
import type { TDocumentDefinitions } from 'pdfmake/interfaces';
import { drawingsDocuments } from './drawings/documents';
import { moneyDocuments } from './money/documents';
import { quotesDocuments } from './quotes/documents';
import { safetyDocuments } from './safety/documents';
import { siteDocuments } from './site/documents';
import { termsDocuments } from './terms/documents';
import { timesheetsDocuments } from './timesheets/documents';
import { walletDocuments } from './wallet/documents';

/** Each builder is a pure function from JSON data to a definition. An `image` node names a media key found in that data. */
const builders = {
  ...drawingsDocuments,
  ...quotesDocuments,
  ...termsDocuments,
  ...siteDocuments,
  ...moneyDocuments,
  ...safetyDocuments,
  ...timesheetsDocuments,
  ...walletDocuments,
};

type Builders = typeof builders;

/** Serialisable, so it can cross to a worker thread or wait in a mail task. */
export type DocumentRequest = {
  [Kind in keyof Builders]: { kind: Kind; data: Parameters<Builders[Kind]>[0]; filename: string; watermark?: string };
}[keyof Builders];

/** JPEG or PNG data URLs, by media key. */
export type DocumentImages = Record<string, string>;

export function buildDefinition(request: DocumentRequest, images: DocumentImages): TDocumentDefinitions {
  const build = builders[request.kind] as (data: DocumentRequest['data']) => TDocumentDefinitions;
  const definition = build(request.data);
  const watermark = request.watermark
    ? { text: request.watermark, color: tones.danger.color, opacity: 0.16, bold: true }
    : definition.watermark;
  return { ...definition, watermark, images };
}

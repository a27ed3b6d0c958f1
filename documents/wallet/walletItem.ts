import type { Letterhead } from '@soleboard/core/records/parties';
import type { RecordOf } from '@soleboard/core/records/registry';
import { formatDate } from '@soleboard/core/rules/calendar';
import { walletKinds } from '@soleboard/core/wallet/entries';
import type { Content, TDocumentDefinitions } from 'pdfmake/interfaces';
import { buildA4Document, CONTENT_WIDTH, pointSizes } from '../parts/page';
import { buildFactTable } from '../parts/tables';

const PHOTO_HEIGHT = 480;

/** Presents a wallet item whose attachment, if any, is a photo. */
export function buildWalletItemDocument({
  item,
  company,
}: {
  item: RecordOf<'walletItems'>;
  company: Letterhead;
}): TDocumentDefinitions {
  const { label, issuerLabel, referenceLabel } = walletKinds[item.kind];
  const facts: [string, string][] = [
    [issuerLabel, item.issuer],
    [referenceLabel, item.reference],
    ['Expiry date', item.expires ? formatDate(item.expires) : 'None'],
  ];
  const content: Content[] = [
    { text: item.title, bold: true, fontSize: pointSizes.name, margin: [0, 0, 0, 6] },
    buildFactTable(facts.filter(([, value]) => value !== '')),
  ];
  if (item.fileKey) {
    content.push({
      image: item.fileKey,
      fit: [CONTENT_WIDTH, PHOTO_HEIGHT],
      alignment: 'center',
      margin: [0, 16, 0, 0],
    });
  }
  return buildA4Document({ company, title: label, reference: '', content });
}

import { deburr } from 'lodash-es';
import { findMediaRow } from '../../media/storage';
import type { RecordBehaviour } from '../../records/behaviour';
import type { ServerFeature } from '../feature';
import { registerWalletPageRoutes } from './pageRoutes';
import { registerShareRoutes } from './shareRoutes';
import './tables';

const walletItemBehaviour: RecordBehaviour<'walletItems'> = {
  async prepareWrite(transaction, { input: { fileKey } }) {
    const file = fileKey ? await findMediaRow(transaction, fileKey) : undefined;
    return { fileType: file?.contentType === 'application/pdf' ? 'pdf' : 'photo' };
  },

  async buildDocument(records, item) {
    const filename = `${deburr(item.title).match(/\w+/g)?.join('-') ?? 'Document'}.pdf`;
    if (item.fileKey && item.fileType === 'pdf') return { filename, mediaKey: item.fileKey };
    const { company } = await records.getParties(null);
    return { kind: 'walletItem', data: { item, company }, filename };
  },
};

export const walletFeature: ServerFeature = {
  behaviours: { walletItems: walletItemBehaviour },
  registerRoutes(api) {
    registerShareRoutes(api);
    registerWalletPageRoutes(api);
  },
};

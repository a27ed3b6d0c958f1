import { buildWalletItemDocument } from './walletItem';

export const walletDocuments = { walletItem: buildWalletItemDocument };

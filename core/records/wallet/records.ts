import { walletItemDefinition } from './walletItem';
import { walletLinkDefinition } from './walletLink';

export const walletRecords = { walletItems: walletItemDefinition, walletLinks: walletLinkDefinition };

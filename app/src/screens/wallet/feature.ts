import type { AppFeature } from '@/navigation/feature';
import { createLazyComponent } from '@/navigation/lazyComponent';
import { OFFICE_ROLES } from '@soleboard/core/records/roles';
import { WalletAlert } from './WalletAlert';

export const walletFeature: AppFeature = {
  parentSection: 'Wallet',
  sections: [
    {
      name: 'Wallet',
      icon: 'wallet-outline',
      roles: OFFICE_ROLES,
      component: createLazyComponent(() => import('./WalletScreen'), 'WalletScreen'),
    },
  ],
  screens: {
    WalletItem: {
      path: 'wallet/document/:walletItemId?',
      roles: OFFICE_ROLES,
      component: createLazyComponent(() => import('./WalletItemScreen'), 'WalletItemScreen'),
    },
  },
  homeBlocks: [{ key: 'walletExpiry', slot: 'alert', roles: OFFICE_ROLES, component: WalletAlert }],
};

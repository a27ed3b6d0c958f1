import type { AppFeature } from '@/navigation/feature';
import { createLazyComponent } from '@/navigation/lazyComponent';
import { OFFICE_ROLES } from '@soleboard/core/records/roles';

export const transferFeature: AppFeature = {
  parentSection: 'Settings',
  screens: {
    Transfer: {
      path: 'settings/data',
      roles: OFFICE_ROLES,
      component: createLazyComponent(() => import('./TransferScreen'), 'TransferScreen'),
    },
    Import: {
      path: 'settings/import/:collection',
      roles: OFFICE_ROLES,
      component: createLazyComponent(() => import('./ImportScreen'), 'ImportScreen'),
    },
  },
  settingsLinks: [
    {
      label: 'Import and export',
      hint: 'Bring in clients and prices, or download everything',
      icon: 'swap-vertical',
      roles: OFFICE_ROLES,
      open: (navigation) => navigation.navigate('Transfer'),
    },
  ],
};

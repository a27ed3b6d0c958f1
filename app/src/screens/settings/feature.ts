import type { AppFeature } from '@/navigation/feature';
import { createLazyComponent } from '@/navigation/lazyComponent';
import { OWNER_ROLES } from '@soleboard/core/records/roles';

export const settingsFeature: AppFeature = {
  sections: [
    {
      name: 'Settings',
      icon: 'cog-outline',
      component: createLazyComponent(() => import('./SettingsScreen'), 'SettingsScreen'),
    },
    {
      name: 'More',
      icon: 'view-grid-outline',
      isTab: true,
      component: createLazyComponent(() => import('./MoreScreen'), 'MoreScreen'),
    },
  ],
  screens: {
    CompanySettings: {
      path: 'settings/company',
      parentSection: 'Settings',
      roles: OWNER_ROLES,
      component: createLazyComponent(() => import('./CompanySettingsScreen'), 'CompanySettingsScreen'),
    },
    Sync: { path: 'sync', component: createLazyComponent(() => import('../sync/SyncScreen'), 'SyncScreen') },
    Document: {
      path: 'pdf/:collection/:id',
      component: createLazyComponent(() => import('../documents/DocumentScreen'), 'DocumentScreen'),
    },
  },
};

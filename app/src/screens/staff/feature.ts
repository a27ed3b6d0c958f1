import type { AppFeature } from '@/navigation/feature';
import { createLazyComponent } from '@/navigation/lazyComponent';
import { OWNER_ROLES } from '@soleboard/core/records/roles';

export const staffFeature: AppFeature = {
  parentSection: 'Settings',
  screens: {
    Staff: {
      path: 'settings/staff',
      roles: OWNER_ROLES,
      component: createLazyComponent(() => import('./StaffScreen'), 'StaffScreen'),
    },
    Person: {
      path: 'settings/person/:userId?',
      roles: OWNER_ROLES,
      component: createLazyComponent(() => import('./PersonScreen'), 'PersonScreen'),
    },
  },
  settingsLinks: [
    {
      label: 'Staff',
      hint: 'Invites, roles, labourers and the default inspector',
      icon: 'account-group-outline',
      roles: OWNER_ROLES,
      open: (navigation) => navigation.navigate('Staff'),
    },
  ],
};

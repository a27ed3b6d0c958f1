import type { AppFeature } from '@/navigation/feature';
import { createLazyComponent } from '@/navigation/lazyComponent';
import { OFFICE_ROLES } from '@soleboard/core/records/roles';

export const jobsFeature: AppFeature = {
  parentSection: 'Jobs',
  sections: [
    {
      name: 'Jobs',
      icon: 'briefcase-outline',
      isTab: true,
      component: createLazyComponent(() => import('./JobsScreen'), 'JobsScreen'),
    },
  ],
  screens: {
    Job: { path: 'jobs/:jobId', component: createLazyComponent(() => import('./JobScreen'), 'JobScreen') },
    JobForm: {
      path: 'job-form/:jobId?',
      roles: OFFICE_ROLES,
      component: createLazyComponent(() => import('./JobFormScreen'), 'JobFormScreen'),
    },
    Clients: {
      path: 'clients',
      roles: OFFICE_ROLES,
      component: createLazyComponent(() => import('./ClientsScreen'), 'ClientsScreen'),
    },
    ClientForm: {
      path: 'client/:clientId?',
      roles: OFFICE_ROLES,
      component: createLazyComponent(() => import('./ClientFormScreen'), 'ClientFormScreen'),
    },
  },
  shortcuts: [
    {
      label: 'Add job',
      icon: 'plus',
      tone: 'brand',
      roles: OFFICE_ROLES,
      open: (navigation) => navigation.navigate('JobForm'),
    },
  ],
};

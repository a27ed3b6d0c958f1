import type { AppFeature } from '@/navigation/feature';
import { createLazyComponent } from '@/navigation/lazyComponent';
import { OFFICE_ROLES, OWNER_ROLES } from '@soleboard/core/records/roles';

export const termsFeature: AppFeature = {
  parentSection: 'Settings',
  screens: {
    HireTerms: {
      path: 'jobs/:jobId/hire-terms/:termsId',
      parentSection: 'Jobs',
      roles: OFFICE_ROLES,
      component: createLazyComponent(() => import('./HireTermsScreen'), 'HireTermsScreen'),
    },
    TermsTemplates: {
      path: 'settings/hire-terms',
      roles: OWNER_ROLES,
      component: createLazyComponent(() => import('./TermsTemplatesScreen'), 'TermsTemplatesScreen'),
    },
    TermsTemplate: {
      path: 'settings/hire-terms-template/:templateId?',
      roles: OWNER_ROLES,
      component: createLazyComponent(() => import('./TermsTemplateScreen'), 'TermsTemplateScreen'),
    },
  },
  jobTabs: [
    {
      key: 'terms',
      label: 'Hire terms',
      roles: OFFICE_ROLES,
      component: createLazyComponent(() => import('./JobTermsTab'), 'JobTermsTab'),
    },
  ],
  settingsLinks: [
    {
      label: 'Hire terms',
      hint: 'The wording that private and business clients sign',
      icon: 'file-sign',
      roles: OWNER_ROLES,
      open: (navigation) => navigation.navigate('TermsTemplates'),
    },
  ],
};

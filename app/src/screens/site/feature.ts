import type { AppFeature, AppSection } from '@/navigation/feature';
import { createLazyComponent } from '@/navigation/lazyComponent';
import { HANDOVER_ROLES } from '@soleboard/core/records/site/handover';
import { INSPECTING_ROLES } from '@soleboard/core/records/site/inspection';
import { SiteEffects } from './SiteEffects';
import { InspectionsPanel, InspectionsTile } from './due/HomeBlocks';

const inspectionsSection: AppSection = {
  name: 'Inspections',
  icon: 'clipboard-check-outline',
  component: createLazyComponent(() => import('./due/InspectionsScreen'), 'InspectionsScreen'),
};

export const siteFeature: AppFeature = {
  parentSection: 'Inspections',
  Effects: SiteEffects,
  sections: [
    { ...inspectionsSection, roles: ['inspector'], isTab: true },
    { ...inspectionsSection, roles: ['owner', 'manager', 'lead'] },
  ],
  screens: {
    Scaffold: {
      path: 'scaffolds/:scaffoldId',
      component: createLazyComponent(() => import('./scaffold/ScaffoldScreen'), 'ScaffoldScreen'),
    },
    ScaffoldForm: {
      path: 'scaffold-form/:jobId/:scaffoldId?',
      component: createLazyComponent(() => import('./scaffold/ScaffoldFormScreen'), 'ScaffoldFormScreen'),
    },
    HandoverForm: {
      path: 'hand-over/:scaffoldId',
      roles: HANDOVER_ROLES,
      component: createLazyComponent(() => import('./handover/HandoverFormScreen'), 'HandoverFormScreen'),
    },
    Handover: {
      path: 'handovers/:handoverId',
      component: createLazyComponent(() => import('./handover/HandoverScreen'), 'HandoverScreen'),
    },
    InspectionForm: {
      path: 'inspect/:scaffoldId',
      roles: INSPECTING_ROLES,
      component: createLazyComponent(() => import('./inspection/InspectionFormScreen'), 'InspectionFormScreen'),
    },
    Inspection: {
      path: 'inspections/:inspectionId',
      component: createLazyComponent(() => import('./inspection/InspectionScreen'), 'InspectionScreen'),
    },
    ScanTag: { path: 'scan', component: createLazyComponent(() => import('./ScanTagScreen'), 'ScanTagScreen') },
    InspectionReminders: {
      path: 'settings/reminders',
      parentSection: 'Settings',
      roles: INSPECTING_ROLES,
      component: createLazyComponent(() => import('./RemindersScreen'), 'RemindersScreen'),
    },
  },
  jobTabs: [
    {
      key: 'scaffolds',
      label: 'Scaffolds',
      component: createLazyComponent(() => import('./scaffold/ScaffoldsTab'), 'ScaffoldsTab'),
    },
    {
      key: 'inspections',
      label: 'Inspections',
      component: createLazyComponent(() => import('./inspection/InspectionsTab'), 'InspectionsTab'),
    },
    { key: 'photos', label: 'Photos', component: createLazyComponent(() => import('./photos/PhotosTab'), 'PhotosTab') },
  ],
  homeBlocks: [
    { key: 'inspections-tile', slot: 'tile', component: InspectionsTile },
    { key: 'inspections-panel', slot: 'panel', component: InspectionsPanel },
  ],
  shortcuts: [
    { label: 'Scan tag', icon: 'qrcode-scan', tone: 'hire', open: (navigation) => navigation.navigate('ScanTag') },
  ],
  settingsLinks: [
    {
      label: 'Inspection reminders',
      hint: 'Your 08:00 notification and e-mail',
      icon: 'bell-outline',
      isPersonal: true,
      roles: INSPECTING_ROLES,
      open: (navigation) => navigation.navigate('InspectionReminders'),
    },
  ],
};

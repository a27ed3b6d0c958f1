import type { AppFeature } from '@/navigation/feature';
import { openSection } from '@/navigation/hooks';
import { createLazyComponent } from '@/navigation/lazyComponent';

export const safetyFeature: AppFeature = {
  parentSection: 'Safety',
  sections: [
    {
      name: 'Safety',
      icon: 'shield-check-outline',
      component: createLazyComponent(() => import('./hub/SafetyHubScreen'), 'SafetyHubScreen'),
    },
  ],
  screens: {
    SafetyList: {
      path: 'safety/list/:kind',
      component: createLazyComponent(() => import('./hub/SafetyListScreen'), 'SafetyListScreen'),
    },
    NewSafetyDoc: {
      path: 'safety/new/:kind',
      component: createLazyComponent(() => import('./form/NewSafetyDocScreen'), 'NewSafetyDocScreen'),
    },
    SafetyDoc: {
      path: 'safety/documents/:safetyDocId',
      component: createLazyComponent(() => import('./document/SafetyDocScreen'), 'SafetyDocScreen'),
    },
    EquipmentRegister: {
      path: 'safety/registers/:register',
      component: createLazyComponent(() => import('./equipment/EquipmentRegisterScreen'), 'EquipmentRegisterScreen'),
    },
    EquipmentItem: {
      path: 'safety/equipment/:equipmentItemId',
      component: createLazyComponent(() => import('./equipment/EquipmentItemScreen'), 'EquipmentItemScreen'),
    },
    TrainingMatrix: {
      path: 'safety/training',
      component: createLazyComponent(() => import('./training/TrainingMatrixScreen'), 'TrainingMatrixScreen'),
    },
    RescuePlan: {
      path: 'settings/rescue-plan',
      parentSection: 'Settings',
      component: createLazyComponent(() => import('./RescuePlanScreen'), 'RescuePlanScreen'),
    },
  },
  jobTabs: [
    {
      key: 'safety',
      label: 'Safety',
      component: createLazyComponent(() => import('./hub/JobSafetyTab'), 'JobSafetyTab'),
    },
  ],
  shortcuts: [
    {
      label: 'Safety',
      icon: 'shield-check-outline',
      tone: 'warning',
      open: (navigation) => openSection(navigation, 'Safety'),
    },
  ],
  settingsLinks: [
    {
      label: 'Rescue plan',
      hint: 'Added word for word to every RAMS',
      icon: 'lifebuoy',
      open: (navigation) => navigation.navigate('RescuePlan'),
    },
  ],
};

import type { AppFeature } from '@/navigation/feature';
import { createLazyComponent } from '@/navigation/lazyComponent';
import { OFFICE_ROLES, OWNER_ROLES } from '@soleboard/core/records/roles';

export const drawingsFeature: AppFeature = {
  parentSection: 'Jobs',
  screens: {
    NewDrawing: {
      path: 'jobs/:jobId/new-drawing',
      roles: OFFICE_ROLES,
      component: createLazyComponent(() => import('./NewDrawingScreen'), 'NewDrawingScreen'),
    },
    Drawing: {
      path: 'drawings/:drawingId',
      component: createLazyComponent(() => import('./DrawingScreen'), 'DrawingScreen'),
    },
    LoadList: {
      path: 'drawings/:drawingId/load-list',
      component: createLazyComponent(() => import('./loadList/LoadListScreen'), 'LoadListScreen'),
    },
    LayherParts: {
      path: 'settings/layher-parts',
      parentSection: 'Settings',
      roles: OWNER_ROLES,
      component: createLazyComponent(() => import('./layherParts/LayherPartsScreen'), 'LayherPartsScreen'),
    },
  },
  settingsLinks: [
    {
      label: 'Layher parts',
      hint: 'Your own part numbers and weights for load lists',
      icon: 'format-list-numbered',
      roles: OWNER_ROLES,
      open: (navigation) => navigation.navigate('LayherParts'),
    },
  ],
  jobTabs: [
    {
      key: 'drawings',
      label: 'Drawings',
      component: createLazyComponent(() => import('./JobDrawingsTab'), 'JobDrawingsTab'),
    },
  ],
  shortcuts: [
    {
      label: 'Draw',
      icon: 'pencil-ruler',
      tone: 'info',
      roles: OFFICE_ROLES,
      openForJob: (navigation, jobId) => navigation.navigate('NewDrawing', { jobId }),
    },
  ],
};

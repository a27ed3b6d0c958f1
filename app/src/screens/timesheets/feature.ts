import type { AppFeature } from '@/navigation/feature';
import { createLazyComponent } from '@/navigation/lazyComponent';

export const timesheetsFeature: AppFeature = {
  parentSection: 'Timesheets',
  sections: [
    {
      name: 'Timesheets',
      icon: 'clock-outline',
      component: createLazyComponent(() => import('./team/TimesheetsScreen'), 'TimesheetsScreen'),
    },
  ],
  screens: {
    Timesheet: {
      path: 'timesheets/:userId/:weekStart',
      component: createLazyComponent(() => import('./week/TimesheetScreen'), 'TimesheetScreen'),
    },
  },
};

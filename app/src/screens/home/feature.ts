import type { AppFeature } from '@/navigation/feature';
import { OWNER_ROLES } from '@soleboard/core/records/roles';
import { GettingStarted } from './GettingStarted';
import { HomeScreen } from './HomeScreen';

export const homeFeature: AppFeature = {
  sections: [{ name: 'Home', icon: 'home-outline', component: HomeScreen, isTab: true }],
  // A lead's day, in order.
  shortcuts: [
    {
      label: 'Safe Start',
      icon: 'weather-sunset-up',
      tone: 'good',
      roles: ['lead'],
      openForJob: (navigation, jobId) => navigation.navigate('NewSafetyDoc', { kind: 'safeStart', jobId }),
    },
    {
      label: 'POWRA',
      icon: 'hand-back-right-outline',
      tone: 'warning',
      roles: ['lead'],
      openForJob: (navigation, jobId) => navigation.navigate('NewSafetyDoc', { kind: 'powra', jobId }),
    },
    {
      label: 'Handover',
      icon: 'handshake-outline',
      tone: 'info',
      roles: ['lead'],
      openForJob: (navigation, jobId) => navigation.navigate('Job', { jobId, tab: 'scaffolds' }),
    },
  ],
  homeBlocks: [{ key: 'gettingStarted', slot: 'alert', roles: OWNER_ROLES, component: GettingStarted }],
};

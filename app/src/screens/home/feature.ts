import type { AppFeature } from '@/navigation/feature';
import { OWNER_ROLES } from '@soleboard/core/records/roles';
import { GettingStarted } from './GettingStarted';
import { HomeScreen } from './HomeScreen';

export const homeFeature: AppFeature = {
  sections: [{ name: 'Home', icon: 'home-outline', component: HomeScreen, isTab: true }],
  homeBlocks: [{ key: 'gettingStarted', slot: 'alert', roles: OWNER_ROLES, component: GettingStarted }],
};

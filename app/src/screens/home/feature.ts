import type { AppFeature } from '@/navigation/feature';
import { HomeScreen } from './HomeScreen';

export const homeFeature: AppFeature = {
  sections: [{ name: 'Home', icon: 'home-outline', component: HomeScreen, isTab: true }],
};

import { drawingsFeature } from '@/screens/drawings/feature';
import { homeFeature } from '@/screens/home/feature';
import { jobsFeature } from '@/screens/jobs/feature';
import { moneyFeature } from '@/screens/money/feature';
import { quotesFeature } from '@/screens/quotes/feature';
import { safetyFeature } from '@/screens/safety/feature';
import { scheduleFeature } from '@/screens/schedule/feature';
import { settingsFeature } from '@/screens/settings/feature';
import { siteFeature } from '@/screens/site/feature';
import { staffFeature } from '@/screens/staff/feature';
import { termsFeature } from '@/screens/terms/feature';
import { timesheetsFeature } from '@/screens/timesheets/feature';
import { transferFeature } from '@/screens/transfer/feature';
import { walletFeature } from '@/screens/wallet/feature';
import type { ComponentType } from 'react';
import type { AppFeature, RoleLimited } from './feature';
import type { SectionName, StackParams } from './types';

/** Sections, shortcuts, Home blocks and settings links appear in this order. */
export const features: readonly AppFeature[] = [
  homeFeature,
  jobsFeature,
  scheduleFeature,
  drawingsFeature,
  quotesFeature,
  termsFeature,
  siteFeature,
  safetyFeature,
  timesheetsFeature,
  moneyFeature,
  walletFeature,
  staffFeature,
  transferFeature,
  settingsFeature,
];

interface StackRoute extends RoleLimited {
  name: keyof StackParams;
  path: string;
  parentSection?: SectionName;
  component: ComponentType;
}

export const stackRoutes = features.flatMap((feature) =>
  Object.entries(feature.screens ?? {}).map(
    ([name, route]) => ({ name, parentSection: feature.parentSection, ...route }) as StackRoute,
  ),
);

import { companyFeature } from './company/feature';
import { drawingsFeature } from './drawings/feature';
import { jobsFeature } from './jobs/feature';
import { moneyFeature } from './money/feature';
import { postcodesFeature } from './postcodes/feature';
import { quotesFeature } from './quotes/feature';
import { safetyFeature } from './safety/feature';
import { scheduleFeature } from './schedule/feature';
import { siteFeature } from './site/feature';
import { staffFeature } from './staff/feature';
import { termsFeature } from './terms/feature';
import { timesheetsFeature } from './timesheets/feature';
import { transferFeature } from './transfer/feature';
import { walletFeature } from './wallet/feature';
import type { ServerFeature } from './feature';

/** Hooks on one collection run in this order. */
export const features: readonly ServerFeature[] = [
  companyFeature,
  staffFeature,
  jobsFeature,
  postcodesFeature,
  drawingsFeature,
  quotesFeature,
  termsFeature,
  scheduleFeature,
  siteFeature,
  moneyFeature,
  safetyFeature,
  timesheetsFeature,
  walletFeature,
  transferFeature,
];

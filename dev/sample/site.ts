import type { SampleStep } from './context';

export const siteSteps: SampleStep[] = [];

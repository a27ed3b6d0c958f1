import type { SampleStep } from './context';

export const timesheetsSteps: SampleStep[] = [];

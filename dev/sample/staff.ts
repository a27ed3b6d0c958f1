import type { SampleStep } from './context';

export const staffSteps: SampleStep[] = [];

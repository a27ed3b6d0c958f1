import type { SampleStep } from './context';

export const scheduleSteps: SampleStep[] = [];

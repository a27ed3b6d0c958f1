import type { SampleStep } from './context';

export const safetySteps: SampleStep[] = [];

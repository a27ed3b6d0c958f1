import type { SampleStep } from './context';

export const termsSteps: SampleStep[] = [];

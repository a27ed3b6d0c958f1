import type { SampleStep } from './context';

export const quotesSteps: SampleStep[] = [];

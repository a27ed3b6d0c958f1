import type { SampleStep } from './context';

export const drawingsSteps: SampleStep[] = [];

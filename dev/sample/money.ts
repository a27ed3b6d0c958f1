import type { SampleStep } from './context';

export const moneySteps: SampleStep[] = [];

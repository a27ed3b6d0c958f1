import type { SampleStep } from './context';

export const walletSteps: SampleStep[] = [];

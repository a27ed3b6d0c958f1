import type { Tone } from '../../brand/tokens';
import type { Rating } from './schemas';

export const LIKELIHOOD_LABELS = ['Rare', 'Unlikely', 'Possible', 'Likely', 'Almost certain'];
export const SEVERITY_LABELS = ['Negligible', 'First aid', 'Time off work', 'Serious injury', 'Death'];

export interface RiskBand {
  label: string;
  tone: Tone;
  minScore: number;
  maxScore: number;
  meaning: string;
}

export const STOP_BAND: RiskBand = {
  label: 'Stop',
  tone: 'danger',
  minScore: 16,
  maxScore: 25,
  meaning: 'Work must not start',
};

export const RISK_BANDS: readonly RiskBand[] = [
  { label: 'Low', tone: 'good', minScore: 1, maxScore: 4, meaning: 'Keep the controls in place' },
  { label: 'Medium', tone: 'warning', minScore: 5, maxScore: 9, meaning: 'Supervise and check the controls' },
  { label: 'High', tone: 'danger', minScore: 10, maxScore: 15, meaning: 'Look for further controls first' },
  STOP_BAND,
];

export function getRiskScore({ likelihood, severity }: Rating): number {
  return likelihood * severity;
}

export function getRiskBand(rating: Rating): RiskBand {
  return RISK_BANDS.find((band) => getRiskScore(rating) <= band.maxScore) ?? STOP_BAND;
}

import type { PriceUnit, PriceUse } from '../records/quotes/price';
import { formatPence } from '../rules/money';
import type { Measures } from '../scaffold/model';

/** `symbol` follows a line's quantity. */
export const priceUnits: Record<PriceUnit, { label: string; symbol: string }> = {
  squareMetre: { label: 'per m²', symbol: 'm²' },
  cubicMetre: { label: 'per m³', symbol: 'm³' },
  metreLift: { label: 'per metre per lift', symbol: 'm' },
  item: { label: 'each', symbol: '' },
  hour: { label: 'per hour', symbol: 'hr' },
  week: { label: 'per week', symbol: 'wk' },
};

interface UseDefinition {
  label: string;
  /** The measure that each permitted unit multiplies. `once` is a quantity of 1. */
  quantities: Partial<Record<PriceUnit, keyof Measures | 'once'>>;
  /** For an extra, the measure that is positive when it is drawn. */
  presence?: keyof Measures;
  /** True for an extra that a scaffold's rate does not usually include, so a missing rate is reported. */
  isUsuallyCharged?: boolean;
}

const faceQuantities = {
  squareMetre: 'faceArea',
  cubicMetre: 'volume',
  metreLift: 'liftLength',
  item: 'once',
} as const;
const planQuantities = { ...faceQuantities, squareMetre: 'planArea' } as const;

function defineExtra(label: string, unit: PriceUnit, measure: keyof Measures): UseDefinition {
  return { label, quantities: { [unit]: measure, item: 'once' }, presence: measure, isUsuallyCharged: true };
}

export const priceUses: Record<PriceUse, UseDefinition> = {
  independent: { label: 'Independent scaffold', quantities: faceQuantities },
  birdcage: { label: 'Birdcage scaffold', quantities: planQuantities },
  tower: { label: 'Scaffold tower', quantities: faceQuantities },
  liftShaft: { label: 'Lift shaft scaffold', quantities: faceQuantities },
  platformOnPlant: { label: 'Platform on plant', quantities: planQuantities },
  boards: {
    label: 'Boarded lifts',
    quantities: { squareMetre: 'deckArea', metreLift: 'boardedLiftLength' },
    presence: 'deckArea',
  },
  netting: defineExtra('Debris netting', 'squareMetre', 'nettingArea'),
  sheeting: defineExtra('Sheeting', 'squareMetre', 'sheetingArea'),
  brickGuards: defineExtra('Brick guards', 'metreLift', 'brickGuardLength'),
  pavementLift: defineExtra('Pavement lift', 'metreLift', 'pavementLiftLength'),
  stairs: {
    label: 'Stairtower flights',
    quantities: { item: 'stairCount' },
    presence: 'stairCount',
    isUsuallyCharged: true,
  },
  brackets: defineExtra('Brackets', 'metreLift', 'bracketLength'),
  roofCatch: defineExtra('Roof catch', 'metreLift', 'roofCatchLength'),
  ladders: { label: 'Ladders', quantities: { item: 'ladderCount' }, presence: 'ladderCount' },
  ties: { label: 'Ties', quantities: { item: 'tieCount' }, presence: 'tieCount' },
};

export function canPriceUse(unit: PriceUnit, use: PriceUse): boolean {
  return unit in priceUses[use].quantities;
}

/** Returns 0 if `use` is not drawn or cannot be measured in `unit`. */
export function measureQuantity(measures: Measures, use: PriceUse, unit: PriceUnit): number {
  const { quantities, presence } = priceUses[use];
  const measure = quantities[unit];
  if (!measure || (presence && measures[presence] === 0)) return 0;
  return measure === 'once' ? 1 : measures[measure];
}

/** Returns `£11.00 per m²`. */
export function formatRate({ unitPence, unit }: { unitPence: number; unit: PriceUnit }): string {
  return `${formatPence(unitPence)} ${priceUnits[unit].label}`;
}

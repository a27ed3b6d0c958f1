/**
 * The Layher Allround Lightweight U-system parts that the builder uses. Part numbers are model-compiled from
 * transcriptions of Layher's catalogues. They do not follow a pattern, so each is listed and none is derived.
 */
import type { LoadGroup } from '../model';
import type { Catalogue, CatalogueItem } from '../system';
import { ITEMS as TUBE_ITEMS, TUBE_CATALOGUE } from '../tube/catalogue';

/** Keyed by nominal length in millimetres, in ascending order. */
export type Family = ReadonlyMap<number, CatalogueItem>;
type FamilyRow = readonly [length: number, code: string, weightKg: number];

/** `#` in `namePattern` stands for the length in metres. */
function defineFamily(namePattern: string, group: LoadGroup, rows: readonly FamilyRow[]): Family {
  return new Map(
    rows.map(([length, code, weightKg]) => [
      length,
      { code, name: namePattern.replace('#', (length / 1000).toFixed(2)), group, weightKg },
    ]),
  );
}

export function getFamilyItem(family: Family, length: number): CatalogueItem {
  const item = family.get(length);
  if (!item) throw new Error(`Length ${length} is not one of the family's lengths: ${[...family.keys()].join(', ')}.`);
  return item;
}

export const STANDARDS = defineFamily('Standard LW, # m', 'standards', [
  [500, '2617.050', 2.7],
  [1000, '2617.100', 4.9],
  [1500, '2617.150', 7.1],
  [2000, '2617.200', 9.3],
  [3000, '2617.300', 13.7],
  [4000, '2617.400', 18.1],
]);
export const TOP_STANDARDS = defineFamily('Standard LW without spigot, # m', 'standards', [
  [500, '2619.050', 2.2],
  [1000, '2619.100', 4.4],
  [1500, '2619.150', 6.6],
  [2000, '2619.200', 8.8],
]);
export const LEDGERS = defineFamily('O-ledger LW, # m', 'ledgers', [
  [390, '2601.039', 1.9],
  [730, '2601.073', 2.9],
  [1090, '2601.109', 4],
  [1400, '2601.140', 5],
  [1570, '2601.157', 5.5],
  [2070, '2601.207', 7],
  [2570, '2601.257', 8.5],
  [3070, '2601.307', 10.1],
]);
export const TRANSOMS: Family = new Map([
  ...defineFamily('U-transom LW, # m', 'ledgers', [
    [730, '2618.073', 3.1],
    [1090, '2618.109', 4.3],
  ]),
  ...defineFamily('U-transom LW reinforced, # m', 'ledgers', [
    [1400, '2618.140', 8.9],
    [1570, '2618.157', 9.4],
    [2070, '2618.207', 12.7],
    [2570, '2618.257', 15.7],
    [3070, '2618.307', 19],
  ]),
]);
/** Keyed by height, then by bay length. */
export const BRACES: Record<number, Family | undefined> = {
  500: defineFamily('Diagonal brace LW, # × 0.50 m', 'braces', [
    [730, '2680.073', 3.6],
    [1090, '2680.109', 4.4],
    [1400, '2680.140', 5.1],
    [1570, '2680.157', 5.6],
    [2070, '2680.207', 6.9],
    [2570, '2680.257', 8.2],
    [3070, '2680.307', 9.6],
  ]),
  1000: defineFamily('Diagonal brace LW, # × 1.00 m', 'braces', [
    [730, '2681.073', 4.8],
    [1090, '2681.109', 5.2],
    [1400, '2681.140', 5.8],
    [1570, '2681.157', 6.2],
    [2070, '2681.207', 7.4],
    [2570, '2681.257', 8.6],
    [3070, '2681.307', 9.9],
  ]),
  1500: defineFamily('Diagonal brace LW, # × 1.50 m', 'braces', [
    [730, '2682.073', 5.8],
    [1090, '2682.109', 6.3],
    [1400, '2682.140', 6.8],
    [1570, '2682.157', 7.3],
    [2070, '2682.207', 8.2],
    [2570, '2682.257', 9.5],
    [3070, '2682.307', 10.5],
  ]),
  2000: defineFamily('Diagonal brace LW, # × 2.00 m', 'braces', [
    [730, '2683.073', 7.1],
    [1090, '2683.109', 7.6],
    [1400, '2683.140', 7.9],
    [1570, '2683.157', 8.2],
    [2070, '2683.207', 9.2],
    [2570, '2683.257', 10],
    [3070, '2683.307', 11.1],
  ]),
};
/** Keyed by the bay's shorter side, then by its longer side. Many bays have none. */
export const PLAN_BRACES: Record<number, Family | undefined> = {
  730: defineFamily('Plan brace LW, # × 0.73 m', 'braces', [
    [2070, '2678.208', 7.8],
    [2570, '2678.258', 9.3],
    [3070, '2678.308', 10.9],
  ]),
  1090: defineFamily('Plan brace LW, # × 1.09 m', 'braces', [
    [1090, '2678.109', 5.5],
    [1570, '2678.158', 6.7],
    [2070, '2678.209', 8.1],
    [2570, '2678.259', 9.6],
    [3070, '2678.309', 11.1],
  ]),
  1570: defineFamily('Plan brace LW, # × 1.57 m', 'braces', [
    [1570, '2678.157', 7.7],
    [2070, '2678.205', 9.2],
    [2570, '2678.256', 10.3],
  ]),
  2070: defineFamily('Plan brace LW, # × 2.07 m', 'braces', [
    [2070, '2678.207', 10],
    [2570, '2678.255', 11.2],
  ]),
  2570: defineFamily('Plan brace LW, # × 2.57 m', 'braces', [[2570, '2678.257', 12.2]]),
  3070: defineFamily('Plan brace LW, # × 3.07 m', 'braces', [[3070, '2678.307', 14.5]]),
};
export const DECKS = defineFamily('U-steel deck LW, # × 0.32 m', 'decks', [
  [730, '3883.073', 5.6],
  [1090, '3883.109', 7.7],
  [1400, '3883.140', 9.3],
  [1570, '3883.157', 10.5],
  [2070, '3883.207', 13.4],
  [2570, '3883.257', 16.4],
  [3070, '3883.307', 19.3],
]);
export const NARROW_DECKS = defineFamily('U-steel deck, # × 0.19 m', 'decks', [
  [730, '3801.073', 4.1],
  [1090, '3801.109', 5.7],
  [1400, '3801.140', 7.1],
  [1570, '3801.157', 7.8],
  [2070, '3801.207', 10],
  [2570, '3801.257', 12.3],
  [3070, '3801.307', 14.5],
]);
export const LIFT_OFF_PREVENTERS = defineFamily('Lift-off preventer, # m', 'decks', [
  [390, '2635.039', 0.6],
  [730, '2635.073', 1.3],
  [1090, '2635.109', 1.8],
  [1400, '2658.140', 5.3],
  [1570, '2658.157', 5.9],
  [2070, '2658.207', 7.9],
  [2570, '2658.257', 9.9],
  [3070, '2658.307', 11.9],
]);
export const TOE_BOARDS = defineFamily('U-toe board, timber, # m', 'decks', [
  [730, '2640.073', 1.9],
  [1090, '2640.109', 2.5],
  [1400, '2640.140', 3.1],
  [1570, '2640.157', 3.4],
  [2070, '2640.207', 4.3],
  [2570, '2640.257', 5.2],
  [3070, '2640.307', 6.1],
]);
export const BRACKETS = defineFamily('U-console bracket LW, # m', 'brackets', [
  [390, '2632.039', 3.9],
  [730, '2632.073', 6.4],
]);
export const SOLE_BOARDS = defineFamily('Sole board, # m', 'bases', [
  [1000, '3816.100', 5.2],
  [1500, '3816.150', 7.8],
]);
export const TIE_TUBES = defineFamily('Wall tie tube with hook, # m', 'ties', [
  [200, '1754.020', 0.9],
  [380, '1754.038', 1.6],
  [690, '1754.069', 2.8],
  [950, '1754.095', 3.7],
  [1450, '1754.145', 5.7],
  [1750, '1754.175', 5.8],
]);
export const LADDER_ACCESS_DECKS = defineFamily('U-access deck with ladder, # m', 'access', [
  [2570, '3852.257', 24],
  [3070, '3852.307', 28],
]);
export const PLAIN_ACCESS_DECKS = defineFamily('U-access deck without ladder, # m', 'access', [
  [1570, '3851.157', 15.1],
  [2070, '3851.207', 17],
]);
export const HEAVY_LADDER_ACCESS_DECKS = defineFamily('U-access deck class 4 with ladder, # m', 'access', [
  [2570, '3885.257', 24.3],
]);
export const HEAVY_PLAIN_ACCESS_DECKS = defineFamily('U-access deck class 4 without ladder, # m', 'access', [
  [1570, '3886.157', 15.6],
  [2070, '3886.207', 17.6],
]);
export const STAIRWELL_LEDGERS = defineFamily('O-ledger LW with half coupler, # m', 'access', [
  [1900, '2638.401', 7.8],
  [2150, '2638.402', 9.7],
]);

export const ITEMS = {
  jack: { code: '4001.060', name: 'Base jack 60', group: 'bases', weightKg: 3.6 },
  longJack: { code: '4002.080', name: 'Base jack 80 reinforced', group: 'bases', weightKg: 4.9 },
  collar: { code: '2602.000', name: 'Base collar', group: 'bases', weightKg: 1.4 },
  jackCoupler: { code: '4735.000', name: 'Wedge swivel coupler for a jack', group: 'bases', weightKg: 1.8 },
  bracketBrace: { code: '2631.205', name: 'Bracket brace, 2.05 m', group: 'brackets', weightKg: 8.8 },
  swivel: { code: '4702.019', name: 'Swivel coupler', group: 'fittings', weightKg: 1.5 },
  lockingPin: { code: '4000.001', name: 'Locking pin', group: 'fittings', weightKg: 0.1 },
  allroundTie: { code: '2639.080', name: 'Allround wall tie, 0.80 m', group: 'ties', weightKg: 3.3 },
  tieCoupler: { code: '4700.019', name: 'Double (right-angle coupler)', group: 'ties', weightKg: 1.3 },
  ringScrew: { code: '4009.122', name: 'Ring screw', group: 'ties', weightKg: 0.18 },
  wallPlug: { code: '4008.072', name: 'Wall plug for a 14 mm hole', group: 'ties', weightKg: 0.012 },
  ladder: { code: '4009.007', name: 'Storey ladder, 2.15 m', group: 'access', weightKg: 7.6 },
  innerStairRail: { code: '1752.007', name: 'Inner stair guardrail', group: 'access', weightKg: 13.5 },
  shortInnerStairRail: { code: '1752.012', name: 'Inner stair guardrail, short rise', group: 'access', weightKg: 11.5 },
  stairRailAdaptor: { code: '2637.000', name: 'Stair guardrail adaptor', group: 'access', weightKg: 0.7 },
  stairwellRail: { code: '1752.004', name: 'Stairwell guardrail', group: 'access', weightKg: 6.2 },
  stairPost: { code: '2638.400', name: 'Stair guardrail post, 1.30 m', group: 'access', weightKg: 6.1 },
  supportLedger: { code: '2615.073', name: 'O-support ledger, 0.73 m', group: 'access', weightKg: 3.7 },
  catchNet: { code: '6232.002', name: 'Side protection net, 10 × 2 m', group: 'protection', weightKg: 6.2 },
  netStrap: { code: '6235.002', name: 'Quick strap for the net', group: 'protection', weightKg: 0.03 },
} satisfies Record<string, CatalogueItem>;

export interface StairKit {
  bayLength: number;
  rise: number;
  stair: CatalogueItem;
  outerRail: CatalogueItem;
  innerRail: CatalogueItem;
}

export const STAIR_KITS: readonly StairKit[] = [
  {
    bayLength: 2570,
    rise: 2000,
    stair: { code: '1753.257', name: 'U-platform stair, 2.57 m', group: 'access', weightKg: 21.9 },
    outerRail: { code: '2638.257', name: 'Outer stair guardrail, 2.57 m', group: 'access', weightKg: 18.1 },
    innerRail: ITEMS.innerStairRail,
  },
  {
    bayLength: 3070,
    rise: 2000,
    stair: { code: '1753.307', name: 'U-platform stair, 3.07 m', group: 'access', weightKg: 26.3 },
    outerRail: { code: '2638.307', name: 'Outer stair guardrail, 3.07 m', group: 'access', weightKg: 20.1 },
    innerRail: ITEMS.innerStairRail,
  },
  {
    bayLength: 2570,
    rise: 1500,
    stair: { code: '1753.251', name: 'U-platform stair, 2.57 m, short rise', group: 'access', weightKg: 21.5 },
    outerRail: { code: '2638.251', name: 'Outer stair guardrail, 2.57 m, short rise', group: 'access', weightKg: 17 },
    innerRail: ITEMS.shortInnerStairRail,
  },
];

const families = [
  STANDARDS,
  TOP_STANDARDS,
  LEDGERS,
  TRANSOMS,
  ...Object.values(BRACES).reverse(),
  ...Object.values(PLAN_BRACES).reverse(),
  DECKS,
  NARROW_DECKS,
  LIFT_OFF_PREVENTERS,
  TOE_BOARDS,
  BRACKETS,
  SOLE_BOARDS,
  TIE_TUBES,
  LADDER_ACCESS_DECKS,
  PLAIN_ACCESS_DECKS,
  HEAVY_LADDER_ACCESS_DECKS,
  HEAVY_PLAIN_ACCESS_DECKS,
];

/** Every part that has a Layher number. A yard loads the longest first. */
export const LAYHER_PARTS: readonly CatalogueItem[] = [
  ...families.flatMap((family) => [...(family?.values() ?? [])].reverse()),
  ...STAIR_KITS.flatMap(({ stair, outerRail }) => [stair, outerRail]),
  ...Object.values(ITEMS),
  ...STAIRWELL_LEDGERS.values(),
];

/** General stock that is used with any system keeps its tube-and-fitting code. */
const generalStock = [
  ...[...TUBE_CATALOGUE.values()].filter((item) => item.group === 'tube' || item.group === 'protection'),
  TUBE_ITEMS.clampTie,
];

export const LAYHER_CATALOGUE: Catalogue = new Map([...LAYHER_PARTS, ...generalStock].map((item) => [item.code, item]));

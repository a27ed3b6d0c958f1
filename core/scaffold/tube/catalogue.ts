/** Tube-and-fitting stock. Where sources differ on a weight, the heavier is used, because it loads a lorry. */
import type { Catalogue, CatalogueItem } from '../system';

export interface StockLength {
  code: string;
  length: number;
  weightKg: number;
}

const MILLIMETRES_PER_FOOT = 304.8;
const TUBE_GRAMS_PER_FOOT = 1360;
const BOARD_KG_PER_METRE = 6;

const formatCode = (prefix: string, size: number): string => `${prefix}${String(size).padStart(2, '0')}`;

/** Each stock list is in ascending order of length. */
export const TUBES = [5, 6, 8, 10, 13, 16, 21].map((feet) => ({
  code: formatCode('T', feet),
  feet,
  length: Math.round(feet * MILLIMETRES_PER_FOOT),
  weightKg: (feet * TUBE_GRAMS_PER_FOOT) / 1000,
}));

export const BOARDS = [
  { feet: 4, length: 1200 },
  { feet: 5, length: 1500 },
  { feet: 6, length: 1800 },
  { feet: 8, length: 2400 },
  { feet: 10, length: 3000 },
  { feet: 13, length: 3900 },
].map((board) => ({
  ...board,
  code: formatCode('B', board.feet),
  weightKg: (board.length * BOARD_KG_PER_METRE) / 1000,
}));

export const LADDERS: StockLength[] = [
  { length: 3000, weightKg: 9.3 },
  { length: 3500, weightKg: 9.3 },
  { length: 4000, weightKg: 13.1 },
  { length: 5000, weightKg: 15.9 },
  { length: 5500, weightKg: 25.3 },
  { length: 6000, weightKg: 25.3 },
  { length: 7000, weightKg: 29.4 },
  { length: 8000, weightKg: 33.4 },
].map((ladder) => ({ ...ladder, code: formatCode('L', ladder.length / 100) }));

export const ITEMS = {
  double: { code: 'DBL', name: 'Double (right-angle coupler)', group: 'fittings', weightKg: 1.2 },
  doubleClassB: { code: 'DBL-B', name: 'Double, class B', group: 'fittings', weightKg: 1.2 },
  single: { code: 'SGL', name: 'Single (putlog coupler)', group: 'fittings', weightKg: 0.6 },
  swivel: { code: 'SWV', name: 'Swivel', group: 'fittings', weightKg: 1.4 },
  sleeve: { code: 'SLV', name: 'Sleeve', group: 'fittings', weightKg: 1.1 },
  toeBoardClip: { code: 'TBC', name: 'Toe board clip', group: 'fittings', weightKg: 0.2 },
  boardClamp: { code: 'BRC', name: 'Board clamp', group: 'fittings', weightKg: 0.6 },
  basePlate: { code: 'BP', name: 'Base plate', group: 'bases', weightKg: 0.9 },
  soleBoard: { code: 'SB', name: 'Sole board, 450 mm', group: 'bases', weightKg: 2.7 },
  anchorTie: { code: 'TIE-A', name: 'Anchor with tie fitting', group: 'ties', weightKg: 0.65 },
  throughTie: { code: 'TIE-T', name: 'Through tie packing', group: 'ties', weightKg: 1 },
  revealTie: { code: 'TIE-R', name: 'Reveal pin', group: 'ties', weightKg: 1 },
  buttTie: { code: 'TIE-B', name: 'Adjustable butt end', group: 'ties', weightKg: 3 },
  clampTie: { code: 'TIE-G', name: 'Girder clamps, pair', group: 'ties', weightKg: 3 },
  trapdoor: { code: 'TRAP', name: 'Ladder trapdoor', group: 'access', weightKg: 8 },
  gate: { code: 'GATE', name: 'Ladder gate', group: 'access', weightKg: 9 },
  ladderClamp: { code: 'LC', name: 'Ladder clamp', group: 'access', weightKg: 0.6 },
  brickGuard: { code: 'BG', name: 'Brick guard', group: 'protection', weightKg: 5 },
  netting: {
    code: 'NET',
    name: 'Debris netting, 2 × 50 m roll',
    group: 'protection',
    weightKg: 8,
    coverage: 90,
  },
  sheeting: { code: 'SHT', name: 'Sheeting, 2 × 45 m roll', group: 'protection', weightKg: 20, coverage: 81 },
} satisfies Record<string, CatalogueItem>;

const stockItems: CatalogueItem[] = [
  ...LADDERS.map(({ code, length, weightKg }): CatalogueItem => ({
    code,
    name: `Ladder, ${length / 1000} m`,
    group: 'access',
    weightKg,
  })),
  ...BOARDS.map(({ code, feet, weightKg }): CatalogueItem => ({
    code,
    name: `Board, ${feet} ft`,
    group: 'boards',
    weightKg,
  })),
  ...TUBES.map(({ code, feet, weightKg }): CatalogueItem => ({
    code,
    name: `Tube, ${feet} ft`,
    group: 'tube',
    weightKg,
  })),
];

/** A yard loads the longest first. */
export const TUBE_CATALOGUE: Catalogue = new Map(
  [...stockItems.reverse(), ...Object.values(ITEMS)].map((item) => [item.code, item]),
);

/** Returns the shortest item of at least `length`, or the longest if none is long enough. */
export function findStock<Item extends StockLength>(stock: readonly Item[], length: number): Item {
  const lastIndex = stock.length - 1;
  let index = 0;
  while (index < lastIndex && stock[index].length < length) index += 1;
  return stock[index];
}

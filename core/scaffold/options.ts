/** The choices and numeric ranges of a drawing's parameters. Labels are shown to users. */
import { compact } from 'lodash-es';

export const SCAFFOLD_TYPE_LABELS = {
  independent: 'Independent',
  birdcage: 'Birdcage',
  liftShaft: 'Lift shaft',
  tower: 'Tower',
  platformOnPlant: 'Platform on plant',
} as const;
export type ScaffoldType = keyof typeof SCAFFOLD_TYPE_LABELS;

export const SYSTEM_LABELS = { tube: 'Tube and fitting', layher: 'Layher Allround' } as const;
export type ScaffoldSystem = keyof typeof SYSTEM_LABELS;

/** `load` is the uniformly distributed load in kN/m². */
export const DUTY_CLASSES: Record<number, { name: string; load: number }> = {
  1: { name: 'Very light', load: 0.75 },
  2: { name: 'Light', load: 1.5 },
  3: { name: 'General', load: 2 },
  4: { name: 'Heavy', load: 3 },
};

export const OPTION_LABELS = {
  join: { outside: 'Outside corner', inside: 'Inside corner', opposite: 'Opposite side, not joined' },
  boardedLifts: { top: 'Top lift', topTwo: 'Top two lifts', all: 'Every lift' },
  tieType: {
    anchor: 'Anchors',
    through: 'Through ties',
    halfReveal: 'Anchors and reveal ties',
    reveal: 'Reveal ties',
    raker: 'Rakers',
    butt: 'Butted to the walls',
    clamp: 'Girder clamps',
    none: 'None',
  },
  tiePattern: { auto: 'Automatic', staggered: '8 m staggered', every4m: 'Every 4 m', every2m: 'Every 2 m' },
  brackets: { none: 'None', narrow: '0.39 m', wide: '0.73 m' },
  bracketLifts: { top: 'Top lift', all: 'Every decked lift' },
  frameBracing: { every: 'Every frame', alternate: 'Alternate frames', ends: 'End frames only', none: 'None' },
  couplerClass: { A: 'Class A', B: 'Class B' },
  access: { insideLadder: 'Inside ladders', outsideLadder: 'Outside ladder', stair: 'Stairtower', none: 'None' },
  cladding: { none: 'None', netting: 'Debris netting', sheeting: 'Sheeting' },
  groundType: { soil: 'Soil', tarmac: 'Tarmac', paving: 'Paving', concrete: 'Concrete', steel: 'Steel' },
  location: { indoors: 'Indoors, fully enclosed', outdoors: 'Outdoors or open-sided' },
  shaftBase: { pit: 'Pit floor', beams: 'Beams or brackets' },
  roof: { pitched: 'Pitched', flat: 'Flat' },
  complianceKind: { sheet: 'Compliance sheet', design: 'Engineer’s design' },
  designCovers: {
    bracing: 'Bracing',
    rakers: 'Rakers',
    shaftBase: 'Standing off the pit floor',
    stairtower: 'Stairtower',
    roofCatch: 'Roof catch class',
  },
} as const;
export type Option<Name extends keyof typeof OPTION_LABELS> = keyof (typeof OPTION_LABELS)[Name] & string;

const TIE_TYPES: Record<ScaffoldType, readonly Option<'tieType'>[]> = {
  independent: ['anchor', 'through', 'halfReveal', 'reveal', 'raker', 'none'],
  birdcage: ['none'],
  liftShaft: ['butt', 'anchor', 'none'],
  tower: ['none', 'anchor', 'through', 'halfReveal', 'reveal'],
  platformOnPlant: ['none', 'clamp'],
};

const LAYHER_TIE_TYPES: readonly Option<'tieType'>[] = ['anchor', 'clamp', 'none'];

export function listTieTypes(type: ScaffoldType, system: ScaffoldSystem): Option<'tieType'>[] {
  return TIE_TYPES[type].filter((tieType) => system === 'tube' || LAYHER_TIE_TYPES.includes(tieType));
}

export function listAccessTypes(type: ScaffoldType, system: ScaffoldSystem): Option<'access'>[] {
  if (type === 'liftShaft') return ['insideLadder', 'none'];
  return ['insideLadder', system === 'tube' ? 'outsideLadder' : 'stair', 'none'];
}

/** Returns the subjects that a design can cover and that this kind of scaffold can have. */
export function listDesignCovers(type: ScaffoldType, system: ScaffoldSystem): Option<'designCovers'>[] {
  return compact([
    'bracing',
    listTieTypes(type, system).includes('raker') && 'rakers',
    type === 'liftShaft' && 'shaftBase',
    listAccessTypes(type, system).includes('stair') && 'stairtower',
    type === 'independent' && system === 'layher' && 'roofCatch',
  ]);
}

export interface Range {
  min: number;
  max: number;
  /** The increment of a stepper. Typed values need not be a multiple of it. */
  step: number;
  /** `mm` and `count` values are integers. */
  unit: 'mm' | 'count' | 'kN' | 'kg' | '°' | 'ratio';
}

const createLengthRange = (min: number, max: number, step: number): Range => ({ min, max, step, unit: 'mm' });
const createCountRange = (min: number, max: number): Range => ({ min, max, step: 1, unit: 'count' });

export const RANGES = {
  elevationCount: createCountRange(1, 12),
  elevationLength: createLengthRange(1000, 200_000, 500),
  gableLifts: createCountRange(0, 4),
  buildingDepth: createLengthRange(2000, 100_000, 500),
  length: createLengthRange(600, 60_000, 100),
  width: createLengthRange(600, 60_000, 100),
  shaftLength: createLengthRange(1200, 10_000, 100),
  shaftWidth: createLengthRange(1200, 10_000, 100),
  plantSize: createLengthRange(300, 50_000, 100),
  plantOffset: createLengthRange(-30_000, 30_000, 100),
  legLevel: createLengthRange(-10_000, 10_000, 100),
  lifts: createCountRange(1, 50),
  liftHeight: createLengthRange(1000, 4000, 100),
  bayLength: createLengthRange(600, 3500, 100),
  dutyClass: createCountRange(1, 4),
  loadedLifts: createCountRange(1, 10),
  mainBoards: createCountRange(2, 7),
  insideBoards: createCountRange(0, 4),
  roofPitch: { min: 0, max: 80, step: 2.5, unit: '°' },
  eavesOverhang: createLengthRange(0, 1500, 50),
  eavesHeight: createLengthRange(100, 2500, 50),
  wallGap: createLengthRange(50, 1000, 25),
  boardSupportSpacing: createLengthRange(900, 2000, 100),
  tieEveryLifts: createCountRange(1, 6),
  tieEveryBays: createCountRange(1, 6),
  facadeBraceEveryBays: createCountRange(0, 20),
  landingEveryLifts: createCountRange(1, 5),
  ladderBay: createCountRange(1, 400),
  groundFall: createLengthRange(-10_000, 10_000, 100),
  groundStepDistance: createLengthRange(0, 200_000, 500),
  groundStepDrop: createLengthRange(-3000, 3000, 100),
  sparesPercent: createCountRange(0, 50),
  extraQuantity: createCountRange(1, 50_000),
  extraWeight: { min: 0, max: 5000, step: 1, unit: 'kg' },
  height: createLengthRange(1000, 200_000, 500),
  tieSpacing: createLengthRange(1000, 12_000, 100),
  baseRatio: { min: 0.5, max: 10, step: 0.1, unit: 'ratio' },
  force: { min: 0.1, max: 500, step: 0.1, unit: 'kN' },
} satisfies Record<string, Range>;

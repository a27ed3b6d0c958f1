import type { ScaffoldType } from './options';
import type { ParamName } from './params';

const COMMON: ParamName[] = [
  'lifts',
  'liftHeight',
  'liftHeights',
  'bayLength',
  'dutyClass',
  'loadedLifts',
  'boardedLifts',
  'boardSupportSpacing',
  'brickGuards',
  'frameBracing',
  'access',
  'landingEveryLifts',
  'groundType',
  'soleBoards',
  'compliance',
];
const GRID: ParamName[] = ['length', 'width', 'location', 'cladding'];
const ON_GROUND: ParamName[] = ['bayLengths', 'bayWidths', 'groundFall', 'groundFallAcross', 'groundSteps'];
const TIES: ParamName[] = ['tieType', 'tieEveryLifts', 'tieTopLift'];
const WALL: ParamName[] = ['wallGap', 'insideGuardrails'];

/** The parameters that each type reads. The others are reset to their defaults before a build. */
export const PARAM_NAMES: Record<ScaffoldType, readonly ParamName[]> = {
  independent: [
    ...COMMON,
    ...TIES,
    ...WALL,
    'elevations',
    'allRound',
    'buildingDepth',
    'roof',
    'pavementLift',
    'mainBoards',
    'insideBoards',
    'cladding',
    'tieEveryBays',
    'facadeBraceEveryBays',
  ],
  birdcage: [...COMMON, ...GRID, ...ON_GROUND, 'checkCouplers', 'couplerClass'],
  tower: [...COMMON, ...GRID, ...ON_GROUND, ...TIES, ...WALL, 'planBracing'],
  liftShaft: [...COMMON, ...TIES, ...WALL, 'shaftLength', 'shaftWidth', 'shaftBase', 'groundSteps'],
  platformOnPlant: [
    ...COMMON,
    ...GRID,
    ...TIES,
    'planBracing',
    'plantLength',
    'plantWidth',
    'plantHeight',
    'plantOffsetX',
    'plantOffsetY',
    'plantLegCapacity',
    'legLevels',
  ],
};

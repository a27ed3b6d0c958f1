import type { ScaffoldSystem, ScaffoldType } from './options';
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

const TUBE_PARAM_NAMES: Record<ScaffoldType, readonly ParamName[]> = {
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

const TUBE_ONLY: readonly ParamName[] = [
  'boardSupportSpacing',
  'landingEveryLifts',
  'pavementLift',
  'mainBoards',
  'insideBoards',
  'tieEveryBays',
  'checkCouplers',
  'couplerClass',
];
const BRACKETS: ParamName[] = ['insideBrackets', 'insideBracketLifts', 'outsideBrackets', 'outsideBracketLifts'];
const EAVES: ParamName[] = ['roofPitch', 'eavesOverhang', 'eavesHeight'];

/** How each type's Layher parameters differ from its tube parameters, besides `TUBE_ONLY`. */
const LAYHER_CHANGES: Record<ScaffoldType, { added: ParamName[]; removed: ParamName[] }> = {
  independent: {
    added: ['frameWidth', 'tiePattern', 'planBracing', ...BRACKETS, ...EAVES],
    removed: ['tieEveryLifts', 'frameBracing'],
  },
  birdcage: { added: ['planBracing'], removed: [] },
  tower: { added: ['tiePattern'], removed: ['tieEveryLifts'] },
  liftShaft: { added: ['planBracing'], removed: [] },
  platformOnPlant: { added: [], removed: [] },
};

/** Returns the parameters that a drawing reads. The others are reset to their defaults before a build. */
export function listParamNames(type: ScaffoldType, system: ScaffoldSystem): readonly ParamName[] {
  if (system === 'tube') return TUBE_PARAM_NAMES[type];
  const { added, removed } = LAYHER_CHANGES[type];
  const shared = TUBE_PARAM_NAMES[type].filter((name) => !TUBE_ONLY.includes(name) && !removed.includes(name));
  return [...shared, ...added, 'liftOffPreventers', 'longJacks'];
}

/** The editor's fields, in order. A field shows when the drawing reads its parameter and its `isShown` holds. */
import { DUTY_CLASSES, OPTION_LABELS, RANGES, TIE_TYPES } from '@soleboard/core/scaffold/options';
import { formatAreaLoad } from '@soleboard/core/scaffold/format';
import { pick } from 'lodash-es';
import {
  defineCustom,
  defineSelect,
  defineStepper,
  defineSwitch,
  listOptions,
  type FieldScope,
  type ParamGroup,
} from './paramFields';

export const dutyClassOptions = Object.entries(DUTY_CLASSES).map(([dutyClass, { name, load }]) => ({
  value: Number(dutyClass),
  label: `${dutyClass} · ${name} · ${formatAreaLoad(load)}`,
}));

const isTied = ({ params }: FieldScope): boolean => params.tieType !== 'none';
const hasWallTies = (scope: FieldScope): boolean => isTied(scope) && scope.params.tieType !== 'raker';
const isBesideWall = (scope: FieldScope): boolean => scope.type !== 'tower' || isTied(scope);

export const PARAM_GROUPS: readonly ParamGroup[] = [
  {
    title: 'Size',
    fields: [
      defineCustom('elevation.length', 'wallLength'),
      defineCustom('length', 'gridLength'),
      defineCustom('width', 'gridWidth'),
      defineStepper('shaftLength', 'Shaft width', RANGES.shaftLength),
      defineStepper('shaftWidth', 'Shaft depth', RANGES.shaftWidth),
      defineCustom('liftHeights', 'topDeck'),
      defineStepper('lifts', 'Lifts', RANGES.lifts),
      defineStepper('elevation.gableLifts', 'Extra gable lifts', RANGES.gableLifts),
      defineSelect('location', 'Stands', () => listOptions(OPTION_LABELS.location)),
    ],
  },
  {
    title: 'Building',
    fields: [
      defineCustom('elevation.name', 'elevationName', { isFullWidth: true }),
      defineSelect('elevation.join', 'Meets the last wall at', () => listOptions(OPTION_LABELS.join), {
        isShown: ({ elevationIndex }) => elevationIndex > 0,
      }),
      defineCustom('elevation.lifts', 'elevationLifts', { isFullWidth: true }),
      defineSwitch('allRound', 'All round', {
        hint: 'The last elevation joins the first',
        isShown: ({ params }) => params.allRound || params.elevations.length >= 4,
      }),
      defineSelect('roof', 'Roof', () => listOptions(OPTION_LABELS.roof), { isFullWidth: false }),
      defineStepper('buildingDepth', 'Front to back', RANGES.buildingDepth),
    ],
  },
  {
    title: 'Plant',
    fields: [
      defineStepper('plantLength', 'Plant length', RANGES.plantSize),
      defineStepper('plantWidth', 'Plant width', RANGES.plantSize),
      defineStepper('plantOffsetX', 'Off centre, right', RANGES.plantOffset),
      defineStepper('plantOffsetY', 'Off centre, back', RANGES.plantOffset),
      defineStepper('plantHeight', 'Plant height', RANGES.plantSize),
      defineCustom('plantLegCapacity', 'plantLegCapacity'),
      defineCustom('legLevels', 'legLevels', { isFullWidth: true }),
    ],
  },
  {
    title: 'Loading',
    fields: [
      defineSelect('dutyClass', 'Duty class', () => dutyClassOptions),
      defineStepper('loadedLifts', 'Lifts in use at once', RANGES.loadedLifts),
    ],
  },
  {
    title: 'Boards',
    fields: [
      defineStepper('mainBoards', 'Main boards', RANGES.mainBoards),
      defineStepper('insideBoards', 'Inside boards', RANGES.insideBoards),
      defineCustom('boardedLifts', 'boardedLifts', { isFullWidth: true }),
      defineStepper('wallGap', 'Gap to the wall', RANGES.wallGap, { isShown: isBesideWall }),
      defineStepper('boardSupportSpacing', 'Supports every', RANGES.boardSupportSpacing),
    ],
  },
  {
    title: 'Ties',
    fields: [
      defineSelect('tieType', 'Tied with', ({ type }) => listOptions(pick(OPTION_LABELS.tieType, TIE_TYPES[type]))),
      defineStepper('tieEveryLifts', 'Lifts between ties', RANGES.tieEveryLifts, { isShown: hasWallTies }),
      defineStepper('tieEveryBays', 'Bays between ties', RANGES.tieEveryBays, { isShown: isTied }),
      defineSwitch('tieTopLift', 'Tie the top lift', { isShown: hasWallTies }),
    ],
  },
  {
    title: 'Ground',
    fields: [
      defineSelect('shaftBase', 'Stands on', () => listOptions(OPTION_LABELS.shaftBase)),
      defineSelect('groundType', 'Surface', () => listOptions(OPTION_LABELS.groundType), { isFullWidth: false }),
      defineStepper('elevation.groundFall', 'Fall, left to right', RANGES.groundFall),
      defineStepper('groundFall', 'Fall, left to right', RANGES.groundFall),
      defineStepper('groundFallAcross', 'Fall, front to back', RANGES.groundFall),
      defineSwitch('soleBoards', 'Sole boards'),
      defineCustom('elevation.groundSteps', 'groundSteps', { isFullWidth: true }),
      defineCustom('groundSteps', 'groundSteps', { isFullWidth: true }),
    ],
  },
  {
    title: 'Access',
    fields: [
      defineSelect('access', 'Ladders', () => listOptions(OPTION_LABELS.access)),
      defineStepper('landingEveryLifts', 'Lifts per landing', RANGES.landingEveryLifts, {
        isShown: ({ params }) => params.access === 'insideLadder',
      }),
      defineCustom('elevation.ladderBay', 'ladderBay', { isShown: ({ params }) => params.access !== 'none' }),
    ],
  },
  {
    title: 'Protection',
    fields: [
      defineSelect('cladding', 'Netting or sheeting', () => listOptions(OPTION_LABELS.cladding)),
      defineSwitch('brickGuards', 'Brick guards'),
      defineSwitch('insideGuardrails', 'Inside guard rails', {
        hint: 'With toe boards, on the wall side',
        isShown: isBesideWall,
      }),
    ],
  },
  {
    title: 'Bays and lifts',
    fields: [
      defineStepper('bayLength', 'Longest bay', RANGES.bayLength),
      defineStepper('liftHeight', 'Lift height', RANGES.liftHeight),
      defineCustom('pavementLift', 'pavementLift', { isFullWidth: true }),
      defineCustom('elevation.bayLengths', 'bayLengths', { isFullWidth: true }),
      defineCustom('bayLengths', 'bayLengths', { isFullWidth: true }),
      defineCustom('bayWidths', 'bayWidths', { isFullWidth: true }),
      defineCustom('liftHeights', 'liftHeights', { isFullWidth: true }),
    ],
  },
  {
    title: 'Bracing',
    fields: [
      defineSelect('frameBracing', 'Frames braced', () => listOptions(OPTION_LABELS.frameBracing)),
      defineStepper('facadeBraceEveryBays', 'Bays per set of facade braces', RANGES.facadeBraceEveryBays, {
        hint: '0 leaves them out',
        isFullWidth: true,
      }),
      defineSwitch('planBracing', 'Plan bracing'),
      defineSwitch('checkCouplers', 'Check couplers at the top'),
      defineSelect('couplerClass', 'Couplers', () => listOptions(OPTION_LABELS.couplerClass)),
    ],
  },
];

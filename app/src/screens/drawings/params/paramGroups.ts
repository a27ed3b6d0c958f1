/**
 * The editor's fields, in order. A field shows when the drawing reads its parameter and its `isShown` holds.
 * The elevation chooser is placed above a group's first `elevation.` field, so list whole-scaffold fields before it.
 */
import { DUTY_CLASSES, listAccessTypes, listTieTypes, OPTION_LABELS, RANGES } from '@soleboard/core/scaffold/options';
import { formatAreaLoad } from '@soleboard/core/scaffold/format';
import { negate, pick } from 'lodash-es';
import { LAYHER_LIFT_RANGE, layherBayOptions, layherWidthOptions } from './layherOptions';
import {
  defineCustom,
  defineSelect,
  defineStepper,
  defineSwitch,
  listOptions,
  type FieldScope,
  type ParamGroup,
} from './paramFields';

const dutyClassOptions = Object.entries(DUTY_CLASSES).map(([dutyClass, { name, load }]) => ({
  value: Number(dutyClass),
  label: `${dutyClass} · ${name} · ${formatAreaLoad(load)}`,
}));

const ACCESS_LABELS = { tube: OPTION_LABELS.access, layher: { ...OPTION_LABELS.access, insideLadder: 'Access decks' } };

const isTube = ({ system }: FieldScope): boolean => system === 'tube';
const isLayher = ({ system }: FieldScope): boolean => system === 'layher';
const hasRoofCatch = ({ params }: FieldScope): boolean => params.elevations.some((elevation) => elevation.roofCatch);
const isTied = ({ params }: FieldScope): boolean => params.tieType !== 'none';
const hasWallTies = (scope: FieldScope): boolean => isTied(scope) && scope.params.tieType !== 'raker';
const isBesideWall = (scope: FieldScope): boolean => scope.type !== 'tower' || isTied(scope);
const hasOwnHeight = ({ params, elevationIndex }: FieldScope): boolean =>
  params.elevations[elevationIndex].lifts !== null;
/** Where every wall meets the next at an outside corner, their lengths already give the building's depth. */
const hasWallWithoutReturn = ({ params: { elevations } }: FieldScope): boolean =>
  elevations.length === 1 || elevations.slice(1).some(({ join }) => join !== 'outside');

export const PARAM_GROUPS: readonly ParamGroup[] = [
  {
    title: 'Size',
    fields: [
      defineCustom('elevation.length', 'wallLength'),
      defineCustom('length', 'gridLength'),
      defineCustom('width', 'gridWidth'),
      defineStepper('shaftLength', 'Shaft width', RANGES.shaftLength),
      defineStepper('shaftWidth', 'Shaft depth', RANGES.shaftWidth),
      defineCustom('liftHeights', 'topDeck', { isShown: negate(hasOwnHeight) }),
      defineStepper('lifts', 'Lifts', RANGES.lifts, { isShown: negate(hasOwnHeight) }),
      defineStepper('elevation.lifts', 'Lifts on this wall', RANGES.lifts, { isShown: hasOwnHeight }),
      defineStepper('elevation.gableLifts', 'Extra gable lifts', RANGES.gableLifts),
      defineCustom('elevation.lifts', 'ownHeight', {
        isFullWidth: true,
        isShown: (scope) => scope.params.elevations.length > 1 || hasOwnHeight(scope),
      }),
      defineSelect('location', 'Stands', () => listOptions(OPTION_LABELS.location)),
      defineCustom('system', 'system', { isFullWidth: true }),
    ],
  },
  {
    title: 'Building',
    fields: [
      defineSwitch('allRound', 'All round', {
        hint: 'The last elevation joins the first',
        isShown: ({ params }) => params.allRound || params.elevations.length >= 4,
      }),
      defineSelect('roof', 'Roof', () => listOptions(OPTION_LABELS.roof), { isFullWidth: false }),
      defineStepper('buildingDepth', 'Front to back', RANGES.buildingDepth, { isShown: hasWallWithoutReturn }),
      defineCustom('elevation.name', 'elevationName', { isFullWidth: true }),
      defineSelect('elevation.join', 'Meets the last wall at', () => listOptions(OPTION_LABELS.join), {
        isShown: ({ elevationIndex }) => elevationIndex > 0,
      }),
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
      defineSelect('frameWidth', 'Scaffold width', () => layherWidthOptions),
      defineStepper('mainBoards', 'Main boards', RANGES.mainBoards),
      defineStepper('insideBoards', 'Inside boards', RANGES.insideBoards),
      defineCustom('boardedLifts', 'boardedLifts', { isFullWidth: true }),
      defineStepper('wallGap', 'Gap to the wall', RANGES.wallGap, { isShown: isBesideWall }),
      defineStepper('boardSupportSpacing', 'Supports every', RANGES.boardSupportSpacing),
      defineSwitch('liftOffPreventers', 'Lift-off preventers', { hint: 'Lock the decks down' }),
    ],
  },
  {
    title: 'Brackets',
    fields: [
      defineSelect('insideBrackets', 'Inside brackets', () => listOptions(OPTION_LABELS.brackets), {
        isFullWidth: false,
      }),
      defineSelect('outsideBrackets', 'Outside brackets', () => listOptions(OPTION_LABELS.brackets), {
        isFullWidth: false,
      }),
      defineCustom('insideBracketLifts', 'bracketLifts', {
        isFullWidth: true,
        isShown: ({ params }) => params.insideBrackets !== 'none',
      }),
      defineCustom('outsideBracketLifts', 'bracketLifts', {
        isFullWidth: true,
        isShown: ({ params }) => params.outsideBrackets !== 'none',
      }),
    ],
  },
  {
    title: 'Ties',
    fields: [
      defineSelect('tieType', 'Tied with', ({ type, system }) =>
        listOptions(pick(OPTION_LABELS.tieType, listTieTypes(type, system))),
      ),
      defineSelect('tiePattern', 'Layher tie pattern', () => listOptions(OPTION_LABELS.tiePattern), {
        hint: 'Automatic suits what is drawn',
        isShown: isTied,
      }),
      defineStepper('tieEveryLifts', 'Lifts between ties', RANGES.tieEveryLifts, { isShown: hasWallTies }),
      defineStepper('tieEveryBays', 'Bays between ties', RANGES.tieEveryBays, { isShown: isTied }),
      defineSwitch('tieTopLift', 'Tie the top lift', { isShown: hasWallTies }),
    ],
  },
  {
    title: 'Ground',
    fields: [
      defineSelect('shaftBase', 'Stands on', () => listOptions(OPTION_LABELS.shaftBase)),
      defineSelect('groundType', 'Surface', () => listOptions(OPTION_LABELS.groundType)),
      defineSwitch('soleBoards', 'Sole boards'),
      defineSwitch('longJacks', 'Long jacks', { hint: 'Base jack 80 where a 60 runs out of thread' }),
      defineStepper('elevation.groundFall', 'Fall, left to right', RANGES.groundFall, {
        hint: 'Below zero, the ground rises',
        isFullWidth: true,
      }),
      defineStepper('groundFall', 'Fall, left to right', RANGES.groundFall),
      defineStepper('groundFallAcross', 'Fall, front to back', RANGES.groundFall),
      defineCustom('elevation.groundSteps', 'groundSteps', { isFullWidth: true }),
      defineCustom('groundSteps', 'groundSteps', { isFullWidth: true }),
    ],
  },
  {
    title: 'Access',
    fields: [
      defineSelect('access', 'Way up', ({ type, system }) =>
        listOptions(pick(ACCESS_LABELS[system], listAccessTypes(type, system))),
      ),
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
    title: 'Roof catch',
    fields: [
      defineSwitch('elevation.roofCatch', 'Roof catch on this wall', {
        hint: 'A 2.0 m net at the top deck',
        isShown: isLayher,
      }),
      defineStepper('eavesHeight', 'Eaves above deck', RANGES.eavesHeight, { isShown: hasRoofCatch }),
      defineStepper('eavesOverhang', 'Eaves overhang', RANGES.eavesOverhang, { isShown: hasRoofCatch }),
      defineStepper('roofPitch', 'Roof pitch', RANGES.roofPitch, { isShown: hasRoofCatch }),
    ],
  },
  {
    title: 'Bays and lifts',
    fields: [
      defineStepper('bayLength', 'Longest bay', RANGES.bayLength, { isShown: isTube }),
      defineSelect('bayLength', 'Longest bay', () => layherBayOptions, { isFullWidth: false, isShown: isLayher }),
      defineStepper('liftHeight', 'Lift height', RANGES.liftHeight, { isShown: isTube }),
      defineStepper('liftHeight', 'Lift height', LAYHER_LIFT_RANGE, { isShown: isLayher }),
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

/** A drawing's parameters. Lengths are integer millimetres, forces are kN, and every parameter has a default. */
import * as z from 'zod';
import * as fields from '../records/fields';
import { createNumber } from './numberFields';
import { listTieTypes, OPTION_LABELS, RANGES, type Option, type Range, type ScaffoldType } from './options';

const CHOICE_MESSAGE = 'Choose one from the list.';

function createOptional<Value>(schema: z.ZodType<Value>): z.ZodDefault<z.ZodType<Value | null, unknown>> {
  return fields.allowBlank(schema).default(null);
}

function createOptionalNumber(range: Range): z.ZodDefault<z.ZodType<number | null, unknown>> {
  return createOptional(createNumber(range));
}

function createChoice<Name extends keyof typeof OPTION_LABELS>(name: Name): z.ZodType<Option<Name>, Option<Name>> {
  return z.literal(Object.keys(OPTION_LABELS[name]) as Option<Name>[], CHOICE_MESSAGE);
}

function createList<Item extends z.ZodType>(item: Item, maxLength: number): z.ZodDefault<z.ZodArray<Item>> {
  return z.array(item, 'Check this list.').max(maxLength, `Add ${maxLength} at most.`).default([]);
}

const flag = z.boolean('Choose yes or no.');
const bayLengths = createList(createNumber(RANGES.bayLength), RANGES.ladderBay.max);
/** An even fall from the left end to the right end, seen from outside. A negative value rises. */
const groundFall = createNumber(RANGES.groundFall).default(0);
/** The ground drops by `drop` at `distance` from the left end. A negative `drop` steps up. */
const groundSteps = createList(
  z.strictObject({ distance: createNumber(RANGES.groundStepDistance), drop: createNumber(RANGES.groundStepDrop) }),
  20,
);

const liftNumbers = z.array(createNumber(RANGES.lifts)).max(RANGES.lifts.max);
/** A preset, or 1-based lift numbers. Only boarded lifts take brackets. */
const bracketLifts = z.union([createChoice('bracketLifts'), liftNumbers], CHOICE_MESSAGE);

/** One wall of an independent. Each elevation starts at the right-hand end of the previous one, seen from outside. */
export const elevationSchema = z.strictObject({
  name: fields.shortText.max(40, 'Keep this to 40 characters.').default(''),
  /** The length of the wall. Ignored when `bayLengths` is not empty. */
  length: createNumber(RANGES.elevationLength).default(8000),
  /** Null takes the drawing's `lifts`. */
  lifts: createOptionalNumber(RANGES.lifts),
  /** Extra lifts that step up towards the middle of a gable. */
  gableLifts: createNumber(RANGES.gableLifts).default(0),
  /** How this elevation meets the previous one. Ignored on the first. */
  join: createChoice('join').default('outside'),
  /** Bays one by one, without corner bays. Empty gives even bays no longer than `bayLength`. */
  bayLengths,
  /** The 1-based bay that holds a ladder or stairtower. If no joined elevation names one, the layout chooses. */
  ladderBay: createOptionalNumber(RANGES.ladderBay),
  /** Layher only: a net wall along the outside of the top deck. */
  roofCatch: flag.default(false),
  groundFall,
  groundSteps,
});
export type ElevationParams = z.output<typeof elevationSchema>;

/** A compliance sheet or an engineer's design. A null limit keeps the built-in limit. */
export const complianceSchema = z.strictObject({
  kind: createChoice('complianceKind').default('sheet'),
  reference: fields.requireText('Enter the reference on the sheet or design.').max(60, 'Keep this to 60 characters.'),
  fileKey: createOptional(fields.mediaKey),
  fileType: z.enum(['photo', 'pdf'], CHOICE_MESSAGE).default('pdf'),
  maxHeight: createOptionalNumber(RANGES.height),
  maxBaseRatio: createOptionalNumber(RANGES.baseRatio),
  maxBayLength: createOptionalNumber(RANGES.bayLength),
  maxLiftHeight: createOptionalNumber(RANGES.liftHeight),
  maxFirstLiftHeight: createOptionalNumber(RANGES.liftHeight),
  maxMainBoards: createOptionalNumber(RANGES.mainBoards),
  maxInsideBoards: createOptionalNumber(RANGES.insideBoards),
  maxBoardedLifts: createOptionalNumber(RANGES.lifts),
  maxLoadedLifts: createOptionalNumber(RANGES.loadedLifts),
  maxDutyClass: createOptionalNumber(RANGES.dutyClass),
  maxTieSpacingUp: createOptionalNumber(RANGES.tieSpacing),
  maxTieSpacingAlong: createOptionalNumber(RANGES.tieSpacing),
  /** The heaviest cladding covered. */
  cladding: createOptional(createChoice('cladding')),
  location: createOptional(createChoice('location')),
  windExposure: createOptional(fields.shortText.max(60, 'Keep this to 60 characters.')),
  tieDuty: createOptionalNumber(RANGES.force),
  legLoad: createOptionalNumber(RANGES.force),
  /** Ignored unless `kind` is `design`. */
  designCovers: createList(createChoice('designCovers'), Object.keys(OPTION_LABELS.designCovers).length),
});
export type Compliance = z.output<typeof complianceSchema>;

/** The defaults here are an independent's; `TYPE_DEFAULTS` overrides them for the other types. */
const baseSchema = z.strictObject(
  {
    elevations: z
      .array(elevationSchema, 'Add an elevation.')
      .min(RANGES.elevationCount.min, 'Add an elevation.')
      .max(RANGES.elevationCount.max, `Add ${RANGES.elevationCount.max} elevations at most.`)
      .prefault([{ name: 'Front' }]),
    /** Joins the last elevation to the first. The lengths of the last two are then derived, so the loop closes. */
    allRound: flag.default(false),
    /** Front to back. Used where the elevations do not determine it. */
    buildingDepth: createNumber(RANGES.buildingDepth).default(7000),
    roof: createChoice('roof').default('pitched'),
    /** In degrees. It is checked against a roof catch, and does not shape the drawn roof. */
    roofPitch: createNumber(RANGES.roofPitch).default(35),
    /** From the wall to the edge of the roof. */
    eavesOverhang: createNumber(RANGES.eavesOverhang).default(300),
    /** Above the top lift. */
    eavesHeight: createNumber(RANGES.eavesHeight).default(400),

    /** Between the centres of the end standards. Ignored when `bayLengths` is not empty. */
    length: createNumber(RANGES.length).default(1800),
    /** Ignored when `bayWidths` is not empty. */
    width: createNumber(RANGES.width).default(1800),
    bayLengths,
    bayWidths: bayLengths,
    location: createChoice('location').default('outdoors'),

    shaftLength: createNumber(RANGES.shaftLength).default(2100),
    shaftWidth: createNumber(RANGES.shaftWidth).default(2000),
    shaftBase: createChoice('shaftBase').default('pit'),

    plantLength: createNumber(RANGES.plantSize).default(2400),
    plantWidth: createNumber(RANGES.plantSize).default(1200),
    plantHeight: createNumber(RANGES.plantSize).default(2500),
    /** The plant's centre, measured from the platform's centre. */
    plantOffsetX: createNumber(RANGES.plantOffset).default(0),
    plantOffsetY: createNumber(RANGES.plantOffset).default(0),
    /** The load that the plant can take under one leg. */
    plantLegCapacity: createOptionalNumber(RANGES.force),
    /** Base levels above the floor, by `Leg.label`. Other legs stand at 0. */
    legLevels: createList(
      z.strictObject({ leg: fields.shortText.toUpperCase(), level: createNumber(RANGES.legLevel) }),
      400,
    ),

    lifts: createNumber(RANGES.lifts).default(3),
    liftHeight: createNumber(RANGES.liftHeight).default(2000),
    /** Lifts one by one from the bottom. A null or missing entry takes `liftHeight`. */
    liftHeights: createList(createNumber(RANGES.liftHeight).nullable(), RANGES.lifts.max + RANGES.gableLifts.max),
    /** A tied first lift without ledger braces, 2.7 m high unless `liftHeights` sets it. */
    pavementLift: flag.default(false),
    /** The longest bay when bays are even. */
    bayLength: createNumber(RANGES.bayLength).default(2000),

    dutyClass: createNumber(RANGES.dutyClass).default(3),
    /** Lifts in use at one time. Capped at the number of boarded lifts. */
    loadedLifts: createNumber(RANGES.loadedLifts).default(2),
    /** A preset, or 1-based lift numbers. The top lift is always boarded. */
    boardedLifts: z.union([createChoice('boardedLifts'), liftNumbers], CHOICE_MESSAGE).default('topTwo'),
    mainBoards: createNumber(RANGES.mainBoards).default(5),
    insideBoards: createNumber(RANGES.insideBoards).default(0),
    /** Between the inner and outer standards of a Layher independent. */
    frameWidth: createNumber(RANGES.bayLength).default(1090),
    insideBrackets: createChoice('brackets').default('none'),
    insideBracketLifts: bracketLifts.default('all'),
    outsideBrackets: createChoice('brackets').default('none'),
    outsideBracketLifts: bracketLifts.default('top'),
    liftOffPreventers: flag.default(true),
    /** From the wall to the nearest edge of the deck. */
    wallGap: createNumber(RANGES.wallGap).default(200),
    boardSupportSpacing: createNumber(RANGES.boardSupportSpacing).default(1200),
    /** Guardrails and toe boards on the edges that face a wall. */
    insideGuardrails: flag.default(false),
    brickGuards: flag.default(false),
    cladding: createChoice('cladding').default('none'),

    tieType: createChoice('tieType').default('anchor'),
    /** `auto` takes the lightest of Layher's patterns that suits the cladding and brackets. */
    tiePattern: createChoice('tiePattern').default('auto'),
    tieEveryLifts: createNumber(RANGES.tieEveryLifts).default(2),
    tieEveryBays: createNumber(RANGES.tieEveryBays).default(2),
    tieTopLift: flag.default(true),
    /** Ledger bracing on an independent; bracing in both directions on the other types. */
    frameBracing: createChoice('frameBracing').default('alternate'),
    /** 0 omits facade bracing. */
    facadeBraceEveryBays: createNumber(RANGES.facadeBraceEveryBays).default(6),
    planBracing: flag.default(true),
    checkCouplers: flag.default(true),
    couplerClass: createChoice('couplerClass').default('A'),

    access: createChoice('access').default('insideLadder'),
    /** Inside ladders land at every boarded lift, and at least this often between them. */
    landingEveryLifts: createNumber(RANGES.landingEveryLifts).default(2),

    groundType: createChoice('groundType').default('soil'),
    soleBoards: flag.default(true),
    /** Uses Layher's 80 jack where the 60 jack has too little travel. */
    longJacks: flag.default(true),
    groundFall,
    /** An even fall from front to back. */
    groundFallAcross: groundFall,
    groundSteps,

    compliance: complianceSchema.nullable().default(null),
  },
  'Check the drawing’s sizes.',
);
export type ScaffoldParams = z.output<typeof baseSchema>;
export type ScaffoldParamsInput = z.input<typeof baseSchema>;
export type ParamName = keyof ScaffoldParams;

const GRID_DEFAULTS = {
  boardedLifts: 'top',
  loadedLifts: 1,
  frameBracing: 'every',
  tieType: 'none',
  groundType: 'concrete',
  lifts: 2,
} satisfies ScaffoldParamsInput;

const TYPE_DEFAULTS: Record<ScaffoldType, ScaffoldParamsInput> = {
  independent: {},
  birdcage: {
    ...GRID_DEFAULTS,
    location: 'indoors',
    length: 5100,
    width: 5100,
    bayLength: 1700,
    boardSupportSpacing: 900,
  },
  tower: { ...GRID_DEFAULTS, dutyClass: 2, bayLength: 2400 },
  liftShaft: { ...GRID_DEFAULTS, location: 'indoors', lifts: 5, tieType: 'butt', boardedLifts: 'all' },
  platformOnPlant: { ...GRID_DEFAULTS, length: 5400, width: 3600, groundType: 'steel', soleBoards: false },
};

/** Fills the keys that `value` lacks. Anything but an object is left for the schema to refuse. */
export function applyDefaults(defaults: ScaffoldParamsInput, value: unknown): unknown {
  if (typeof value !== 'object' || value === null || Array.isArray(value)) return value;
  const definedEntries = Object.entries(value).filter(([, entry]) => entry !== undefined);
  return { ...defaults, ...Object.fromEntries(definedEntries) };
}

function createParamsSchema(type: ScaffoldType): z.ZodType<ScaffoldParams, unknown> {
  return z
    .preprocess((value) => applyDefaults(TYPE_DEFAULTS[type], value), baseSchema)
    .refine((params) => listTieTypes(type, 'tube').includes(params.tieType), {
      path: ['tieType'],
      error: CHOICE_MESSAGE,
    });
}

export const paramsSchemas: Record<ScaffoldType, z.ZodType<ScaffoldParams, unknown>> = {
  independent: createParamsSchema('independent'),
  birdcage: createParamsSchema('birdcage'),
  liftShaft: createParamsSchema('liftShaft'),
  tower: createParamsSchema('tower'),
  platformOnPlant: createParamsSchema('platformOnPlant'),
};

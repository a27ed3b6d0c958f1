/** Selects the rules and limits for each type of tube-and-fitting scaffold. */
import { checkFacadeBracing, checkFrameBracing, checkPlanBracing } from '../checks/bracing';
import { checkFreeCorners } from '../checks/corners';
import { checkEnteredTies, checkExposure } from '../checks/exposure';
import { checkGroundSteps } from '../checks/groundSteps';
import { checkLegLoad } from '../checks/legLoad';
import { SHARED_LIMITS, SOURCES } from '../checks/limits';
import { checkBoardedLifts, checkCladding, checkDutyClass, checkLoadedLifts, checkLocation } from '../checks/loading';
import { findCappedLimit, getLowerLimit, type Finding, type Limit } from '../checks/result';
import { checkEdgeProtection, checkGroundSlope, checkSoleBoards } from '../checks/site';
import {
  checkBaseRatio,
  checkBaseSize,
  checkBayLength,
  checkEnteredBaseRatio,
  checkEnteredGridWidth,
  checkHeight,
  checkLiftHeight,
} from '../checks/size';
import { checkPlant, checkShaftBase } from '../checks/support';
import { surveyTies } from '../checks/tieSurvey';
import { formatForce } from '../format';
import { isInternalLeg } from '../layout/lattice';
import type { ScaffoldType } from '../options';
import type { BuiltScaffold } from '../system';
import { checkAccess } from './accessChecks';
import { checkProjectionClearance } from './clearanceChecks';
import { checkBoardSupports, checkDeckWidth, checkInsideBoards, checkPlatformWidth } from './deckChecks';
import { checkLedgerBracing, checkRailClearance, checkTopCouplers, checkTowerBays } from './frameChecks';
import { BIRDCAGE_SOURCE, CLASS_LIMITS, CLASS_SOURCE, LIMITS } from './limits';
import { checkRestraint } from './tieChecks';

const FRAME_BRACING_LIMIT = { ...LIMITS.baysPerBrace, source: SOURCES.practice };

type UntiedLimits = Record<'passRatio' | 'ratio' | 'height', Limit>;

const INDOOR_TOWER_LIMITS: UntiedLimits = {
  passRatio: LIMITS.indoorTowerPassRatio,
  ratio: LIMITS.indoorTowerRatio,
  height: LIMITS.height,
};
const OUTDOOR_LIMITS: UntiedLimits = {
  passRatio: LIMITS.outdoorTowerPassRatio,
  ratio: LIMITS.outdoorTowerRatio,
  height: LIMITS.outdoorTowerHeight,
};

/** A tower or shaft with an internal leg loads that leg as a birdcage does, so it takes the birdcage grid. */
function checkBays(scaffold: BuiltScaffold): Finding {
  const { type, params, lattice } = scaffold;
  const entered = findCappedLimit(params, 'maxBayLength', LIMITS.sheetBayLength);
  if (entered) {
    return checkBayLength(scaffold, entered, entered === LIMITS.sheetBayLength ? 'on a sheet' : 'as entered');
  }
  if (type === 'birdcage') return checkBayLength(scaffold, LIMITS.birdcageGrid, 'for a birdcage');
  if ((type === 'tower' || type === 'liftShaft') && lattice.legs.some(isInternalLeg)) {
    return checkBayLength(scaffold, LIMITS.birdcageGrid, 'around an inner standard');
  }
  const limit = { value: CLASS_LIMITS[params.dutyClass].bayLength, source: CLASS_SOURCE };
  return checkBayLength(scaffold, limit, `for class ${params.dutyClass}`);
}

function checkLifts(scaffold: BuiltScaffold): Finding {
  const { type, params } = scaffold;
  const upperLimit = findCappedLimit(params, 'maxLiftHeight', SHARED_LIMITS.sheetLiftHeight) ?? LIMITS.liftHeight;
  const entered = findCappedLimit(params, 'maxFirstLiftHeight', SHARED_LIMITS.sheetLiftHeight);
  if (type === 'birdcage') {
    // The taller first lift comes from a sheet that allows for no wind.
    const siteLimit = entered ?? (params.location === 'outdoors' ? upperLimit : null);
    return checkLiftHeight(scaffold, getLowerLimit(LIMITS.birdcageFirstLift, siteLimit), upperLimit);
  }
  return checkLiftHeight(
    scaffold,
    entered ?? (params.pavementLift ? LIMITS.pavementLiftHeight : upperLimit),
    upperLimit,
  );
}

function checkTied(scaffold: BuiltScaffold): Finding[] {
  const survey = surveyTies(scaffold);
  const isCloselyTied = survey.lines.every(
    (line) => line.tiedLifts.length > 0 && line.spacingUp <= LIMITS.closeTieSpacing.value,
  );
  return [
    checkHeight(scaffold, LIMITS.height),
    ...checkEnteredBaseRatio(scaffold),
    checkLoadedLifts(scaffold, LIMITS.loadedLifts),
    ...checkRestraint(scaffold, survey),
    ...checkExposure(scaffold, false),
    checkLegLoad(scaffold, isCloselyTied ? LIMITS.closelyTiedLegLoad : LIMITS.legLoad),
  ];
}

/** Indoor limits allow for no wind, so every untied type takes the tower's limits outdoors. */
function checkUntiedSize(scaffold: BuiltScaffold, indoorLimits: UntiedLimits): Finding[] {
  const { passRatio, ratio, height } = scaffold.params.location === 'indoors' ? indoorLimits : OUTDOOR_LIMITS;
  return [
    checkBaseRatio(scaffold, passRatio, ratio),
    checkHeight(scaffold, height),
    checkBaseSize(scaffold, LIMITS.towerMinSide),
  ];
}

function checkFreeStanding(scaffold: BuiltScaffold): Finding[] {
  return [
    ...checkUntiedSize(scaffold, INDOOR_TOWER_LIMITS),
    checkPlanBracing(scaffold, SOURCES.practice),
    checkLoadedLifts(scaffold, LIMITS.towerLoadedLifts),
    checkCladding(scaffold, 'fail'),
    ...checkExposure(scaffold, true),
    checkLegLoad(scaffold, LIMITS.legLoad),
  ];
}

function checkTowerStability(scaffold: BuiltScaffold): Finding[] {
  const findings =
    scaffold.params.tieType === 'none'
      ? checkFreeStanding(scaffold)
      : [...checkTied(scaffold), checkCladding(scaffold, 'confirm')];
  return [...findings, checkFrameBracing(scaffold, FRAME_BRACING_LIMIT)];
}

function checkIndependent(scaffold: BuiltScaffold): Finding[] {
  return [
    checkPlatformWidth(scaffold),
    checkInsideBoards(scaffold),
    ...checkTied(scaffold),
    ...checkFreeCorners(scaffold),
    ...checkProjectionClearance(scaffold),
    checkLedgerBracing(scaffold),
    checkFacadeBracing(scaffold, LIMITS.baysPerBrace),
    checkCladding(scaffold, 'confirm'),
  ];
}

function checkBirdcage(scaffold: BuiltScaffold): Finding[] {
  // A birdcage one bay wide is a tower, and must not pass where a tower would not.
  const passRatio = scaffold.lattice.legs.some(isInternalLeg) ? LIMITS.birdcageRatio : LIMITS.indoorTowerPassRatio;
  const foundationLoad = LIMITS.birdcageFoundationLoad;
  return [
    ...checkUntiedSize(scaffold, { passRatio, ratio: LIMITS.birdcageRatio, height: LIMITS.birdcageHeight }),
    checkLoadedLifts(scaffold, LIMITS.birdcageWorkingLifts),
    checkFrameBracing(scaffold, { ...LIMITS.baysPerBrace, source: BIRDCAGE_SOURCE }),
    ...checkTopCouplers(scaffold),
    ...checkEnteredGridWidth(scaffold),
    checkCladding(scaffold, 'fail'),
    ...checkExposure(scaffold, true),
    checkLegLoad(
      scaffold,
      foundationLoad,
      `Allow ${formatForce(foundationLoad.value)} a leg on the floor until your compliance sheet confirms the figure.`,
    ),
  ];
}

function checkTower(scaffold: BuiltScaffold): Finding[] {
  const width = scaffold.params.tieType === 'none' ? checkDeckWidth(scaffold) : checkPlatformWidth(scaffold);
  return [...checkTowerStability(scaffold), checkTowerBays(scaffold), width];
}

const TYPE_CHECKS: Record<ScaffoldType, (scaffold: BuiltScaffold) => Finding[]> = {
  independent: checkIndependent,
  birdcage: checkBirdcage,
  tower: checkTower,
  liftShaft: (scaffold) => [
    ...checkTied(scaffold),
    checkFrameBracing(scaffold, FRAME_BRACING_LIMIT),
    checkShaftBase(scaffold),
    checkDeckWidth(scaffold),
  ],
  platformOnPlant: (scaffold) => [...checkPlant(scaffold), ...checkTowerStability(scaffold), checkDeckWidth(scaffold)],
};

export function runTubeChecks(scaffold: BuiltScaffold): Finding[] {
  const isBirdcage = scaffold.type === 'birdcage';
  return [
    checkBays(scaffold),
    checkLifts(scaffold),
    ...TYPE_CHECKS[scaffold.type](scaffold),
    ...checkEnteredTies(scaffold),
    ...checkLocation(scaffold, isBirdcage ? BIRDCAGE_SOURCE : null),
    ...checkDutyClass(scaffold, isBirdcage ? LIMITS.birdcageDutyClass : null),
    ...checkBoardedLifts(scaffold, isBirdcage ? LIMITS.birdcageWorkingLifts : null),
    checkBoardSupports(scaffold),
    ...checkEdgeProtection(scaffold),
    ...checkRailClearance(scaffold),
    checkAccess(scaffold),
    checkSoleBoards(scaffold),
    ...(scaffold.type === 'platformOnPlant' ? [] : [checkGroundSlope(scaffold)]),
    ...checkGroundSteps(scaffold),
  ];
}

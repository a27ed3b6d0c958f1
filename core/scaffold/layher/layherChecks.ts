/** Selects the rules and limits of the Layher check for each type of scaffold. */
import { checkFacadeBracing, checkFrameBracing } from '../checks/bracing';
import { checkFreeCorners } from '../checks/corners';
import { checkEnteredTies, checkExposure } from '../checks/exposure';
import { checkGroundSteps } from '../checks/groundSteps';
import { checkLegLoad } from '../checks/legLoad';
import { SHARED_LIMITS, SOURCES } from '../checks/limits';
import { checkBoardedLifts, checkCladding, checkDutyClass, checkLoadedLifts, checkLocation } from '../checks/loading';
import { findEnteredLimit, getLowerLimit, type Finding } from '../checks/result';
import { checkEdgeProtection, checkGroundSlope, checkSoleBoards } from '../checks/site';
import { checkBayLength, checkEnteredBaseRatio, checkEnteredGridWidth, checkLiftHeight } from '../checks/size';
import { checkPlant, checkShaftBase } from '../checks/support';
import { surveyTies } from '../checks/tieSurvey';
import type { ScaffoldType } from '../options';
import { checkRestraint } from '../tube/tieChecks';
import { checkAccess, checkStairtower } from './accessChecks';
import { checkProjectionClearance } from './clearanceChecks';
import { checkDeckClasses, checkEnteredWidths, checkLiftOffPreventers } from './deckChecks';
import { checkBrackets, checkBracketsDrawn, checkJacks, checkPlanStiffness } from './frameChecks';
import { LAYHER_SOURCES, LIMITS } from './limits';
import { checkRoofCatch } from './roofCatchChecks';
import { ROSETTE_SPACING } from './sizes';
import { checkFreeStanding, checkTiedDepth, checkTiedHeight } from './stabilityChecks';
import type { LayherScaffold } from './structure';
import { checkWallTies } from './tieChecks';

const TUBE_SOURCES = [SOURCES.tg20Earlier, SOURCES.practice, SHARED_LIMITS.sheetHeight.source];

/** TG20 does not cover system scaffolds, so a rule shared with tube does not cite it. */
function restateSource(finding: Finding): Finding {
  return TUBE_SOURCES.includes(finding.source) ? { ...finding, source: LAYHER_SOURCES.trade } : finding;
}

/** No brace or ladder is made for a taller lift, so a sheet or design can only lower this limit. */
function checkLifts(scaffold: LayherScaffold): Finding {
  const upperLimit = getLowerLimit(LIMITS.liftHeight, findEnteredLimit(scaffold.params, 'maxLiftHeight'));
  const enteredFirstLimit = findEnteredLimit(scaffold.params, 'maxFirstLiftHeight');
  const firstLimit = enteredFirstLimit ? getLowerLimit(LIMITS.liftHeight, enteredFirstLimit) : upperLimit;
  return { ...checkLiftHeight(scaffold, firstLimit, upperLimit, ROSETTE_SPACING), needsCompliance: false };
}

function checkStability(scaffold: LayherScaffold): Finding[] {
  const { type, params, lattice } = scaffold;
  if (params.tieType === 'none' && type !== 'independent' && type !== 'liftShaft') return checkFreeStanding(scaffold);
  const ties = lattice.blocks[0].wall ? checkWallTies(scaffold) : checkRestraint(scaffold, surveyTies(scaffold));
  return [checkTiedHeight(scaffold), ...checkEnteredBaseRatio(scaffold), ...ties];
}

const TYPE_CHECKS: Record<ScaffoldType, (scaffold: LayherScaffold) => Finding[]> = {
  independent: (scaffold) => [
    ...checkBracketsDrawn(scaffold),
    ...checkBrackets(scaffold),
    ...checkFreeCorners(scaffold),
    ...checkProjectionClearance(scaffold),
    ...checkRoofCatch(scaffold),
    checkGroundSlope(scaffold),
  ],
  birdcage: (scaffold) => [checkGroundSlope(scaffold)],
  tower: (scaffold) => [...checkTiedDepth(scaffold), checkGroundSlope(scaffold)],
  liftShaft: (scaffold) => [checkShaftBase(scaffold), checkGroundSlope(scaffold)],
  platformOnPlant: checkPlant,
};

export function runLayherChecks(scaffold: LayherScaffold): Finding[] {
  const checkBracing = scaffold.type === 'independent' ? checkFacadeBracing : checkFrameBracing;
  const bayLimit = findEnteredLimit(scaffold.params, 'maxBayLength');
  return [
    checkLifts(scaffold),
    ...checkStability(scaffold),
    ...checkDeckClasses(scaffold),
    checkBracing(scaffold, LIMITS.baysPerBrace),
    ...checkPlanStiffness(scaffold),
    ...TYPE_CHECKS[scaffold.type](scaffold),
    checkLiftOffPreventers(scaffold),
    checkLoadedLifts(scaffold, LIMITS.loadedLifts),
    checkCladding(scaffold, 'fail'),
    ...checkExposure(scaffold, true),
    checkLegLoad(scaffold, LIMITS.legLoad),
    ...(bayLimit ? [checkBayLength(scaffold, bayLimit, 'as entered')] : []),
    ...(scaffold.type === 'independent' ? checkEnteredWidths(scaffold) : checkEnteredGridWidth(scaffold)),
    ...checkEnteredTies(scaffold),
    ...checkLocation(scaffold, null),
    ...checkDutyClass(scaffold, null),
    ...checkBoardedLifts(scaffold, null),
    ...checkEdgeProtection(scaffold),
    checkAccess(scaffold),
    ...checkStairtower(scaffold),
    checkSoleBoards(scaffold),
    ...checkJacks(scaffold),
    ...checkGroundSteps(scaffold),
  ].map(restateSource);
}

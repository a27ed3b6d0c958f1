import type { Lattice } from '../layout/lattice';
import type { ScaffoldType } from '../options';
import type { ScaffoldParams } from '../params';
import type { SystemDefinition } from '../system';
import { addBases } from './bases';
import { addBracing } from './bracing';
import { addBrackets } from './brackets';
import { LAYHER_CATALOGUE } from './catalogue';
import { addCladding } from './cladding';
import { addDecks } from './decks';
import { getLayherDimensions } from './dimensions';
import { addEdgeProtection, findExposedSides } from './guardrails';
import { LayherAssembler } from './LayherAssembler';
import { runLayherChecks } from './layherChecks';
import { assertOnGrid, LAYHER_DEFAULTS } from './layherParams';
import { addLedgers } from './ledgers';
import { describeWidth, listExclusions, listNotes } from './notes';
import { planMainPanels } from './panels';
import { addPlanBraces } from './planBracing';
import { addRoofCatch } from './roofCatch';
import { addStairs } from './stairs';
import { addStairtowerFrame, listStairtowerPanels, planStairtowers } from './stairtower';
import { addStandards } from './standards';
import type { LayherAssembly } from './structure';
import { addTies } from './ties';

/** The order matters: bearers take their rosettes before ledgers and rails, and standards rise to the highest member. */
function assembleParts(type: ScaffoldType, params: ScaffoldParams, lattice: Lattice): LayherAssembly {
  const assembler = new LayherAssembler(type, params, lattice);
  const stairtowers = planStairtowers(assembler);
  const panels = planMainPanels(assembler).concat(
    addBrackets(assembler),
    stairtowers.flatMap((stairtower) => listStairtowerPanels(assembler, stairtower)),
  );
  const exposedSides = findExposedSides(panels);

  for (const panel of panels) addDecks(assembler, panel);
  for (const stairtower of stairtowers) addStairs(assembler, stairtower);
  addLedgers(assembler);
  addBracing(assembler);
  for (const stairtower of stairtowers) addStairtowerFrame(assembler, stairtower);
  if (params.planBracing) addPlanBraces(assembler);
  for (const side of exposedSides) addEdgeProtection(assembler, side);
  addRoofCatch(assembler, exposedSides);
  addBases(
    assembler,
    stairtowers.map((stairtower) => stairtower.bay),
  );
  for (const upright of assembler.uprights) addStandards(assembler, upright);
  addTies(assembler);
  addCladding(assembler, panels);
  return assembler.assembly;
}

export const layherSystem: SystemDefinition<LayherAssembly> = {
  checkName: 'Layher check',
  catalogue: LAYHER_CATALOGUE,
  defaults: LAYHER_DEFAULTS,
  assertBuildable: assertOnGrid,
  getDimensions: getLayherDimensions,
  assembleParts,
  runChecks: runLayherChecks,
  describeWidth,
  listNotes,
  listExclusions,
};

import { createCladdingShape, listEdgeCladding } from '../cladding';
import type { Lattice } from '../layout/lattice';
import type { Fact } from '../model';
import type { ScaffoldType } from '../options';
import type { ScaffoldParams } from '../params';
import { ScaffoldError } from '../ScaffoldError';
import { getMax } from '../sequences';
import type { Assembly, BuiltScaffold, SystemDefinition } from '../system';
import { addBracing } from './bracing';
import { ITEMS, TUBE_CATALOGUE } from './catalogue';
import { planDecks } from './deckPlan';
import { addDeck } from './decks';
import { getTubeDimensions, TOP_RAIL_HEIGHT } from './dimensions';
import { addEdgeProtection } from './guardrails';
import { addHorizontals } from './horizontals';
import { addOutsideLadder } from './ladders';
import { addRestraints } from './restraints';
import { addStandards } from './standards';
import { TubeAssembler } from './TubeAssembler';
import { runTubeChecks } from './tubeChecks';

function assertNoRoofCatch({ elevations }: ScaffoldParams): void {
  const index = elevations.findIndex((elevation) => elevation.roofCatch);
  if (index === -1) return;
  throw new ScaffoldError(`elevations.${index}.roofCatch`, 'A roof catch can be drawn only in Layher Allround.');
}

function assembleParts(type: ScaffoldType, params: ScaffoldParams, lattice: Lattice): Assembly {
  const assembler = new TubeAssembler(type, params, lattice);
  const decks = planDecks(assembler);
  addStandards(assembler);
  addHorizontals(assembler, decks);
  for (const deck of decks) addDeck(assembler, deck);
  addEdgeProtection(assembler);
  addBracing(assembler);
  addRestraints(assembler);
  for (const flight of lattice.flights.filter(({ isOutside }) => isOutside)) addOutsideLadder(assembler, flight);
  if (params.cladding !== 'none') {
    for (const panel of listEdgeCladding(lattice, params, TOP_RAIL_HEIGHT)) {
      const { faceIndex, lift } = panel;
      const shape = createCladdingShape(panel);
      assembler.addPart({ code: ITEMS[params.cladding].code, role: params.cladding, shape, faceIndex, lift });
    }
  }
  return assembler.assembly;
}

function describeWidth({ assembly: { decks } }: BuiltScaffold): Fact {
  const mainBoardCount = getMax(decks.map((deck) => deck.mainBoardCount));
  const insideBoardCount = getMax(decks.map((deck) => deck.insideBoardCount));
  return { label: 'Boards', value: `${mainBoardCount} + ${insideBoardCount}` };
}

function listNotes({ params }: BuiltScaffold): string[] {
  return [
    `Type 4 steel tube, class ${params.couplerClass} doubles and 38 mm boards.`,
    'Layout pre-check only. This is not an NASC TG20:21 compliance sheet or a structural design. Before erection, a competent person must hold one or the other for this scaffold and site.',
  ];
}

export const tubeSystem: SystemDefinition = {
  checkName: 'TG20:21 layout rules',
  catalogue: TUBE_CATALOGUE,
  assertBuildable: assertNoRoofCatch,
  getDimensions: getTubeDimensions,
  assembleParts,
  runChecks: runTubeChecks,
  describeWidth,
  listNotes,
};

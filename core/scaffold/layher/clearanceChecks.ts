import { uniq } from 'lodash-es';
import { createClearanceFailure, getPlanBounds } from '../checks/clearance';
import { findMembers, type Finding } from '../checks/result';
import { createBox, createPoint, movePoint, overlapsInPlan } from '../geometry';
import { getOutwardNormal, type Edge } from '../layout/lattice';
import type { Bounds } from '../model';
import { measureBracketWidths } from './brackets';
import { STAIRTOWER_WIDTH } from './sizes';
import type { LayherScaffold } from './structure';

/** The plan area of a stairtower or bracket deck that stands out from `edge`. */
interface Projection {
  edge: Edge;
  bounds: Bounds;
}

function createProjection(edge: Edge, width: number): Projection {
  const outerCorner = movePoint(createPoint(edge.end, 0), createPoint(getOutwardNormal(edge), 0), width);
  return { edge, bounds: createBox(createPoint(edge.start, 0), outerCorner) };
}

function listProjections({ assembly }: LayherScaffold): Projection[] {
  const bracketEdges = uniq(assembly.bracketDecks.map((deck) => deck.edge)).filter((edge) => !edge.wall);
  const bracketWidth = measureBracketWidths(assembly).outside;
  return [
    ...assembly.stairtowerCells.map((cell) => createProjection(cell.front, STAIRTOWER_WIDTH)),
    ...bracketEdges.map((edge) => createProjection(edge, bracketWidth)),
  ];
}

/** Applies only if a stairtower or outside brackets overlap another elevation in plan. */
export function checkProjectionClearance(scaffold: LayherScaffold): Finding[] {
  const { params, lattice } = scaffold;
  const projections = listProjections(scaffold);
  const obstacles: Bounds[] = [
    ...projections.map((projection) => projection.bounds),
    ...lattice.cells.map(getPlanBounds),
  ];
  const clashes = projections.filter(({ bounds }) =>
    obstacles.some((obstacle) => obstacle !== bounds && overlapsInPlan(obstacle, bounds)),
  );
  if (clashes.length === 0) return [];
  const problem = 'A stairtower or outside brackets run into the scaffold of another wall.';
  const finding = createClearanceFailure(problem, () => ({
    partIndexes: findMembers(
      scaffold,
      clashes.map((clash) => clash.edge),
    ),
    remedies: [
      params.access === 'stair' && { label: 'Use access decks', changes: { access: 'insideLadder' } },
      params.outsideBrackets === 'wide' && { label: 'Use 0.39 m brackets', changes: { outsideBrackets: 'narrow' } },
      params.outsideBrackets !== 'none' && {
        label: 'Remove the outside brackets',
        changes: { outsideBrackets: 'none' },
      },
    ],
  }));
  return [finding];
}

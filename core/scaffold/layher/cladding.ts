/** Netting or sheeting around the outside of the scaffold, its brackets and its stairtowers. */
import { groupBy } from 'lodash-es';
import { CLADDING_THICKNESS, createCladdingShape, listEdgeCladding, type HeightRange } from '../cladding';
import { reverseInPlan } from '../geometry';
import { toWorldBox, type Edge } from '../layout/lattice';
import type { BoxShape } from '../model';
import { getMax, getMin } from '../sequences';
import { ITEMS as TUBE_ITEMS } from '../tube/catalogue';
import { getSidePlacement } from './guardrails';
import type { LayherAssembler } from './LayherAssembler';
import { BRACKET_STRUT_DROP, TOP_RAIL_HEIGHT } from './sizes';
import type { Bay, Panel, Span } from './structure';

/** The volume that a stairtower, or all the brackets of one edge, add outside the standards. */
interface Enclosure extends HeightRange, Pick<Panel, 'kind' | 'bay' | 'faceIndex' | 'lift'> {
  edge: Edge;
}

/** `panels` all lie outside `edge`. Brackets below the top lift are enclosed up to the next lift, for headroom. */
function createEnclosure(edge: Edge, panels: readonly Panel[], levels: readonly number[]): Enclosure {
  const [{ kind, bay, faceIndex }] = panels;
  const lift = getMax(panels.map((panel) => panel.lift));
  const isBracket = kind === 'bracket';
  const bottomZ = isBracket
    ? getMin(panels.map((panel) => panel.z)) - BRACKET_STRUT_DROP
    : Math.max(edge.start.baseZ, edge.end.baseZ);
  const topZ = isBracket && lift < edge.lastLift ? levels[lift + 1] : levels[lift] + TOP_RAIL_HEIGHT;
  return { kind, bay, faceIndex, lift, edge, bottomZ, topZ };
}

function mapEnclosures({ lattice }: LayherAssembler, panels: readonly Panel[]): Map<Edge, Enclosure> {
  const projectingPanels = panels.filter((panel) => panel.kind !== 'main');
  const panelsByEdgeIndex = groupBy(projectingPanels, (panel) => panel.bay.back.edge?.index);
  return new Map(
    lattice.edges
      .filter((edge) => edge.index in panelsByEdgeIndex)
      .map((edge) => [edge, createEnclosure(edge, panelsByEdgeIndex[edge.index], lattice.levels)]),
  );
}

/** Returns the parts of `range` below and above `covered`. */
function subtractRange({ bottomZ, topZ }: HeightRange, covered: HeightRange | undefined): HeightRange[] {
  if (!covered) return [{ bottomZ, topZ }];
  return [
    { bottomZ, topZ: Math.min(topZ, covered.bottomZ) },
    { bottomZ: Math.max(bottomZ, covered.topZ), topZ },
  ].filter((range) => range.bottomZ < range.topZ);
}

function createSideShape(bay: Bay, span: Span, { bottomZ, topZ }: HeightRange): BoxShape {
  const outward = reverseInPlan(getSidePlacement(bay, span).inward);
  return createCladdingShape({ start: span.start, end: span.end, outward, bottomZ, topZ });
}

/** Closes the underside of brackets, and their top if the scaffold rises past it. A stairtower has no roof. */
function listHorizontalShapes({ kind, bay, edge, lift, bottomZ, topZ }: Enclosure): BoxShape[] {
  if (kind === 'stairtower') return [];
  return (lift < edge.lastLift ? [bottomZ, topZ] : [bottomZ]).map((z) =>
    toWorldBox(bay, 0, 0, z - CLADDING_THICKNESS, bay.front.length, bay.left.length, z),
  );
}

/** Closes each end of `enclosure` wherever the next bay's enclosure does not continue it. */
function listEndShapes(enclosure: Enclosure, enclosures: ReadonlyMap<Edge, Enclosure>): BoxShape[] {
  const { bay, edge } = enclosure;
  return [bay.left, bay.right].flatMap((span) => {
    const leg = span.start.leg ?? span.end.leg;
    const nextEdge = leg?.edges.find((other) => other !== edge && other.axis === edge.axis);
    // Inside brackets are exposed only at an end of the scaffold.
    if (edge.wall && nextEdge) return [];
    const ranges = subtractRange(enclosure, nextEdge && enclosures.get(nextEdge));
    return ranges.map((range) => createSideShape(bay, span, range));
  });
}

export function addCladding(assembler: LayherAssembler, panels: readonly Panel[]): void {
  const { lattice, params } = assembler;
  const { cladding } = params;
  if (cladding === 'none') return;
  const enclosures = mapEnclosures(assembler, panels);

  for (const panel of listEdgeCladding(lattice, params, TOP_RAIL_HEIGHT)) {
    const outsideEnclosure = panel.edge.wall ? undefined : enclosures.get(panel.edge);
    for (const range of subtractRange(panel, outsideEnclosure)) {
      assembler.addPart(TUBE_ITEMS[cladding], cladding, createCladdingShape({ ...panel, ...range }), panel);
    }
  }
  for (const enclosure of enclosures.values()) {
    const { bay, edge } = enclosure;
    const shapes = listEndShapes(enclosure, enclosures);
    if (!edge.wall) shapes.push(createSideShape(bay, bay.front, enclosure), ...listHorizontalShapes(enclosure));
    for (const shape of shapes) assembler.addPart(TUBE_ITEMS[cladding], cladding, shape, enclosure);
  }
}

import { createPoint, listNodeLevels } from '@soleboard/core/scaffold/geometry';
import type { LadderShape, Part, PartRole, Point3 } from '@soleboard/core/scaffold/model';
import type { Material } from './scene';
import type { SceneBuilder } from './SceneBuilder';

const RUNG_SPACING = 280;
const NODE_THICKNESS = 14;
/** Sizes as multiples of the tube diameter. */
const SYMBOL_SCALES = { fitting: 1.7, tie: 3.4, stile: 0.9, rung: 0.6, node: 2.6 };

const ROLE_MATERIALS: Record<PartRole, Material> = {
  standard: 'tube',
  jack: 'fitting',
  collar: 'tube',
  post: 'tube',
  bracket: 'tube',
  ledger: 'tube',
  transom: 'tube',
  boardTransom: 'tube',
  splice: 'tube',
  guardrail: 'rail',
  ledgerBrace: 'brace',
  facadeBrace: 'brace',
  planBrace: 'brace',
  raker: 'brace',
  tieTube: 'tie',
  tie: 'tie',
  board: 'board',
  deckLock: 'fitting',
  toeBoard: 'toeBoard',
  soleBoard: 'toeBoard',
  basePlate: 'fitting',
  fitting: 'fitting',
  ladder: 'ladder',
  stair: 'ladder',
  stairRail: 'rail',
  gate: 'gate',
  brickGuard: 'guard',
  catchNet: 'netting',
  netting: 'netting',
  sheeting: 'sheeting',
};

function addLadder(builder: SceneBuilder, material: Material, shape: LadderShape, tubeDiameter: number): void {
  const { start, end, width } = shape;
  const span = { x: end.x - start.x, y: end.y - start.y, z: end.z - start.z };
  const run = Math.hypot(span.x, span.y);
  const across = run === 0 ? { x: 1, y: 0 } : { x: -span.y / run, y: span.x / run };
  const getStilePoint = (side: number, fraction: number): Point3 => ({
    x: start.x + span.x * fraction + (side * across.x * width) / 2,
    y: start.y + span.y * fraction + (side * across.y * width) / 2,
    z: start.z + span.z * fraction,
  });
  for (const side of [-1, 1]) {
    builder.addCylinder(material, getStilePoint(side, 0), getStilePoint(side, 1), tubeDiameter * SYMBOL_SCALES.stile);
  }
  const gapCount = Math.round(Math.hypot(run, span.z) / RUNG_SPACING);
  for (let index = 1; index < gapCount; index += 1) {
    const [left, right] = [-1, 1].map((side) => getStilePoint(side, index / gapCount));
    builder.addCylinder(material, left, right, tubeDiameter * SYMBOL_SCALES.rung);
  }
}

/** Draws `part` from its shape and role alone, so every scaffold system shares this code. */
export function addPart(
  builder: SceneBuilder,
  { role, shape, isMetal }: Part,
  { tubeDiameter, isAtFault }: { tubeDiameter: number; isAtFault: boolean },
): void {
  const isSeeThrough = role === 'netting' || role === 'sheeting' || role === 'catchNet';
  const faultMaterial = isSeeThrough ? 'faultCladding' : 'fault';
  const usualMaterial = isMetal ? 'metalDeck' : ROLE_MATERIALS[role];
  const material = isAtFault ? faultMaterial : usualMaterial;
  switch (shape.kind) {
    case 'tube':
      for (const z of listNodeLevels(shape)) {
        builder.addCylinder(
          material,
          createPoint(shape.start, z - NODE_THICKNESS / 2),
          createPoint(shape.start, z + NODE_THICKNESS / 2),
          tubeDiameter * SYMBOL_SCALES.node,
        );
      }
      return builder.addCylinder(material, shape.start, shape.end, tubeDiameter);
    case 'box':
      return builder.addBox(material, shape);
    case 'ladder':
      return addLadder(builder, material, shape, tubeDiameter);
    case 'point': {
      const { x, y, z } = shape.position;
      const radius = (tubeDiameter * (role === 'tie' ? SYMBOL_SCALES.tie : SYMBOL_SCALES.fitting)) / 2;
      return builder.addBox(material, {
        min: { x: x - radius, y: y - radius, z: z - radius },
        max: { x: x + radius, y: y + radius, z: z + radius },
      });
    }
  }
}

import { joinParts } from '../../rules/text';
import { SHARED_LIMITS, SOURCES } from '../checks/limits';
import { applyDesignCover, compareToMax, getOutcome, type Finding, type Remedy } from '../checks/result';
import { formatMetres } from '../format';
import { containsInPlan } from '../geometry';
import { listStraightCells, toWorld, type Block } from '../layout/lattice';
import { getMax, getMin } from '../sequences';
import { LIMITS } from './limits';
import { BRACKET_WIDTHS, CATCH_WALL_HEIGHT, FRAME_WIDTHS } from './sizes';
import type { LayherScaffold } from './structure';

/** Each of these moves the net away from the eaves. */
function listWideningRemedies({ params }: LayherScaffold): (Remedy | false)[] {
  const frameWidth = FRAME_WIDTHS.find((width) => width > params.frameWidth);
  return [
    params.outsideBrackets === 'none' && {
      label: 'Add outside brackets at the top',
      changes: { outsideBrackets: 'narrow', outsideBracketLifts: 'top' },
    },
    params.outsideBrackets !== 'none' &&
      params.outsideBracketLifts !== 'all' && {
        label: 'Put outside brackets on every lift',
        changes: { outsideBracketLifts: 'all' },
      },
    frameWidth !== undefined && { label: `Widen to ${formatMetres(frameWidth)}`, changes: { frameWidth } },
  ];
}

/** Returns the nets that are nearer to the eaves than `minDistance`. */
function findNetsWithin({ params, assembly }: LayherScaffold, minDistance: number): number[] {
  return assembly.catchNets
    .filter((net) => net.wallDistance - params.eavesOverhang < minDistance)
    .map((net) => net.partIndex);
}

function getRoofPitch({ params }: LayherScaffold): number {
  return params.roof === 'flat' ? 0 : params.roofPitch;
}

function checkPitch(scaffold: LayherScaffold): Finding {
  const roofPitch = getRoofPitch(scaffold);
  const [minPitch, maxPitch] = [LIMITS.minRoofPitch.value, LIMITS.maxRoofPitch.value];
  return {
    rule: 'roofPitch',
    title: 'Roof pitch',
    outcome: roofPitch <= minPitch ? 'confirm' : getOutcome(roofPitch <= maxPitch),
    drawn: `${roofPitch}°`,
    limit: `${minPitch}° to ${maxPitch}°`,
    source: LIMITS.maxRoofPitch.source,
    problem:
      roofPitch > maxPitch
        ? `A roof catch does not stop a fall from a roof steeper than ${maxPitch}°. It needs working platforms up the slope.`
        : `The roof catch distances are for roofs over ${minPitch}°. Confirm the edge protection for a ${roofPitch}° roof.`,
    getFault: () => ({ partIndexes: findNetsWithin(scaffold, Infinity) }),
  };
}

function checkNetDistance(scaffold: LayherScaffold, distance: number): Finding {
  const { value: minDistance, source } = LIMITS.minEavesToNet;
  const drawn = formatMetres(Math.max(distance, 0));
  return {
    rule: 'roofCatchDistance',
    title: 'Eaves to roof catch',
    outcome: getOutcome(distance >= minDistance),
    drawn,
    limit: `At least ${formatMetres(minDistance)}`,
    source,
    passMessage: `${drawn} · at least ${formatMetres(minDistance)}`,
    problem: `The net is ${drawn} out from the eaves. It must be at least ${formatMetres(minDistance)}.`,
    getFault: () => ({ partIndexes: findNetsWithin(scaffold, minDistance), remedies: listWideningRemedies(scaffold) }),
  };
}

/** Returns the greatest height of the drawn building's eaves above a deck that has a roof catch. */
function measureDrawnEavesHeight({ params, lattice: { blocks, levels, solids } }: LayherScaffold): number {
  const heights = blocks.flatMap(({ wall, faceIndex, ...placement }) => {
    if (!wall || !params.elevations[faceIndex].roofCatch) return [];
    const insideWall = toWorld(placement, wall.length / 2, wall.offset + 1, 0);
    const buildings = solids.filter((solid) => solid.kind === 'building' && containsInPlan(solid, insideWall));
    return buildings.map((building) => building.max.z - levels[wall.liftCount]);
  });
  return getMax(heights);
}

/** The nearer the net is to the eaves, the farther it must rise above them. */
function checkDeckDepth(scaffold: LayherScaffold, distance: number): Finding {
  const { eavesHeight } = scaffold.params;
  const value = Math.min(
    LIMITS.deckBelowEaves.value,
    CATCH_WALL_HEIGHT - LIMITS.minCatchReach.value + Math.max(distance, 0),
  );
  const finding: Finding = {
    rule: 'roofCatchDepth',
    title: 'Deck below the eaves',
    ...compareToMax(eavesHeight, { ...LIMITS.deckBelowEaves, value }, formatMetres),
    problem: `The top deck is ${formatMetres(eavesHeight)} below the eaves. With this net the limit is ${formatMetres(value)}, so raise the deck.`,
    getFault: () => ({ partIndexes: findNetsWithin(scaffold, Infinity), remedies: listWideningRemedies(scaffold) }),
  };
  // The building is drawn up to its tallest elevation, which can leave a lower one's deck farther below the eaves.
  const drawnHeight = measureDrawnEavesHeight(scaffold);
  if (finding.outcome === 'fail' || drawnHeight <= value) return finding;
  return {
    ...finding,
    outcome: 'confirm',
    drawn: formatMetres(drawnHeight),
    problem: `A wall with a roof catch is scaffolded lower than another, so its deck is drawn ${formatMetres(drawnHeight)} below the eaves. Confirm that it is within ${formatMetres(value)} of its own eaves.`,
  };
}

/** Returns the widest gap between the wall of `block` and its decks at the eaves lift. */
function measureDeckGap({ params, assembly }: LayherScaffold, block: Block): number {
  const gaps = listStraightCells(block).map(({ back }) => {
    const hasBrackets = assembly.bracketDecks.some(({ edge, lift }) => edge === back && lift === block.wall?.liftCount);
    return (back.wall?.gap ?? 0) + (hasBrackets ? 0 : BRACKET_WIDTHS[params.insideBrackets]);
  });
  return getMax(gaps);
}

/** The published distances assume level eaves with a deck under them. Applies only where that is not so. */
function checkCatchCoverage(scaffold: LayherScaffold): Finding[] {
  const { params, lattice } = scaffold;
  const blocks = lattice.blocks.filter(({ faceIndex }) => params.elevations[faceIndex].roofCatch);
  const gap = getMax(blocks.map((block) => measureDeckGap(scaffold, block))) - params.eavesOverhang;
  const hasGap = gap > SHARED_LIMITS.wallGap.value;
  const hasGable = blocks.some(({ wall }) => wall !== null && wall.gableRise > 0);
  if (!hasGap && !hasGable) return [];
  const finding: Finding = {
    rule: 'roofCatchCoverage',
    title: 'Roof catch cover',
    outcome: 'confirm',
    drawn: hasGap ? `${gap} mm from eaves to deck` : 'On a gable',
    limit: 'A deck under level eaves',
    source: SOURCES.own,
    problem: joinParts(
      [
        hasGap && `The top deck stops up to ${gap} mm short of the eaves, so someone could fall past it.`,
        hasGable && 'The net does not rise with the gable.',
        'Confirm how that edge of the roof is protected.',
      ],
      ' ',
    ),
  };
  return [finding];
}

export function checkRoofCatch(scaffold: LayherScaffold): Finding[] {
  const { params, assembly } = scaffold;
  if (assembly.catchNets.length === 0) return [];
  const distance = getMin(assembly.catchNets.map((net) => net.wallDistance)) - params.eavesOverhang;
  const protectionClass = applyDesignCover(params, 'roofCatch', {
    rule: 'roofCatchClass',
    title: 'Roof catch class',
    outcome: 'confirm',
    drawn: `2.0 m net, ${getRoofPitch(scaffold)}° roof`,
    limit: 'To suit the pitch',
    source: 'BS EN 13374; the class of Layher’s net wall is not published',
    problem: `Confirm that the net and decks meet the BS EN 13374 class for a ${getRoofPitch(scaffold)}° roof, that the net runs 1 m past the work each way, and that the deck is as near the eaves as the roofer needs.`,
  });
  return [
    checkPitch(scaffold),
    checkNetDistance(scaffold, distance),
    checkDeckDepth(scaffold, distance),
    ...checkCatchCoverage(scaffold),
    protectionClass,
  ];
}

import { SOURCES } from '../checks/limits';
import { proposeFewerLifts } from '../checks/remedies';
import { describeCompliance, findEnteredLimit, findMembers, getOutcome, type Finding } from '../checks/result';
import { checkBaseRatio, checkHeight, measureShorterSide } from '../checks/size';
import { formatMetres } from '../format';
import { LIMITS } from './limits';
import type { LayherScaffold } from './structure';

/** The built-in limit is unconfirmed, so it can fail a scaffold but cannot pass one. */
export function checkTiedHeight(scaffold: LayherScaffold): Finding {
  const finding = checkHeight(scaffold, LIMITS.facadeHeight);
  if (finding.outcome === 'fail' || findEnteredLimit(scaffold.params, 'maxHeight')) return finding;
  return {
    ...finding,
    outcome: 'confirm',
    problem: `${finding.drawn} to the top deck is within the usual 24 m plus jacks. Confirm it from your compliance sheet or design.`,
  };
}

/** The tie patterns are for a scaffold one bay deep. Applies only to a tied tower that is deeper. */
export function checkTiedDepth({ lattice, assembly }: LayherScaffold): Finding[] {
  const rowCount = lattice.blocks[0].rowOffsets.length - 1;
  if (assembly.ties.length === 0 || rowCount === 1) return [];
  const finding: Finding = {
    rule: 'tiedDepth',
    title: 'Depth from the wall',
    outcome: 'confirm',
    drawn: `${rowCount} bays`,
    limit: '1 bay',
    source: SOURCES.own,
    problem: `The tower is ${rowCount} bays deep, and only the bay beside the wall is tied. Have a designer confirm that the ties hold it.`,
  };
  return [finding];
}

/** Layher's ballast tables show that the ratio of height to base is not enough outdoors. */
function checkOutdoorStability(scaffold: LayherScaffold): Finding {
  const { type, params, layout, lattice, assembly } = scaffold;
  const { compliance } = params;
  const side = measureShorterSide(scaffold);
  const { value: maxHeight, source } = LIMITS.outdoorHeight;
  const minSide = LIMITS.outdoorMinSide.value;
  const isBare = params.cladding === 'none' && assembly.stairtowerCells.length === 0;
  const needsNoBallast = isBare && layout.height <= maxHeight && side >= minSide;
  const finding: Finding = {
    rule: 'outdoorStability',
    title: 'Free-standing outdoors',
    outcome: getOutcome(needsNoBallast),
    drawn: `${formatMetres(layout.height)} on a ${formatMetres(side)} base`,
    limit: `${formatMetres(maxHeight)} on a ${formatMetres(minSide)} base, unclad`,
    source,
    problem:
      'Outdoors, wind can overturn it without ties or ballast. Tie it, or add an engineer’s design that covers this height outdoors.',
    needsCompliance: true,
    getFault: () => ({
      partIndexes: findMembers(scaffold, lattice.legs),
      remedies: [
        type === 'tower' && { label: 'Tie it to a wall', changes: { tieType: 'anchor' } },
        type === 'platformOnPlant' && { label: 'Clamp it to the plant', changes: { tieType: 'clamp' } },
        proposeFewerLifts(scaffold, maxHeight),
      ],
    }),
  };
  if (needsNoBallast || compliance?.kind !== 'design') return finding;
  if (compliance.location !== 'outdoors' || compliance.maxHeight === null) return finding;
  const limit = `${formatMetres(compliance.maxHeight)} outdoors`;
  return { ...finding, outcome: 'asEntered', limit, source: describeCompliance(compliance) };
}

export function checkFreeStanding(scaffold: LayherScaffold): Finding[] {
  const sizeFindings = [
    checkBaseRatio(scaffold, LIMITS.indoorRatio, LIMITS.indoorRatio),
    checkHeight(scaffold, LIMITS.indoorHeight),
  ];
  if (scaffold.params.location === 'indoors') return sizeFindings;
  const stability = checkOutdoorStability(scaffold);
  // A pass against an indoor limit says nothing outdoors, so it is listed only beside a sheet or design.
  return [
    stability,
    ...sizeFindings.filter(
      ({ outcome }) => stability.outcome === 'asEntered' || (stability.outcome === 'pass' && outcome === 'fail'),
    ),
  ];
}

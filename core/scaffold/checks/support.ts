/** Rules for scaffolds that stand on something other than the ground. */
import { formatForce } from '../format';
import { crossesPlant, isOnPlant, PLANT_SIDE_CLEARANCE } from '../layout/platform';
import { OPTION_LABELS } from '../options';
import type { BuiltScaffold } from '../system';
import { getOverloadFault, measureLegLoads } from './legLoad';
import { SOURCES } from './limits';
import { applyDesignCover, describeCompliance, findMembers, findParts, getOutcome, type Finding } from './result';

export function checkShaftBase(scaffold: BuiltScaffold): Finding {
  const { shaftBase } = scaffold.params;
  return applyDesignCover(scaffold.params, 'shaftBase', {
    rule: 'shaftBase',
    title: 'Shaft base',
    outcome: getOutcome(shaftBase === 'pit'),
    drawn: OPTION_LABELS.shaftBase[shaftBase],
    limit: OPTION_LABELS.shaftBase.pit,
    source: SOURCES.needsDesign,
    passMessage: 'Stands on the pit floor',
    problem: 'A scaffold on beams or brackets needs an engineer’s design that covers them.',
    getFault: () => ({
      partIndexes: findParts(scaffold, (part) => part.lift === 0),
      remedies: [{ label: 'Stand it on the pit floor', changes: { shaftBase: 'pit' } }],
    }),
  });
}

function checkPlantDesign({ params: { compliance } }: BuiltScaffold): Finding {
  const finding: Finding = {
    rule: 'design',
    title: 'Engineer’s design',
    outcome: 'fail',
    drawn: 'Platform on plant',
    limit: 'Needs a design',
    source: SOURCES.needsDesign,
    problem: 'A platform on plant is outside the standard range of scaffolds. Add the engineer’s design.',
    needsCompliance: true,
  };
  if (compliance?.kind !== 'design') return finding;
  return { ...finding, outcome: 'asEntered', limit: compliance.reference, source: describeCompliance(compliance) };
}

function checkPlantLoad(scaffold: BuiltScaffold): Finding {
  const { compliance, plantLegCapacity } = scaffold.params;
  const designLoad = compliance?.kind === 'design' ? compliance.legLoad : null;
  const loads = measureLegLoads(scaffold);
  const load = Math.max(loads.max, designLoad ?? 0);
  const finding: Finding = {
    rule: 'plantLoad',
    title: 'Load on the plant',
    outcome: 'fail',
    drawn: `At least ${formatForce(load)} a leg`,
    limit: plantLegCapacity === null ? 'Not entered' : `Under ${formatForce(plantLegCapacity)} a leg`,
    source: 'The plant owner’s figure, as entered',
    problem: 'Enter the load that the plant can take under each leg. Its owner must confirm the figure.',
  };
  if (plantLegCapacity === null) return finding;
  if (designLoad === null) {
    return { ...finding, problem: 'Enter the leg load from the engineer’s design.', needsCompliance: true };
  }
  return {
    ...finding,
    outcome: load < plantLegCapacity ? 'asEntered' : 'fail',
    problem: `A leg carries at least ${formatForce(load)}. That must be under the ${formatForce(plantLegCapacity)} the plant can take.`,
    getFault: () => getOverloadFault(scaffold, loads, Math.min(plantLegCapacity, loads.max)),
  };
}

function checkPlantClearance(scaffold: BuiltScaffold): Finding {
  const { params, lattice } = scaffold;
  const { plant } = lattice;
  const clashingLegs = lattice.legs.filter(
    (leg) => plant && crossesPlant(plant, leg, leg) && !(isOnPlant(plant, leg) && leg.baseZ >= plant.max.z),
  );
  const labels = clashingLegs.map((leg) => leg.label);
  const getClearSize = (size: number, plantSize: number, offset: number): number =>
    Math.max(size, plantSize + 2 * (Math.abs(offset) + PLANT_SIDE_CLEARANCE));
  return {
    rule: 'plantClearance',
    title: 'Clear of the plant',
    outcome: getOutcome(labels.length === 0),
    drawn: labels.length === 0 ? 'Every leg clear' : `${labels.length} not clear`,
    limit: 'Beside the plant, or fully on it',
    source: SOURCES.own,
    passMessage: 'Every leg is beside the plant or fully on it',
    problem: `Leg ${labels[0]}${labels.length > 1 ? ` and ${labels.length - 1} more run` : ' runs'} into the plant. A leg must stand beside it or fully on top of it.`,
    getFault: () => ({
      partIndexes: findMembers(scaffold, clashingLegs),
      remedies: [
        {
          label: 'Stand them on the plant',
          changes: { legLevels: params.legLevels.filter(({ leg }) => !labels.includes(leg)) },
        },
        {
          label: 'Enlarge the platform',
          changes: {
            length: getClearSize(params.length, params.plantLength, params.plantOffsetX),
            width: getClearSize(params.width, params.plantWidth, params.plantOffsetY),
          },
        },
      ],
    }),
  };
}

export function checkPlant(scaffold: BuiltScaffold): Finding[] {
  return [checkPlantDesign(scaffold), checkPlantLoad(scaffold), checkPlantClearance(scaffold)];
}

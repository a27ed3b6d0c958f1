import type { RamsTick } from './options';
import type { Hazard } from './schemas';

export interface HazardTemplate extends Pick<Hazard, 'id' | 'title' | 'peopleAtRisk'> {
  severity: number;
  likelihoods: [before: number, after: number];
  controls: string[];
  triggers?: readonly RamsTick[];
}

export const GANG = 'Scaffolders';
export const SITE = 'Scaffolders, other trades';
export const EVERYONE = 'Scaffolders, other trades, the public';

/** The hazards of every scaffolding job. */
export const generalHazards: HazardTemplate[] = [
  {
    id: 'falls',
    title: 'Falls from height',
    peopleAtRisk: GANG,
    severity: 5,
    likelihoods: [4, 1],
    controls: [
      'Work to SG4 from a fully boarded platform with a guardrail, fixed in advance from the lift below.',
      'Wear a harness at all times, and clip on to a suitable anchor before leaving that safe zone.',
      'Fit the ladder or stair as each lift goes up. Nobody climbs the scaffold itself.',
      'Check harnesses and lanyards before every shift.',
    ],
  },
  {
    id: 'fallingMaterials',
    title: 'Falling materials and tools',
    peopleAtRisk: EVERYONE,
    severity: 5,
    likelihoods: [4, 1],
    controls: [
      'Close off the area below with barriers and signs. Stop if anyone enters it.',
      'Pass materials hand to hand or by rope and wheel, with fittings in a lifting bag. Nothing is thrown or dropped.',
      'Leave nothing loose on a platform or standing against the scaffold.',
    ],
  },
  {
    id: 'collapse',
    title: 'Collapse or overturning',
    peopleAtRisk: EVERYONE,
    severity: 5,
    likelihoods: [3, 1],
    controls: [
      'Build to the stated design, on base plates and sole boards over firm ground.',
      'Fit braces and ties as the scaffold rises. Remove a tie only when everything above it is down.',
      'Inspect components as they are handled and set damaged ones aside.',
      'Keep stacked materials within the load class.',
    ],
  },
  {
    id: 'handling',
    title: 'Manual handling',
    peopleAtRisk: GANG,
    severity: 3,
    likelihoods: [4, 2],
    controls: [
      'Unload as close to the work as possible and clear the carrying route first.',
      'Share long tubes and beams between two people, and use a wheel or hoist for height.',
      'Swap tasks through the day. Nobody carries more than they can control.',
    ],
  },
  {
    id: 'vehicles',
    title: 'Loading and unloading the lorry',
    peopleAtRisk: EVERYONE,
    severity: 4,
    likelihoods: [3, 1],
    controls: [
      'Reverse only with a banksman, and park on level ground.',
      'Unload from the ground where possible. Use the steps and edge protection to work on the bed.',
      'Check that the load has not moved before releasing straps.',
    ],
  },
  {
    id: 'weather',
    title: 'Wind, ice, lightning and heat',
    peopleAtRisk: GANG,
    severity: 4,
    likelihoods: [3, 1],
    controls: [
      'The supervisor checks the forecast daily and stops work in strong gusts, lightning or ice.',
      'Secure boards and loose materials before leaving.',
      'Inspect after weather that could have affected stability.',
      'Provide water, sun protection and breaks in hot weather.',
    ],
  },
  {
    id: 'slips',
    title: 'Slips and trips',
    peopleAtRisk: SITE,
    severity: 3,
    likelihoods: [3, 1],
    controls: [
      'Stack materials in the agreed place and keep walkways and platforms clear.',
      'Clear mud, ice and rubble before working on a surface.',
    ],
  },
  {
    id: 'incomplete',
    title: 'Use of an unfinished scaffold',
    peopleAtRisk: 'Other trades, the public',
    severity: 5,
    likelihoods: [3, 1],
    controls: [
      'Show “Scaffold incomplete” signs and block off unfinished parts.',
      'Remove or guard the bottom ladder whenever the gang leaves.',
      'Nobody else uses the scaffold until it is inspected, tagged and handed over.',
    ],
  },
];

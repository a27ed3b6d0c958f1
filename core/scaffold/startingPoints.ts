import type { ScaffoldSystem, ScaffoldType } from './options';
import type { ScaffoldParamsInput } from './params';

export interface StartingPoint {
  id: string;
  type: ScaffoldType;
  name: string;
  description: string;
  params: ScaffoldParamsInput;
  /** Added to `params` when drawing in that system. */
  systemParams?: Partial<Record<ScaffoldSystem, ScaffoldParamsInput>>;
}

export const STARTING_POINTS: readonly StartingPoint[] = [
  { id: 'singleWall', type: 'independent', name: 'Single wall', description: 'One elevation', params: {} },
  {
    id: 'frontAndGable',
    type: 'independent',
    name: 'Front and gable',
    description: 'Two sides and a corner',
    params: {
      elevations: [
        { name: 'Front', length: 7500 },
        { name: 'Gable', length: 5500 },
      ],
    },
  },
  {
    id: 'terrace',
    type: 'independent',
    name: 'Terrace',
    description: 'Front and rear',
    params: {
      elevations: [
        { name: 'Front', length: 6000 },
        { name: 'Rear', length: 6000, join: 'opposite' },
      ],
    },
  },
  {
    id: 'semi',
    type: 'independent',
    name: 'Semi',
    description: 'Three sides, stepped up at the gable',
    params: {
      elevations: [
        { name: 'Front', length: 5500 },
        { name: 'Gable', length: 7500, gableLifts: 1 },
        { name: 'Rear', length: 5500 },
      ],
    },
  },
  {
    id: 'detached',
    type: 'independent',
    name: 'Detached',
    description: 'All round',
    params: {
      allRound: true,
      elevations: [
        { name: 'Front', length: 9500 },
        { name: 'Right side', length: 7500 },
        { name: 'Rear', length: 9500 },
        { name: 'Left side', length: 7500 },
      ],
    },
  },
  {
    id: 'tower',
    type: 'tower',
    name: 'Tower',
    description: 'Free-standing or tied',
    params: {},
    systemParams: { layher: { tieType: 'anchor', width: 1400 } },
  },
  { id: 'birdcage', type: 'birdcage', name: 'Birdcage', description: 'A full deck under a ceiling', params: {} },
  { id: 'liftShaft', type: 'liftShaft', name: 'Lift shaft', description: 'Fitted to the shaft', params: {} },
  {
    id: 'platformOnPlant',
    type: 'platformOnPlant',
    name: 'Platform on plant',
    description: 'Around and over plant, to a design',
    params: {},
  },
];

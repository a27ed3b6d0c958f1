/** The tick boxes of a RAMS. */
import { formatMaximumLoad, LOAD_CLASS_NUMBERS } from '../../site/loadClass';

export const scaffoldSystems = { tube: 'Tube and fitting', layher: 'Layher' } as const;

export const OTHER = 'Other';

export const ALLROUND_SYSTEMS = [
  'Allround Lightweight',
  'Allround K2000+',
  'Allround Variant II',
  'Allround aluminium',
  'Allround AGS',
  'Allround STAR frame',
] as const;
export const SPEEDYSCAF_SYSTEMS = [
  'SpeedyScaf 0.73 m steel',
  'SpeedyScaf 0.73 m aluminium',
  'SpeedyScaf 1.09 m steel',
] as const;
export const BEAM_SYSTEMS = ['Allround Bridging System', 'Allround FW System', 'FlexBeam', 'TwixBeam'] as const;
export const ROOF_SYSTEMS = [
  'Keder Roof',
  'Keder Roof XL',
  'Keder hall',
  'Cassette Roof',
  'FW System Roof',
  'Movable roof',
] as const;
export const STAIR_TYPES = [
  'Stair bay',
  'Four-leg stairtower',
  'Compact stairtower',
  'Stairtower 200',
  'Stairtower 500',
  'Stairtower 750',
  'Modular stair',
  'Public or escape stair',
] as const;

export const layherSystemGroups = {
  'Allround and SpeedyScaf': [...ALLROUND_SYSTEMS, ...SPEEDYSCAF_SYSTEMS],
  'Shoring and beams': ['Allround Shoring TG 60', ...BEAM_SYSTEMS],
  'Roofs and enclosures': [...ROOF_SYSTEMS, 'Protect System'],
  'Other Layher systems': ['Event system', 'Uni rolling tower', 'Layher ladders', 'Other Layher system'],
} as const;

export const scaffoldTypeGroups = {
  Structure: [
    'Independent',
    'Tower',
    'Birdcage',
    'Lift shaft',
    'Platform on plant',
    'Mobile tower',
    'Heavy-duty tower',
    'Loading tower',
    'Shoring',
    'Circular or tank',
    'Suspended',
    'Crane-lifted unit',
    'Flat-roof edge protection',
    OTHER,
  ],
  Access: ['Internal ladder', 'External ladder', ...STAIR_TYPES],
  Additions: [
    'Brackets or cantilever',
    'Beam bridge',
    'Roof catch',
    'Pedestrian protection',
    'Temporary roof',
    'Sheeting or netting',
  ],
} as const;

export const SITE_CONDITIONS = [
  'Pavement or road',
  'Occupied building',
  'School or play area',
  'Site plant',
  'Overhead lines',
  'Fragile roof',
  'Soft or sloping ground',
  'Cellars or drains',
  'Built before 2000',
  'Near water',
  'Work in the dark',
] as const;

/** Any tick that can suggest a hazard or a part of the method. */
export type RamsTick =
  | (typeof scaffoldSystems)[keyof typeof scaffoldSystems]
  | (typeof layherSystemGroups)[keyof typeof layherSystemGroups][number]
  | (typeof scaffoldTypeGroups)[keyof typeof scaffoldTypeGroups][number]
  | (typeof SITE_CONDITIONS)[number]
  | (typeof TIE_METHODS)[number];

export const TIE_METHODS = [
  'Drilled anchors',
  'Through ties',
  'Reveal ties',
  'Box or lip ties',
  'Girder clamps',
  'Butted to the walls',
  'Rakers or buttresses',
  'Kentledge',
  'Free-standing',
] as const;

export const designBases = {
  standard: 'TG20:21',
  manufacturer: 'Manufacturer’s instructions',
  engineered: 'Engineer’s design',
} as const;

export const LOAD_CLASSES = LOAD_CLASS_NUMBERS.map((number) => `Class ${number}, ${formatMaximumLoad(number)}`);

export const STANDARD_PROTECTIVE_EQUIPMENT = [
  'Helmet with chin strap',
  'Harness and lanyard',
  'Safety boots',
  'Gloves',
  'Hi-vis clothing',
];

export const PROTECTIVE_EQUIPMENT = [
  ...STANDARD_PROTECTIVE_EQUIPMENT,
  'Eye protection',
  'Ear protection',
  'FFP3 mask',
  'Inertia reel',
  'Tool tethers',
  'Life jacket',
];

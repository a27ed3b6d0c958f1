import type { ScaffoldSystem, ScaffoldType } from '@soleboard/core/scaffold/options';
import type { ScaffoldParamsInput } from '@soleboard/core/scaffold/params';
import type { SampleContext, SampleStep } from './context';
import type { SampleJobs } from './jobs';

interface SampleDrawing {
  job: keyof SampleJobs;
  name: string;
  type: ScaffoldType;
  system?: ScaffoldSystem;
  params: ScaffoldParamsInput;
  isIssued?: boolean;
  sparesPercent?: number;
  extraLines?: object[];
}

const drawings: SampleDrawing[] = [
  {
    job: 'chapelRow',
    name: 'Front and rear',
    type: 'independent',
    params: {
      boardedLifts: 'all',
      groundType: 'paving',
      elevations: [
        { name: 'Front', length: 6000 },
        { name: 'Rear', length: 6000, join: 'opposite' },
      ],
    },
  },
  {
    job: 'cornExchange',
    name: 'Main hall birdcage',
    type: 'birdcage',
    params: { length: 10_200, width: 6800, lifts: 3 },
  },
  {
    job: 'millLane',
    name: 'All round',
    type: 'independent',
    params: {
      allRound: true,
      brickGuards: true,
      elevations: [
        { name: 'Front', length: 9500 },
        { name: 'Right side', length: 7500 },
        { name: 'Rear', length: 9500 },
        { name: 'Left side', length: 7500 },
      ],
    },
  },
  {
    job: 'parkView',
    name: 'Front and gable',
    type: 'independent',
    params: {
      boardedLifts: 'all',
      elevations: [
        { name: 'Front', length: 8000, groundFall: 600 },
        { name: 'Gable', length: 7000, gableLifts: 1 },
      ],
    },
  },
  {
    job: 'albionTerrace',
    name: 'Front and gable',
    type: 'independent',
    params: {
      elevations: [
        { name: 'Front', length: 8000 },
        { name: 'Gable', length: 6000 },
      ],
    },
    isIssued: true,
    sparesPercent: 5,
    extraLines: [{ name: 'Gin wheel and rope', qty: 1, unitWeightKg: 9 }],
  },
  {
    job: 'oldBakery',
    name: 'Street front and yard side',
    type: 'independent',
    system: 'layher',
    params: {
      lifts: 4,
      groundType: 'tarmac',
      access: 'stair',
      insideBrackets: 'narrow',
      elevations: [
        { name: 'Street front', length: 13_400, groundFall: 700, ladderBay: 1, roofCatch: true },
        { name: 'Yard side', length: 8200 },
      ],
    },
  },
];

async function addDrawings({ owner, jobs }: SampleContext): Promise<void> {
  for (const { job, isIssued, ...values } of drawings) {
    const { id } = await owner.createRecord('drawings', { ...values, jobId: jobs[job].id });
    if (isIssued) await owner.send('GET', `/drawings/${id}/pdf?final=true`);
  }
}

export const drawingsSteps: SampleStep[] = [addDrawings];

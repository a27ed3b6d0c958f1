import { useRecordsWhere } from '@/hooks/useRecords';
import type { DrawingInput } from '@soleboard/core/scaffold/model';
import type { ReactElement } from 'react';
import { ScaffoldPicture } from '../scaffold/ScaffoldPicture';

const DEFAULT_SCENE: DrawingInput = {
  type: 'independent',
  system: 'tube',
  params: {
    elevations: [
      { name: 'Front', length: 7500 },
      { name: 'Gable', length: 5500 },
    ],
  },
};

/** Fills its parent with the drawing `drawingId`, or else the job's first drawing, or else a scaffolded house. */
export function JobPicture({ jobId, drawingId }: { jobId?: string; drawingId?: string | null }): ReactElement {
  const drawings = useRecordsWhere('drawings', 'jobId', jobId);
  return <ScaffoldPicture drawing={drawings.find(({ id }) => id === drawingId) ?? drawings.at(-1) ?? DEFAULT_SCENE} />;
}

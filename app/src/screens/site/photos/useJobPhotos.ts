import { useRecordsWhere } from '@/hooks/useRecords';
import type { RecordOf } from '@soleboard/core/records/registry';
import { joinParts } from '@soleboard/core/rules/text';
import { orderBy, uniqBy } from 'lodash-es';

export interface JobPhoto {
  key: string;
  label: string;
  date: string;
  /** Absent for a photo that belongs to a signed record, which cannot be changed. */
  record?: RecordOf<'photos'>;
}

function listSignedPhotos(
  kind: string,
  { photoKeys, scaffold }: RecordOf<'handovers' | 'inspections'>,
  date: string,
): JobPhoto[] {
  return photoKeys.map((key) => ({ key, label: joinParts([kind, scaffold?.description]), date }));
}

/** Returns a job's own photos with those of its handovers and inspections, newest first. */
export function useJobPhotos(jobId: string): JobPhoto[] {
  const photos = useRecordsWhere('photos', 'jobId', jobId).map((record) => ({
    key: record.fileKey,
    label: record.caption || 'Site photo',
    date: record.addedAt ?? record.createdAt,
    record,
  }));
  const handoverPhotos = useRecordsWhere('handovers', 'jobId', jobId).flatMap((handover) =>
    listSignedPhotos('Handover', handover, handover.signedAt ?? handover.createdAt),
  );
  const inspectionPhotos = useRecordsWhere('inspections', 'jobId', jobId).flatMap((inspection) =>
    listSignedPhotos('Inspection', inspection, inspection.date),
  );
  return orderBy(uniqBy([...photos, ...handoverPhotos, ...inspectionPhotos], 'key'), 'date', 'desc');
}

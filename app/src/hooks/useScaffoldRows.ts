import type { RecordOf } from '@soleboard/core/records/registry';
import { findJobInspector } from '@soleboard/core/site/inspectors';
import { deriveTag, sortByUrgency, type Tag } from '@soleboard/core/site/tagState';
import { useMemo } from 'react';
import { useRecord, useRecordIndex, useRecordMap, useRecordsWhere } from './useRecords';
import { useToday } from './useToday';

export interface ScaffoldRow {
  scaffold: RecordOf<'scaffolds'>;
  job: RecordOf<'jobs'>;
  tag: Tag;
  inspector: RecordOf<'users'> | null;
}

/** Derives the tag of each of `scaffolds`, most urgent first. `scaffolds` must keep its identity between renders. */
export function useScaffoldRows(scaffolds: readonly RecordOf<'scaffolds'>[]): ScaffoldRow[] {
  const today = useToday();
  const jobs = useRecordMap('jobs');
  const users = useRecordMap('users');
  const handovers = useRecordIndex('handovers', 'scaffoldId');
  const inspections = useRecordIndex('inspections', 'scaffoldId');
  const alterations = useRecordIndex('alterations', 'scaffoldId');
  const bookings = useRecordIndex('bookings', 'jobId');

  return useMemo(() => {
    const rows = scaffolds.flatMap((scaffold): ScaffoldRow[] => {
      const job = jobs.get(scaffold.jobId);
      if (!job) return [];
      const history = {
        scaffold,
        handovers: handovers.get(scaffold.id) ?? [],
        inspections: inspections.get(scaffold.id) ?? [],
        alterations: alterations.get(scaffold.id) ?? [],
        bookings: bookings.get(job.id) ?? [],
      };
      return [{ scaffold, job, tag: deriveTag(history, today), inspector: findJobInspector(job, users) }];
    });
    return sortByUrgency(rows);
  }, [scaffolds, jobs, users, handovers, inspections, alterations, bookings, today]);
}

/** Returns every scaffold that is not struck, most urgent first. */
export function useStandingScaffolds(): ScaffoldRow[] {
  return useScaffoldRows(useRecordsWhere('scaffolds', 'struckAt', null));
}

export function useScaffoldRow(scaffoldId: string | undefined): ScaffoldRow | undefined {
  const scaffold = useRecord('scaffolds', scaffoldId);
  return useScaffoldRows(useMemo(() => (scaffold ? [scaffold] : []), [scaffold]))[0];
}

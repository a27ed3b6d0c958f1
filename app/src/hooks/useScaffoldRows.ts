import type { RecordTables } from '@/stores/recordStore';
import type { RecordOf } from '@soleboard/core/records/registry';
import type { CalendarDate } from '@soleboard/core/rules/calendar';
import { memoizeLast } from '@soleboard/core/rules/memoize';
import { findJobInspector } from '@soleboard/core/site/inspectors';
import { deriveTag, sortByUrgency, type Tag } from '@soleboard/core/site/tagState';
import { groupBy } from 'lodash-es';
import { useMemo, useState } from 'react';
import { useRecord, useRecordIndex, useRecordMap, useRecordsWhere, type RecordIndex } from './useRecords';
import { useToday } from './useToday';

export interface ScaffoldRow {
  scaffold: RecordOf<'scaffolds'>;
  job: RecordOf<'jobs'>;
  tag: Tag;
  inspector: RecordOf<'users'> | null;
}

function buildRows(
  scaffolds: readonly RecordOf<'scaffolds'>[],
  jobs: RecordTables['jobs'],
  users: RecordTables['users'],
  handovers: RecordIndex<'handovers'>,
  inspections: RecordIndex<'inspections'>,
  alterations: RecordIndex<'alterations'>,
  bookings: RecordIndex<'bookings'>,
  today: CalendarDate,
): ScaffoldRow[] {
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
}

/** `getRows` is a memoised `buildRows`. */
function useRows(scaffolds: readonly RecordOf<'scaffolds'>[], getRows: typeof buildRows): ScaffoldRow[] {
  return getRows(
    scaffolds,
    useRecordMap('jobs'),
    useRecordMap('users'),
    useRecordIndex('handovers', 'scaffoldId'),
    useRecordIndex('inspections', 'scaffoldId'),
    useRecordIndex('alterations', 'scaffoldId'),
    useRecordIndex('bookings', 'jobId'),
    useToday(),
  );
}

/** Derives the tag of each of `scaffolds`, most urgent first. `scaffolds` must keep its identity between renders. */
export function useScaffoldRows(scaffolds: readonly RecordOf<'scaffolds'>[]): ScaffoldRow[] {
  const [getRows] = useState(() => memoizeLast(buildRows));
  return useRows(scaffolds, getRows);
}

const getStandingRows = memoizeLast(buildRows);

/** Returns every scaffold that is not struck, most urgent first. All callers share one list. */
export function useStandingScaffolds(): readonly ScaffoldRow[] {
  return useRows(useRecordsWhere('scaffolds', 'struckAt', null), getStandingRows);
}

const groupRowsByJob = memoizeLast((rows: readonly ScaffoldRow[]) => groupBy(rows, (row) => row.job.id));

/** Reads one job's share of `useStandingScaffolds`, so that a row of a list derives no tags of its own. */
export function useStandingScaffoldsOfJob(jobId: string): readonly ScaffoldRow[] {
  return groupRowsByJob(useStandingScaffolds())[jobId] ?? [];
}

export function useScaffoldRow(scaffoldId: string | undefined): ScaffoldRow | undefined {
  const scaffold = useRecord('scaffolds', scaffoldId);
  return useScaffoldRows(useMemo(() => (scaffold ? [scaffold] : []), [scaffold]))[0];
}

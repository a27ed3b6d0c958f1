/** Keeps a job's hire dates and status in step with its scaffolds. */
import { getHireSpan, getJobHireSpan, hasGapBetween, type HireHistory } from '@soleboard/core/money/hireSpans';
import type { RecordOf } from '@soleboard/core/records/registry';
import type { CalendarDate } from '@soleboard/core/rules/calendar';
import { canSignInspections } from '@soleboard/core/site/inspectors';
import { compact, isMatch } from 'lodash-es';
import type { RecordChange } from '../../records/behaviour';
import type { RecordTransaction } from '../../records/RecordTransaction';
import { advanceJobStatus } from '../jobs/jobStatus';
import { hasAutomaticOffHireDate, loadHireHistory } from '../money/offHireBehaviour';

type Job = RecordOf<'jobs'>;
type Scaffold = RecordOf<'scaffolds'>;
type ScaffoldChange = RecordChange<'scaffolds'>;

interface HireChange extends ScaffoldChange {
  previousHistory: HireHistory;
  history: HireHistory;
}

function isNewHandover({ previous, current }: ScaffoldChange): boolean {
  return Boolean(current?.handedOverAt) && !previous?.handedOverAt;
}

/** True for the handover of a standing scaffold, and for an undone strike. */
function reopensJob({ previous, current }: ScaffoldChange): boolean {
  if (!current || current.struckAt) return false;
  return isNewHandover({ previous, current }) || Boolean(previous?.struckAt);
}

/** The start follows the first handover, unless the office has edited it. */
function resolveHireStart({ hireStart }: Job, change: HireChange): CalendarDate | null {
  const isAutomatic = hireStart ? hireStart === getJobHireSpan(change.previousHistory).start : isNewHandover(change);
  return isAutomatic && change.current ? getJobHireSpan(change.history).start : hireStart;
}

/** An automatic date follows the last strike, but never across a gap: `listHireWarnings` refers that to the office. */
function resolveOffHireDate(job: Job, change: HireChange): CalendarDate | null {
  const { offHireDate } = job;
  const { end } = getJobHireSpan(change.history);
  if (!offHireDate) return end;
  const previousEnd = getJobHireSpan(change.previousHistory).end;
  if (!hasAutomaticOffHireDate(job, previousEnd)) return offHireDate;
  if (end && end <= offHireDate) return end;

  const staysFinished = job.status === 'closed' || (!previousEnd && !reopensJob(change));
  const scaffoldStart = change.current && getHireSpan(change.current, change.history).start;
  const followsGap = scaffoldStart !== null && hasGapBetween(offHireDate, scaffoldStart);
  return staysFinished || followsGap ? offHireDate : end;
}

async function updateJob(transaction: RecordTransaction, jobId: string, scaffoldChange: ScaffoldChange): Promise<void> {
  const { previous, current } = scaffoldChange;
  const job = await transaction.get('jobs', jobId);
  const history = await loadHireHistory(transaction, jobId);
  const previousScaffolds = compact([previous, ...history.scaffolds.filter(({ id }) => id !== current?.id)]);
  const change = { ...scaffoldChange, history, previousHistory: { ...history, scaffolds: previousScaffolds } };

  const hireStart = resolveHireStart(job, change);
  const reopenedStatus: Job['status'] = hireStart ? 'live' : 'booked';
  const status = job.status === 'struck' && reopensJob(change) ? reopenedStatus : job.status;
  const patch = { hireStart, offHireDate: resolveOffHireDate(job, change), status };
  if (!isMatch(job, patch)) await transaction.update('jobs', jobId, patch);

  if (isNewHandover(change)) await advanceJobStatus(transaction, jobId, 'live');
  if (history.scaffolds.length > 0 && history.scaffolds.every((scaffold) => scaffold.struckAt)) {
    await advanceJobStatus(transaction, jobId, 'struck');
  }
}

/** A certificate names its own inspector, so the default applies only to a scaffold entered as already standing. */
async function assignDefaultInspector(transaction: RecordTransaction, scaffold: Scaffold): Promise<void> {
  const { defaultInspectorId } = await transaction.getCompany();
  const job = await transaction.get('jobs', scaffold.jobId);
  if (job.inspectorId || !defaultInspectorId) return;
  const certificates = await transaction.list('handovers', { scaffoldId: scaffold.id });
  if (certificates.length === 0 && canSignInspections(await transaction.find('users', defaultInspectorId))) {
    await transaction.update('jobs', job.id, { inspectorId: defaultInspectorId });
  }
}

export async function updateHirePeriod(
  transaction: RecordTransaction,
  previous: Scaffold | null,
  current: Scaffold,
): Promise<void> {
  const previousTimes = { handedOverAt: previous?.handedOverAt ?? null, struckAt: previous?.struckAt ?? null };
  if (isMatch(current, previousTimes)) return;
  await updateJob(transaction, current.jobId, { previous, current });
  if (isNewHandover({ previous, current })) await assignDefaultInspector(transaction, current);
}

/** Deleting the only scaffold that is not struck ends the hire. */
export async function updateHireAfterDeletion(transaction: RecordTransaction, deleted: Scaffold): Promise<void> {
  if (!deleted.struckAt) await updateJob(transaction, deleted.jobId, { previous: deleted, current: null });
}

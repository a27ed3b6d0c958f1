/** Keeps a job's hire dates and status in step with its scaffolds. */
import type { RecordOf } from '@soleboard/core/records/registry';
import { getLondonDate } from '@soleboard/core/rules/calendar';
import { canSignInspections } from '@soleboard/core/site/inspectors';
import { compact, max, min } from 'lodash-es';
import type { RecordTransaction } from '../../records/RecordTransaction';
import { advanceJobStatus } from '../jobs/jobStatus';

type Scaffold = RecordOf<'scaffolds'>;

/** A handover that syncs after a later one moves the start back, unless the office has edited it. */
async function startHire(transaction: RecordTransaction, scaffold: Scaffold, handedOverAt: string): Promise<void> {
  const job = await transaction.get('jobs', scaffold.jobId);
  const others = (await transaction.list('scaffolds', { jobId: job.id })).filter(({ id }) => id !== scaffold.id);
  const otherDates = compact(others.map((other) => other.handedOverAt)).map(getLondonDate);
  const hireStart = getLondonDate(handedOverAt);
  if (!job.hireStart || (job.hireStart === min(otherDates) && hireStart < job.hireStart)) {
    await transaction.update('jobs', job.id, { hireStart });
  }
  if (job.status === 'struck' && !scaffold.struckAt) await transaction.update('jobs', job.id, { status: 'live' });
  await advanceJobStatus(transaction, job.id, 'live');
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

async function endHireIfAllStruck(transaction: RecordTransaction, jobId: string): Promise<void> {
  const strikeTimes = (await transaction.list('scaffolds', { jobId })).map((scaffold) => scaffold.struckAt);
  const lastStrikeTime = max(strikeTimes);
  if (!lastStrikeTime || strikeTimes.includes(null)) return;
  const job = await transaction.get('jobs', jobId);
  if (!job.offHireDate) await transaction.update('jobs', jobId, { offHireDate: getLondonDate(lastStrikeTime) });
  await advanceJobStatus(transaction, jobId, 'struck');
}

/** Undoes what a mistaken strike at `struckAt` did to the job. */
async function resumeHire(transaction: RecordTransaction, jobId: string, struckAt: string): Promise<void> {
  const job = await transaction.get('jobs', jobId);
  if (job.status !== 'struck') return;
  const offHireDate = job.offHireDate === getLondonDate(struckAt) ? null : job.offHireDate;
  await transaction.update('jobs', jobId, { status: job.hireStart ? 'live' : 'booked', offHireDate });
}

export async function updateHirePeriod(
  transaction: RecordTransaction,
  previous: Scaffold | null,
  current: Scaffold,
): Promise<void> {
  if (current.handedOverAt && !previous?.handedOverAt) {
    await startHire(transaction, current, current.handedOverAt);
    await assignDefaultInspector(transaction, current);
  }
  if (current.struckAt && !previous?.struckAt) await endHireIfAllStruck(transaction, current.jobId);
  if (!current.struckAt && previous?.struckAt) await resumeHire(transaction, current.jobId, previous.struckAt);
}

/** The 08:00 e-mail that lists each person's due inspections. */
import type { RecordOf } from '@soleboard/core/records/registry';
import { findJobInspector, shouldRemindUser } from '@soleboard/core/site/inspectors';
import { deriveTag, sortByUrgency, type Tag } from '@soleboard/core/site/tagState';
import { summarizeTag } from '@soleboard/core/site/tagWording';
import { formatCount, formatSiteAddress } from '@soleboard/core/rules/text';
import { and, inArray, isNull, lt, sql } from 'drizzle-orm';
import type { User } from '../../auth/sessions';
import { queueCompanyMail } from '../../mail/companyMail';
import { CompanyRecords } from '../../records/CompanyRecords';
import { runRecordTransaction, type RecordTransaction } from '../../records/RecordTransaction';
import { buildVisibilityFilter } from '../../records/visibility';
import type { Task } from '../../tasks/TaskQueue';
import { jobs } from '../jobs/tables';
import { dueListMails, scaffolds } from './tables';
import { loadHistory } from './tags';

interface DueScaffold {
  scaffold: RecordOf<'scaffolds'>;
  job: RecordOf<'jobs'>;
  tag: Tag;
}

async function listDueScaffolds(records: CompanyRecords): Promise<DueScaffold[]> {
  const dueScaffolds: DueScaffold[] = [];
  for (const scaffold of await records.list('scaffolds', { struckAt: null })) {
    const tag = deriveTag(await loadHistory(records, scaffold), records.today);
    if (tag.isDue) dueScaffolds.push({ scaffold, tag, job: await records.get('jobs', scaffold.jobId) });
  }
  return sortByUrgency(dueScaffolds);
}

async function filterVisible(records: CompanyRecords, user: User, dueScaffolds: DueScaffold[]): Promise<DueScaffold[]> {
  const jobIds = dueScaffolds.map(({ job }) => job.id);
  const where = and(inArray(jobs.id, jobIds), buildVisibilityFilter(records.services, 'jobs', { user }));
  const visibleIds = new Set((await records.select('jobs', { where })).map((job) => job.id));
  return dueScaffolds.filter(({ job }) => visibleIds.has(job.id));
}

/** Records today's mail for `userId`. Returns false if it was already recorded. */
async function claimDailyMail({ executor, companyId, today }: RecordTransaction, userId: string): Promise<boolean> {
  const rows = await executor
    .insert(dueListMails)
    .values({ companyId, userId, lastDate: today })
    .onConflictDoUpdate({
      target: [dueListMails.companyId, dueListMails.userId],
      set: { lastDate: today },
      setWhere: lt(dueListMails.lastDate, today),
    })
    .returning();
  return rows.length > 0;
}

async function queueDueList(transaction: RecordTransaction, user: User, dueScaffolds: DueScaffold[]): Promise<void> {
  const preference = await transaction.find('reminderPreferences', user.id);
  if (!user.email || preference?.isEmailEnabled === false || !(await claimDailyMail(transaction, user.id))) return;
  await queueCompanyMail(transaction, {
    to: user.email,
    subject: `${formatCount(dueScaffolds.length, 'inspection')} due today`,
    paragraphs: dueScaffolds.map(
      ({ scaffold, job, tag }) => `${formatSiteAddress(job)}\n${scaffold.description} · ${summarizeTag(tag).label}`,
    ),
    action: { label: 'Open the due list', url: `${transaction.services.settings.publicUrl}/app/inspections` },
    footer: 'To stop this e-mail, open Settings and then Inspection reminders.',
  });
}

export const companyDueListTask: Task<{ companyId: string }> = {
  name: 'company-due-list',
  retryLimit: 8,
  async run(services, { companyId }) {
    const records = new CompanyRecords(services, companyId);
    const dueScaffolds = await listDueScaffolds(records);
    const users = new Map((await records.list('users')).map((user) => [user.id, user]));
    for (const user of users.values()) {
      const assigned = dueScaffolds.filter(({ job }) => shouldRemindUser(user, findJobInspector(job, users)));
      const visible = await filterVisible(records, user, assigned);
      if (visible.length > 0) {
        await runRecordTransaction(services, { companyId }, (transaction) => queueDueList(transaction, user, visible));
      }
    }
  },
};

export const dueListTask: Task = {
  name: 'due-list',
  retryLimit: 8,
  schedule: '0 8 * * *',
  async run({ database, tasks }) {
    const companies = await database
      .selectDistinct({ companyId: sql<string>`${scaffolds.companyId}` })
      .from(scaffolds)
      .where(and(isNull(scaffolds.struckAt), isNull(scaffolds.deletedAt)));
    for (const company of companies) await tasks.enqueue(companyDueListTask, company);
  },
};

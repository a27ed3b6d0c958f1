import type { RecordOf } from '../records/registry';
import { canInspect } from '../records/staff/user';

type User = RecordOf<'users'>;

/** True if `user` can sign in and sign an inspection. */
export function canSignInspections(user: User | null | undefined): boolean {
  return Boolean(user?.email && canInspect(user));
}

/** Returns the job's named inspector, or null if there is none who can still inspect. */
export function findJobInspector(job: RecordOf<'jobs'>, users: ReadonlyMap<string, User>): User | null {
  const user = job.inspectorId ? users.get(job.inspectorId) : null;
  return user && canSignInspections(user) ? user : null;
}

/** Reminders go to the job's inspector or, without one, to all who could inspect. `user` must be able to see the job. */
export function shouldRemindUser(user: User, jobInspector: User | null): boolean {
  return jobInspector ? jobInspector.id === user.id : canSignInspections(user);
}

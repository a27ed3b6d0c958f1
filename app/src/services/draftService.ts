/** Unsaved form values, kept per account so that leaving a form or restarting the app loses nothing. */
import { noop } from 'lodash-es';
import { findEngine, getEngine } from './sync/activeEngine';

const DRAFT_NAMESPACE = 'draft/';
let drafts = new Map<string, object>();

export async function loadDrafts(): Promise<void> {
  drafts = new Map(await getEngine().storage.readAll<object>(DRAFT_NAMESPACE));
}

/** Includes the drafts of other tabs. */
export async function countStoredDrafts(): Promise<number> {
  return (await findEngine()?.storage.readAll(DRAFT_NAMESPACE))?.length ?? 0;
}

export function findDraft(key: string): object | undefined {
  return drafts.get(key);
}

/** A storage failure leaves the draft in memory; saving the form then reports it. */
export function saveDraft(key: string, values: object): void {
  drafts.set(key, values);
  findEngine()
    ?.storage.write({ [DRAFT_NAMESPACE + key]: values })
    .catch(noop);
}

export function removeDraft(key: string): void {
  if (drafts.delete(key)) {
    findEngine()
      ?.storage.remove([DRAFT_NAMESPACE + key])
      .catch(noop);
  }
}

/** An archived job's quotes stay on devices for lists, totals and search, but without their bulky fields. */
import type { BaseFields } from './definition';
import type { Collection, RecordOf } from './registry';

/** The blank value that replaces each bulky field. */
const blankFields: { [Name in Collection]?: Partial<RecordOf<Name>> } = {
  quotes: { termsText: '', drawings: [], parties: null, history: [], lateSignatures: [] },
};

/** Empty for a collection that is never abridged. */
export function listAbridgedFields(collection: Collection): string[] {
  return Object.keys(blankFields[collection] ?? {});
}

export function abridgeRecord<Name extends Collection>(collection: Name, record: RecordOf<Name>): RecordOf<Name> {
  return { ...record, ...blankFields[collection], isAbridged: true };
}

/** An abridged record must be fetched whole before it is shown in full, edited, copied or signed. */
export function isAbridged(record: BaseFields): boolean {
  return 'isAbridged' in record;
}

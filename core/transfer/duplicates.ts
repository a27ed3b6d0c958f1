import { isEmpty } from 'lodash-es';
import type { InputOf } from '../records/registry';
import { getNameKey, type ImportCollection, type Importer } from './importer';

/** Finds the record that an imported row repeats. */
export class DuplicateIndex<Name extends ImportCollection, Entry extends InputOf<Name>> {
  private readonly recordsByName = new Map<string, Entry[]>();

  constructor(
    private readonly importer: Importer<Name>,
    records: readonly Entry[] = [],
  ) {
    for (const record of records) this.add(record);
  }

  add(record: Entry): void {
    const key = getNameKey(record.name);
    this.recordsByName.set(key, [...(this.recordsByName.get(key) ?? []), record]);
  }

  /** Prefers a record that `input` would leave as it is, for which `changes` is null. */
  find(input: InputOf<Name>): { record: Entry; changes: Partial<InputOf<Name>> | null } | undefined {
    const matches = (this.recordsByName.get(getNameKey(input.name)) ?? [])
      .filter((record) => this.importer.isSameRecord(input, record))
      .map((record) => {
        const changes = this.importer.getChanges(input, record);
        return { record, changes: isEmpty(changes) ? null : changes };
      });
    return matches.find(({ changes }) => changes === null) ?? matches[0];
  }
}

import { LAYHER_PARTS } from '@soleboard/core/scaffold/layher/catalogue';
import { isEqual } from 'lodash-es';
import type { RecordBehaviour } from '../../records/behaviour';

/** Renumbers stored load lists when the overrides change. Lines are matched by name, which saves rebuilding each drawing. */
export const partOverrideBehaviour: RecordBehaviour<'companies'> = {
  async handleChange(transaction, { previous, current }) {
    if (!previous || !current || isEqual(previous.partOverrides, current.partOverrides)) return;
    const ownCodes = new Map(current.partOverrides.map(({ catalogueCode, code }) => [catalogueCode, code]));
    const codesByName = new Map(LAYHER_PARTS.map(({ name, code }) => [name, ownCodes.get(code) ?? code]));
    for (const drawing of await transaction.list('drawings', { system: 'layher' })) {
      const loadList = drawing.loadList.map((line) => ({ ...line, code: codesByName.get(line.name) ?? line.code }));
      if (!isEqual(loadList, drawing.loadList)) await transaction.update('drawings', drawing.id, { loadList });
    }
  },
};

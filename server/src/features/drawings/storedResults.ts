/** The checks and load list stored with a drawing, and their refresh after the rules change. */
import type { PartOverride } from '@soleboard/core/records/company/partOverride';
import type { RecordOf } from '@soleboard/core/records/registry';
import { RULES_VERSION } from '@soleboard/core/scaffold/build';
import { extendLoadList } from '@soleboard/core/scaffold/loadList';
import type { ScaffoldModel } from '@soleboard/core/scaffold/model';
import { isEqual } from 'lodash-es';

type Drawing = RecordOf<'drawings'>;
type StoredResults = Pick<Drawing, 'checkResults' | 'loadList'>;

/** Keeps what a gang acts on: the quantities, and every result that is not a pass. Wording is left out. */
function summarizeResults({ checkResults, loadList }: StoredResults): object {
  const openResults = checkResults.filter(({ outcome }) => outcome !== 'pass');
  return {
    outcomes: new Map(openResults.map(({ rule, outcome }) => [rule, outcome])),
    quantities: loadList.map(({ code, qty }) => [code, qty]),
  };
}

/** No results are stored for a superseded final, so only the current one can be shown to be unaffected. */
function markOutdatedFinals(stored: Drawing, results: StoredResults): Drawing['finals'] {
  if (stored.checkResults[0]?.rulesVersion === RULES_VERSION) return stored.finals;
  const isUnchanged = isEqual(summarizeResults(stored), summarizeResults(results));
  return stored.finals.map((final) =>
    isUnchanged && final.pdfKey === stored.pdfKey ? final : { ...final, isOutdated: true },
  );
}

/** `stored` is the drawing before this write, or null if it is new. */
export function deriveStoredResults(
  model: ScaffoldModel,
  overrides: readonly PartOverride[],
  stored: Drawing | null,
): StoredResults & Pick<Drawing, 'finals'> {
  const { lines } = extendLoadList(model.loadList, { sparesPercent: 0, extraLines: [] }, overrides);
  const results = {
    checkResults: model.checks.map(({ rule, pass, message, outcome }) => ({
      rule,
      pass,
      message,
      outcome,
      rulesVersion: RULES_VERSION,
    })),
    loadList: lines.map(({ code, name, qty }) => ({ code, name, qty })),
  };
  return { ...results, finals: stored ? markOutdatedFinals(stored, results) : [] };
}

import type { Part } from './model';
import type { Catalogue, CatalogueItem } from './system';

/** The parts that have one stock code. */
export interface PartGroup {
  item: CatalogueItem;
  /** The counted parts. Never empty. */
  parts: Part[];
  /** The parts with `isDetail` set. */
  details: Part[];
  cutCount: number;
}

function createGroup(catalogue: Catalogue, code: string): PartGroup {
  const item = catalogue.get(code);
  if (!item) throw new Error(`The catalogue has no item with code "${code}".`);
  return { item, parts: [], details: [], cutCount: 0 };
}

/** Returns a group for each code that `parts` use, in the order of the catalogue. */
export function groupParts(parts: readonly Part[], catalogue: Catalogue): PartGroup[] {
  const groups = new Map<string, PartGroup>();
  parts.forEach((part) => {
    let group = groups.get(part.code);
    if (!group) {
      group = createGroup(catalogue, part.code);
      groups.set(part.code, group);
    }
    (part.isDetail ? group.details : group.parts).push(part);
    if (part.isCut) group.cutCount += 1;
  });
  return [...catalogue.keys()].map((code) => groups.get(code)).filter((group) => group !== undefined);
}

/** Keeps a RAMS's hazards, method and protective equipment in step with its ticks, without undoing the writer's edits. */
import { difference, differenceBy, isEqual, union } from 'lodash-es';
import { getAnswer, type Answers } from '../answers';
import { hazardLibrary } from './hazards';
import { methodLibrary } from './method';
import { STANDARD_PROTECTIVE_EQUIPMENT, type RamsTick } from './options';
import type { MethodSection } from './schemas';

export interface Suggestion<Entry> {
  entry: Entry;
  /** Any one of these ticks suggests the entry. Without them, every scaffold does. */
  triggers?: readonly RamsTick[];
}

const equipmentLibrary: Suggestion<string>[] = [
  ...STANDARD_PROTECTIVE_EQUIPMENT.map((entry) => ({ entry })),
  { entry: 'Eye protection', triggers: ['Drilled anchors'] },
  { entry: 'Ear protection', triggers: ['Drilled anchors', 'Layher'] },
  { entry: 'FFP3 mask', triggers: ['Drilled anchors'] },
  { entry: 'Inertia reel', triggers: ['Suspended', 'Lift shaft', 'Temporary roof'] },
  { entry: 'Tool tethers', triggers: ['Pavement or road', 'Pedestrian protection', 'Lift shaft', 'Platform on plant'] },
  { entry: 'Life jacket', triggers: ['Near water'] },
];

function listSuggested<Entry>(library: readonly Suggestion<Entry>[], answers: Answers): Entry[] {
  const scaffolds = getAnswer(answers, 'scaffolds', 'scaffolds');
  const ticks = new Set([
    ...getAnswer(answers, 'siteConditions', 'ticks'),
    ...scaffolds.flatMap((scaffold) => [
      scaffold.system,
      ...scaffold.layherSystems,
      ...scaffold.types,
      ...scaffold.tieMethods,
    ]),
  ]);
  return library
    .filter(({ triggers }) => (triggers ? triggers.some((tick) => ticks.has(tick)) : scaffolds.length > 0))
    .map(({ entry }) => entry);
}

/** Inserts `entry` before the first row that follows it in `library`, or last if none does. */
export function insertInOrder<Entry extends { id: string }>(
  library: readonly Suggestion<Entry>[],
  rows: readonly Entry[],
  entry: Entry,
): Entry[] {
  const getRank = ({ id }: Entry): number => library.findIndex((suggestion) => suggestion.entry.id === id);
  const rank = getRank(entry);
  const index = rank < 0 ? -1 : rows.findIndex((row) => getRank(row) > rank);
  return index < 0 ? [...rows, entry] : [...rows.slice(0, index), entry, ...rows.slice(index)];
}

/** A stage that the writer made up goes at the end of the erection work, before the handover. */
export function insertMethodSection(sections: readonly MethodSection[], section: MethodSection): MethodSection[] {
  const isFromLibrary = methodLibrary.some(({ entry }) => entry.id === section.id);
  const handoverIndex = sections.findIndex(({ id }) => id === 'handover');
  if (isFromLibrary || handoverIndex < 0) return insertInOrder(methodLibrary, sections, section);
  return [...sections.slice(0, handoverIndex), section, ...sections.slice(handoverIndex)];
}

/** Adds newly suggested entries to `rows`, and drops those no longer suggested unless they were edited. */
function updateRows<Entry extends { id: string }>(
  library: readonly Suggestion<Entry>[],
  rows: readonly Entry[],
  previous: Answers,
  current: Answers,
): Entry[] {
  const [before, after] = [listSuggested(library, previous), listSuggested(library, current)];
  const withdrawn = difference(before, after);
  let updatedRows = rows.filter((row) => !withdrawn.some((entry) => isEqual(entry, row)));
  for (const entry of differenceBy(difference(after, before), rows, 'id')) {
    updatedRows = insertInOrder(library, updatedRows, entry);
  }
  return updatedRows;
}

export function applySuggestions(previous: Answers, current: Answers): Answers {
  const addedEquipment = difference(
    listSuggested(equipmentLibrary, current),
    listSuggested(equipmentLibrary, previous),
  );
  return {
    hazards: updateRows(hazardLibrary, getAnswer(current, 'hazards', 'hazards'), previous, current),
    method: updateRows(methodLibrary, getAnswer(current, 'method', 'method'), previous, current),
    protectiveEquipment: union(getAnswer(current, 'protectiveEquipment', 'ticks'), addedEquipment),
  };
}

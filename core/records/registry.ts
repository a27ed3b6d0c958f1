import { kebabCase, omit } from 'lodash-es';
import type * as z from 'zod';
import { companyRecords } from './company/records';
import type { BaseFields, RecordDefinition } from './definition';
import { drawingRecords } from './drawings/records';
import { jobRecords } from './jobs/records';
import { moneyRecords } from './money/records';
import { quoteRecords } from './quotes/records';
import { isOfficeRole, type Role } from './roles';
import { safetyRecords } from './safety/records';
import { scheduleRecords } from './schedule/records';
import { siteRecords } from './site/records';
import { staffRecords } from './staff/records';
import { termsRecords } from './terms/records';
import { timesheetRecords } from './timesheets/records';
import { walletRecords } from './wallet/records';

export const definitions = {
  ...companyRecords,
  ...staffRecords,
  ...jobRecords,
  ...drawingRecords,
  ...quoteRecords,
  ...termsRecords,
  ...scheduleRecords,
  ...siteRecords,
  ...moneyRecords,
  ...safetyRecords,
  ...timesheetRecords,
  ...walletRecords,
};

type Definitions = typeof definitions;

export type Collection = keyof Definitions;
type ShapeOutput<Shape> = { -readonly [Field in keyof Shape]: z.output<Shape[Field]> };
export type InputOf<Name extends Collection> = {
  [Each in Collection]: ShapeOutput<Definitions[Each]['input']['shape']>;
}[Name];
type RecordTypes = {
  [Name in Collection]: BaseFields & InputOf<Name> & ShapeOutput<Definitions[Name]['managed']['shape']>;
};
export type RecordOf<Name extends Collection> = RecordTypes[Name] & BaseFields;

export const collections = Object.keys(definitions) as Collection[];

export function getDefinition(collection: Collection): RecordDefinition {
  return definitions[collection];
}

/** Returns the REST path of a collection (`/safety-docs`), or of one record if `id` is given. */
export function getRecordPath(collection: Collection, id?: string): string {
  return `/${kebabCase(collection)}${id ? `/${id}` : ''}`;
}

export function canRead(collection: Collection, role: Role): boolean {
  return getDefinition(collection).readers.includes(role);
}

export function canWrite(collection: Collection, role: Role): boolean {
  return getDefinition(collection).writers.includes(role);
}

/** Removes the fields that `role` may not see from `values`. */
export function omitHiddenFields<Values extends object>(
  collection: Collection,
  role: Role,
  values: Values,
): Partial<Values> {
  const { officeFields } = getDefinition(collection);
  return !officeFields || isOfficeRole(role) ? values : omit(values, officeFields);
}

/** Returns the fields of a stored `record` that `user` may read. */
export function getReadableFields<Values extends object>(
  collection: Collection,
  user: { id: string; role: Role },
  record: Values,
): Partial<Values> {
  const { subjectField } = getDefinition(collection);
  const isSubject = subjectField !== undefined && record[subjectField as keyof Values] === user.id;
  return isSubject ? record : omitHiddenFields(collection, user.role, record);
}

export interface Dependent {
  collection: Collection;
  field: string;
  onDelete: 'cascade' | 'restrict' | 'setNull';
}

/** Lists the foreign keys that point at `target`. */
export function listDependents(target: Collection): Dependent[] {
  return collections.flatMap((collection) =>
    Object.entries(getDefinition(collection).references ?? {})
      .filter(([, reference]) => reference.collection === target)
      .map(([field, { onDelete }]) => ({ collection, field, onDelete })),
  );
}

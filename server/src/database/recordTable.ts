import { baseShape } from '@soleboard/core/records/definition';
import { getDefinition, type Collection, type RecordOf } from '@soleboard/core/records/registry';
import {
  foreignKey,
  index,
  pgTable,
  primaryKey,
  type ExtraConfigColumn,
  type PgColumn,
  type PgColumnBuilderBase,
  type PgTable,
  type PgTableExtraConfigValue,
} from 'drizzle-orm/pg-core';
import { mapValues, snakeCase } from 'lodash-es';
import type * as z from 'zod';
import { createColumn, instant } from './columns';

type FieldName<Name extends Collection> = keyof RecordOf<Name> | 'deletedAt';
export type RecordTable<Name extends Collection> = PgTable & Record<FieldName<Name>, PgColumn>;
type BuildConstraints<Name extends Collection> = (
  columns: Record<FieldName<Name>, ExtraConfigColumn>,
) => PgTableExtraConfigValue[];

const tables = new Map<string, PgTable>();

export function getTable<Name extends Collection>(collection: Name): RecordTable<Name> {
  const table = tables.get(collection);
  if (!table) throw new Error(`No tables.ts calls defineRecordTable for collection "${collection}"`);
  return table as RecordTable<Name>;
}

/** Returns undefined if the collection has no field named `fieldName`. */
export function findColumn(collection: Collection, fieldName: string): PgColumn | undefined {
  return (getTable(collection) as unknown as Record<string, PgColumn | undefined>)[fieldName];
}

function buildForeignKeys(
  collection: Collection,
  columns: Record<string, ExtraConfigColumn>,
): PgTableExtraConfigValue[] {
  return Object.entries(getDefinition(collection).references ?? {}).flatMap(([field, reference]) => {
    const name = `${snakeCase(collection)}_${snakeCase(field)}`;
    const target = getTable(reference.collection as Collection);
    return [
      foreignKey({
        name: `${name}_fk`,
        columns: [columns.companyId, columns[field]],
        foreignColumns: [target.companyId, target.id],
      }),
      index(`${name}_index`).on(columns.companyId, columns[field]),
    ];
  });
}

/** Derives a collection's table from its definition. Deleted rows stay, with `deletedAt` set, for the change feed. */
export function defineRecordTable<Name extends Collection>(
  collection: Name,
  buildConstraints?: BuildConstraints<Name>,
): RecordTable<Name> {
  const { input, managed } = getDefinition(collection);
  const shape: Record<string, z.ZodType> = { ...baseShape, ...input.shape, ...managed.shape };
  const builders: Record<string, PgColumnBuilderBase> = {
    ...mapValues(shape, (field, fieldName) => createColumn(fieldName, field)),
    deletedAt: instant('deleted_at'),
  };
  const name = snakeCase(collection);
  const table = pgTable(name, builders, (columns) => [
    primaryKey({ name: `${name}_pk`, columns: [columns.companyId, columns.id] }),
    index(`${name}_sync_index`).on(columns.companyId, columns.syncRevision),
    index(`${name}_created_index`).on(columns.companyId, columns.createdAt, columns.id),
    ...buildForeignKeys(collection, columns),
    ...(buildConstraints?.(columns as Record<FieldName<Name>, ExtraConfigColumn>) ?? []),
  ]);
  tables.set(collection, table);
  return getTable(collection);
}

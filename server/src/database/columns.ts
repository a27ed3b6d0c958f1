import {
  bigint,
  boolean,
  customType,
  date,
  doublePrecision,
  jsonb,
  text,
  uuid,
  type PgColumnBuilder,
  type PgColumnBuilderBase,
} from 'drizzle-orm/pg-core';
import { snakeCase } from 'lodash-es';
import * as z from 'zod';
import { convertTimestampToIso } from './timestamps';

type JsonSchema = z.core.JSONSchema.BaseSchema;

/** A `timestamptz` column read and written as an ISO 8601 string in UTC. */
export const instant = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamp with time zone',
  fromDriver: convertTimestampToIso,
});

function createTypedColumn(name: string, type: string | undefined, format: string | undefined): PgColumnBuilderBase {
  if (type === 'boolean') return boolean(name);
  if (type === 'integer') return bigint(name, { mode: 'number' });
  if (type === 'number') return doublePrecision(name);
  if (type !== 'string') return jsonb(name);
  if (format === 'uuid') return uuid(name);
  if (format === 'date') return date(name);
  return format === 'date-time' ? instant(name) : text(name);
}

/** Maps one record field to a column. Arrays and objects become `jsonb`. */
export function createColumn(fieldName: string, field: z.ZodType): PgColumnBuilderBase {
  const schema: JsonSchema = z.toJSONSchema(field, { io: 'output', unrepresentable: 'any' });
  const variant = (schema.anyOf ?? [schema]).find((candidate) => candidate.type !== 'null') ?? schema;
  const type = [variant.type].flat().find((candidate) => candidate !== 'null');
  const column = createTypedColumn(snakeCase(fieldName), type, variant.format) as PgColumnBuilder;
  if (field.safeParse(null).data === null) return column;
  const defaultValue = field.safeParse(undefined).data;
  return defaultValue === undefined ? column.notNull() : column.notNull().default(defaultValue);
}

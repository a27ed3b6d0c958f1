import { getDefinition, type Collection, type RecordOf } from '@soleboard/core/records/registry';
import { buildCsv, formatCsvRows, type CsvCell } from '@soleboard/core/rules/csv';
import { asc, gt } from 'drizzle-orm';
import { pick, startCase } from 'lodash-es';
import { getTable } from '../../database/recordTable';
import type { CompanyRecords } from '../../records/CompanyRecords';

const PAGE_SIZE = 200;
/** Client links stay out of the archive, because anyone who holds one can accept or sign with it. */
const LINK_FIELD_PATTERN = /(Token|Url)$/;
const PENCE_FIELD_PATTERN = /Pence$|^weeklyHireRate$/;

export async function* readRecordPages(
  records: CompanyRecords,
  collection: Collection,
): AsyncGenerator<RecordOf<Collection>[]> {
  const { id: idColumn } = getTable(collection);
  let lastId: string | undefined;
  while (true) {
    const page: RecordOf<Collection>[] = await records.select(collection, {
      where: lastId ? gt(idColumn, lastId) : undefined,
      orderBy: [asc(idColumn)],
      limit: PAGE_SIZE,
    });
    if (page.length > 0) yield page;
    if (page.length < PAGE_SIZE) return;
    lastId = page[page.length - 1].id;
  }
}

function listExportedFields(collection: Collection): string[] {
  const { input, managed } = getDefinition(collection);
  const ownFields = Object.keys({ ...input.shape, ...managed.shape });
  return [...ownFields.filter((field) => !LINK_FIELD_PATTERN.test(field)), 'id', 'createdAt', 'createdBy', 'updatedAt'];
}

export async function* generateJson(records: CompanyRecords, collection: Collection): AsyncGenerator<string> {
  const fields = listExportedFields(collection);
  let separator = '\n';
  yield '[';
  for await (const page of readRecordPages(records, collection)) {
    yield separator + page.map((record) => JSON.stringify(pick(record, fields))).join(',\n');
    separator = ',\n';
  }
  yield '\n]\n';
}

function formatHeading(field: string): string {
  return PENCE_FIELD_PATTERN.test(field) ? `${startCase(field.replace(/Pence$/, ''))} (pounds)` : startCase(field);
}

function toCsvCell(field: string, value: unknown): CsvCell {
  if (value === null || typeof value === 'string') return value;
  if (typeof value === 'number') return PENCE_FIELD_PATTERN.test(field) ? { pence: value } : value;
  if (typeof value === 'boolean') return value ? 'Yes' : 'No';
  return JSON.stringify(value);
}

export async function* generateCsv(records: CompanyRecords, collection: Collection): AsyncGenerator<string> {
  const fields = listExportedFields(collection);
  yield buildCsv(fields.map(formatHeading), []);
  for await (const page of readRecordPages(records, collection)) {
    yield formatCsvRows(
      page.map((record: Record<string, unknown>) => fields.map((field) => toCsvCell(field, record[field]))),
    );
  }
}

import { findRecord } from '@/services/recordService';
import type { QueueItem } from '@/stores/queueStore';
import { getJobId } from '@soleboard/core/records/definition';
import * as fields from '@soleboard/core/records/fields';
import { collectMediaKeys, MEDIA_KEY_PATTERN } from '@soleboard/core/records/mediaKeys';
import { formatDate, formatInstant } from '@soleboard/core/rules/calendar';
import { formatPence } from '@soleboard/core/rules/money';
import { formatCount, joinParts } from '@soleboard/core/rules/text';
import { lowerCase, upperFirst } from 'lodash-es';

/** Returns the site, time and file count of a queued write. */
export function describeItem({ effects: [effect], body, createdAt }: QueueItem): string {
  const record = { ...(effect && findRecord(effect.collection, effect.id)), ...body };
  const job = findRecord('jobs', effect?.collection === 'jobs' ? effect.id : getJobId(record));
  const fileCount = collectMediaKeys(body).length;
  return joinParts([
    job?.siteAddress,
    formatInstant(createdAt, 'D MMM, HH:mm'),
    fileCount > 0 && formatCount(fileCount, 'picture'),
  ]);
}

function formatFieldName(field: string): string {
  return upperFirst(lowerCase(field.replace(/Pence$/, '')));
}

function formatText(text: string): string {
  if (fields.id.safeParse(text).success || MEDIA_KEY_PATTERN.test(text)) return '';
  if (fields.date.safeParse(text).success) return formatDate(text);
  return fields.instant.safeParse(text).success ? formatInstant(text) : text;
}

function formatValue(field: string, value: unknown): string {
  if (typeof value === 'string') return formatText(value);
  if (typeof value === 'boolean') return value ? 'Yes' : 'No';
  if (typeof value === 'number') return /Pence$|HireRate$/.test(field) ? formatPence(value) : String(value);
  if (Array.isArray(value)) {
    return joinParts(
      value.map((element) => formatValue(field, element)),
      '\n',
    );
  }
  return value ? joinParts(listContent(value).map((fact) => `${fact.label}: ${fact.text}`)) : '';
}

/** Lists what a write holds in readable form, leaving out ids and empty fields. */
export function listContent(body: object): { label: string; text: string }[] {
  return Object.entries(body)
    .filter(([field]) => field !== 'related')
    .map(([field, value]) => ({ label: formatFieldName(field), text: formatValue(field, value) }))
    .filter((fact) => fact.text !== '');
}

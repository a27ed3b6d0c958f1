import { lowerCase, upperFirst } from 'lodash-es';
import { joinParts } from '../rules/text';
import { safetyForms } from './forms/registry';
import { listQuestions } from './questions';
import type { SafetyContent } from './safetyDoc';
import { findFormatErrors } from './validation';

function formatValue(value: unknown): string {
  if (typeof value === 'boolean') return value ? 'Yes' : 'No';
  if (Array.isArray(value)) return joinParts(value.map(formatValue), '\n');
  if (typeof value !== 'object' || value === null) return String(value ?? '');
  return joinParts(Object.entries(value).map(([key, child]) => `${upperFirst(lowerCase(key))}: ${formatValue(child)}`));
}

/** Lists the parts of `data` that answer none of the kind's questions. Only API clients store these. */
export function listOtherDetails({ kind, data }: SafetyContent): [label: string, value: string][] {
  const questions = listQuestions(safetyForms[kind]);
  const formatErrors = findFormatErrors(questions, data);
  const readKeys = new Set(questions.map(({ key }) => key).filter((key) => !formatErrors[key]));
  return Object.entries(data)
    .filter(([key]) => !readKeys.has(key))
    .map(([key, value]): [string, string] => [upperFirst(lowerCase(key)), formatValue(value)])
    .filter(([, value]) => value !== '');
}

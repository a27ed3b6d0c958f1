import type { Option } from '@/components/fields';

/** Safety forms store a choice as its label. */
export function createOptions(labels: readonly string[]): Option<string>[] {
  return labels.map((label) => ({ value: label, label }));
}

import { UK_VAT_RATES } from '@soleboard/core/rules/totals';
import { uniq } from 'lodash-es';
import type { Option } from '../fields';

/** The UK's VAT rates and `ratesInUse`, highest first. */
export function listVatOptions(...ratesInUse: number[]): Option<number>[] {
  return uniq([...UK_VAT_RATES, ...ratesInUse])
    .sort((first, second) => second - first)
    .map((rate) => ({ value: rate, label: `${rate}%` }));
}

/** Formats engineering quantities for users. */
import { formatCount } from '../rules/text';

function formatDecimal(value: number, maxDecimalCount: number): string {
  const rounded = Number(value.toFixed(maxDecimalCount));
  return Number.isInteger(rounded) ? rounded.toFixed(1) : String(rounded);
}

/** Returns `2.0 m` or `2.001 m`. No millimetre is rounded away, so a value past a limit never prints as the limit. */
export function formatMetres(millimetres: number): string {
  return `${formatDecimal(millimetres / 1000, 3)} m`;
}

/** Describes how bays meet the wall or size that they were fitted to. */
export function describeOverrun(millimetres: number): string {
  if (millimetres === 0) return 'exact fit';
  return `${Math.abs(millimetres)} mm ${millimetres > 0 ? 'over' : 'short'}`;
}

export function formatForce(kilonewtons: number): string {
  return `${formatDecimal(kilonewtons, 2)} kN`;
}

export function formatAreaLoad(kilonewtonsPerSquareMetre: number): string {
  return `${formatForce(kilonewtonsPerSquareMetre)}/m²`;
}

/** Rounds up to 0.1 t, because the figure is compared with a lorry's payload. */
export function formatTonnes(kilograms: number): string {
  return `${(Math.ceil(kilograms / 100) / 10).toFixed(1)} t`;
}

export function formatFailureCount(failCount: number): string {
  return formatCount(failCount, 'check fails', 'checks fail');
}

const POUNDS_PATTERN = /^(-)?£?(-)?(\d{1,3}(?:,\d{3})+|\d*)(?:\.(\d{0,2}))?$/;

export function groupThousands(value: number): string {
  return String(value).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** Formats integer pence as `£1,200.00`. */
export function formatPence(pence: number): string {
  const magnitude = Math.abs(pence);
  const fraction = String(magnitude % 100).padStart(2, '0');
  return `${pence < 0 ? '-' : ''}£${groupThousands(Math.floor(magnitude / 100))}.${fraction}`;
}

/** As `formatPence`, omitting a zero fraction. */
export function formatPenceCompact(pence: number): string {
  return formatPence(pence).replace(/\.00$/, '');
}

/** Parses typed pounds to integer pence. Returns null for malformed or ambiguous `text`, such as `1,20` or `1.234`. */
export function parsePounds(text: string): number | null {
  const match = POUNDS_PATTERN.exec(
    text
      .trim()
      .replace('−', '-')
      .replace(/([£-])\s+/g, '$1'),
  );
  if (!match) return null;
  const [, leadingSign, innerSign, pounds, fraction = ''] = match;
  if ((pounds === '' && fraction === '') || (leadingSign && innerSign)) return null;
  const pence = Number(pounds.replace(/,/g, '') + fraction.padEnd(2, '0'));
  if (!Number.isSafeInteger(pence)) return null;
  return (leadingSign || innerSign) && pence !== 0 ? -pence : pence;
}

/** Divides exactly, rounding halves away from zero so that a discount mirrors the charge it cancels. */
export function divideAndRound(numerator: bigint, denominator: bigint): number {
  const magnitude = numerator < 0n ? -numerator : numerator;
  const rounded = (2n * magnitude + denominator) / (2n * denominator);
  return Number(numerator < 0n ? -rounded : rounded);
}

/** `percent` has at most two decimals. */
export function calculatePercentage(pence: number, percent: number): number {
  return divideAndRound(BigInt(pence) * BigInt(Math.round(percent * 100)), 10_000n);
}

const POSTCODE_PATTERN = /^[A-PR-UWYZ][A-HK-Y]?[0-9][A-Z0-9]? [0-9][ABD-HJLNP-UW-Z]{2}$/;
const VAT_WEIGHTS = [8, 7, 6, 5, 4, 3, 2];

/** Returns the postcode as `LS6 2QF`, or null if `text` is malformed. */
export function parsePostcode(text: string): string | null {
  const compact = text.replace(/\s/g, '').toUpperCase();
  const postcode = `${compact.slice(0, -3)} ${compact.slice(-3)}`;
  return POSTCODE_PATTERN.test(postcode) ? postcode : null;
}

/** Returns the number as `GB 123 4567 82`, or null if the check digits fail both the mod 97 and 9755 schemes. */
export function parseVatNumber(text: string): string | null {
  const match = /^(GB|XI)?(\d{3})(\d{4})(\d{2})(\d{3})?$/.exec(text.replace(/[\s.-]/g, '').toUpperCase());
  if (!match) return null;
  const [, country = 'GB', first, second, checkDigits, branch] = match;
  const digits = first + second;
  const total = VAT_WEIGHTS.reduce((sum, weight, index) => sum + weight * Number(digits[index]), Number(checkDigits));
  if (total === 0 || (total % 97 !== 0 && (total + 55) % 97 !== 0)) return null;
  return [country, first, second, checkDigits, branch].filter(Boolean).join(' ');
}

/** Returns 24-hour `HH:mm`, or null if `text` is malformed. */
export function parseTime(text: string): string | null {
  const match = /^([01]?\d|2[0-3])[:.]?([0-5]\d)$/.exec(text.trim());
  return match ? `${match[1].padStart(2, '0')}:${match[2]}` : null;
}

/** Returns the sort code as `12-34-56`, or null if `text` is malformed. */
export function parseSortCode(text: string): string | null {
  const match = /^(\d{2})(\d{2})(\d{2})$/.exec(text.replace(/[\s.–-]/g, ''));
  return match ? match.slice(1).join('-') : null;
}

export function parseAccountNumber(text: string): string | null {
  const digits = text.replace(/\s/g, '');
  return /^\d{8}$/.test(digits) ? digits : null;
}

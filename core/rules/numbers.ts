/** Parses a typed decimal. Commas must group thousands; `1,5` is ambiguous and returns null. */
export function parseDecimal(text: string): number | null {
  const trimmed = text.trim();
  if (!/^-?(\d{1,3}(,\d{3})+|\d*)(\.\d*)?$/.test(trimmed) || !/\d/.test(trimmed)) return null;
  return Number(trimmed.replace(/,/g, ''));
}

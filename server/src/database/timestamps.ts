const UTC_TIMESTAMP_PATTERN = /^(\d{4}-\d\d-\d\d) (\d\d:\d\d:\d\d)(?:\.(\d+))?\+00$/;

/** Converts PostgreSQL's `timestamptz` text to ISO 8601 in UTC. Text already in UTC skips the much slower `Date`. */
export function convertTimestampToIso(timestamp: string): string {
  const match = UTC_TIMESTAMP_PATTERN.exec(timestamp);
  if (!match) return new Date(timestamp).toISOString();
  const [, date, time, fraction = ''] = match;
  return `${date}T${time}.${fraction.padEnd(3, '0').slice(0, 3)}Z`;
}

export const MEDIA_KEY_PATTERN = /^media_[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;

export function createMediaKey(uuid: string): string {
  return `media_${uuid}`;
}

/** Returns each distinct media key at any depth of `value`. Uploads, access checks and PDFs all rely on this scan. */
export function collectMediaKeys(value: unknown): string[] {
  const keys = new Set<string>();
  const visitNode = (node: unknown): void => {
    if (typeof node === 'string' && MEDIA_KEY_PATTERN.test(node)) keys.add(node);
    else if (typeof node === 'object' && node !== null) Object.values(node).forEach(visitNode);
  };
  visitNode(value);
  return [...keys];
}

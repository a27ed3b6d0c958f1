import type { ReactElement } from 'react';

/** `path` is an icon exported by `@mdi/js`. */
export function PageIcon({ path, size = 22 }: { path: string; size?: number }): ReactElement {
  return (
    <svg viewBox="0 0 24 24" width={size} height={size} fill="currentColor" aria-hidden="true">
      <path d={path} />
    </svg>
  );
}

import { CLIENT_SCRIPT } from '@soleboard/viewer/generated/clientScript';
import { CLIENT_SCRIPT_SHA256_HEX } from '@soleboard/viewer/generated/hashes';
import type { Api } from '../../http/api';

/** The script that shows a 3D scaffold on a client page. The path changes with its content. */
export const VIEWER_SCRIPT_PATH = `/assets/viewer-${CLIENT_SCRIPT_SHA256_HEX.slice(0, 12)}.js`;

export function registerViewerScript(api: Api): void {
  api.get(VIEWER_SCRIPT_PATH, { config: { access: 'open' }, schema: { hide: true } }, (_request, reply) =>
    reply
      .type('text/javascript; charset=utf-8')
      .header('cache-control', 'public, max-age=31536000, immutable')
      .send(CLIENT_SCRIPT),
  );
}

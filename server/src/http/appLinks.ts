import type { Settings } from '../settings';
import type { Api } from './api';

const APP_ID = 'uk.co.soleboard.app';

/** Serves the files with which Android and iOS verify that the phone app may open this server's sign-in links. */
export function registerAppLinks(api: Api, { androidCertificateSha256, appleTeamId }: Settings): void {
  const options = { config: { access: 'open' }, schema: { hide: true } } as const;
  if (androidCertificateSha256) {
    api.get('/.well-known/assetlinks.json', options, async () => [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: APP_ID,
          sha256_cert_fingerprints: [androidCertificateSha256],
        },
      },
    ]);
  }
  if (appleTeamId) {
    api.get('/.well-known/apple-app-site-association', options, async () => ({
      applinks: { details: [{ appIDs: [`${appleTeamId}.${APP_ID}`], components: [{ '/': '/app/sign-in' }] }] },
    }));
  }
}

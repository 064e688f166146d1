import type { Router } from '../../http/router';
import { found } from '../../platform/refusal';
import type { LinkSettings } from './linkSettings';

/** Tells Android and iOS that the app may open this site's invitations. Unset, each is a 404. */
export function serveAppLinks(
  http: Router,
  { APP_ID = 'app.hereabouts', ANDROID_CERT_SHA256, APPLE_TEAM_ID }: LinkSettings
): void {
  const site = http.site('/.well-known');
  site.get('/assetlinks.json', context =>
    context.json([
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: APP_ID,
          sha256_cert_fingerprints: found(ANDROID_CERT_SHA256),
        },
      },
    ])
  );
  site.get('/apple-app-site-association', context =>
    context.json({
      applinks: {
        details: [{ appIDs: [`${found(APPLE_TEAM_ID)}.${APP_ID}`], components: [{ '/': '/p/*' }] }],
      },
    })
  );
}

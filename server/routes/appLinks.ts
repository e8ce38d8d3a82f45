import type { Router } from 'express';
import type { ServerContext } from '../context';

// The calendar file must open in the browser, which passes it to the calendar app.
const APPLE_COMPONENTS = [{ '/': '/p/*/invite.ics', exclude: true }, { '/': '/p/*' }];

/** Serves the files that let iOS and Android open invitation links in the app. */
export function registerAppLinkRoutes(router: Router, { config }: ServerContext): void {
  const { IOS_APP_ID, ANDROID_PACKAGE, ANDROID_CERT_SHA256 } = config;

  router.get('/.well-known/apple-app-site-association', (_request, response) => {
    const details = IOS_APP_ID ? [{ appIDs: [IOS_APP_ID], components: APPLE_COMPONENTS }] : [];
    response.json({ applinks: { details } });
  });

  router.get('/.well-known/assetlinks.json', (_request, response) => {
    const statement = {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: ANDROID_PACKAGE,
        sha256_cert_fingerprints: ANDROID_CERT_SHA256,
      },
    };
    response.json(ANDROID_PACKAGE && ANDROID_CERT_SHA256.length > 0 ? [statement] : []);
  });
}

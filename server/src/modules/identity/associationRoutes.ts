import { APP_IDENTIFIER, AUTH_RETURN_PATH } from '@cairnwell/core/appLinks';
import type { FastifyInstance } from 'fastify';
import type { ServerConfig } from '../../config';
import { PAGE_ROUTE_OPTIONS } from '../legal/page';

/** Serves the files with which iOS and Android verify that this host's links belong to the app. */
export function registerAssociationRoutes(
  app: FastifyInstance,
  { APPLE_TEAM_ID, ANDROID_CERTIFICATE_FINGERPRINTS }: ServerConfig,
): void {
  if (APPLE_TEAM_ID) {
    const appIds = [`${APPLE_TEAM_ID}.${APP_IDENTIFIER}`];
    app.get('/.well-known/apple-app-site-association', PAGE_ROUTE_OPTIONS, () => ({
      applinks: { details: [{ appIDs: appIds, components: [{ '/': AUTH_RETURN_PATH }] }] },
      // `ASWebAuthenticationSession` requires this service for an HTTPS callback.
      webcredentials: { apps: appIds },
    }));
  }
  if (ANDROID_CERTIFICATE_FINGERPRINTS.length > 0) {
    app.get('/.well-known/assetlinks.json', PAGE_ROUTE_OPTIONS, () => [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: APP_IDENTIFIER,
          sha256_cert_fingerprints: ANDROID_CERTIFICATE_FINGERPRINTS,
        },
      },
    ]);
  }
}

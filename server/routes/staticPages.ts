import { createRequire } from 'node:module';
import type { Router } from 'express';
import type { ServerContext } from '../context';
import { requireFound } from '../errors';
import { renderTemplate } from '../pages/renderTemplate';
import { REPORT_RETENTION_HOURS } from '../services/purge';

const { resolve } = createRequire(import.meta.url);

const ASSET_PATHS = new Map([
  ['rubik-400.ttf', resolve('@expo-google-fonts/rubik/400Regular/Rubik_400Regular.ttf')],
  ['rubik-600.ttf', resolve('@expo-google-fonts/rubik/600SemiBold/Rubik_600SemiBold.ttf')],
  ['logo.svg', resolve('../../assets/logo.svg')],
]);

export function registerStaticPageRoutes(router: Router, { config }: ServerContext): void {
  const contactEmail = config.CONTACT_EMAIL;

  router.get('/privacy', (_request, response) => {
    const retentionHours = REPORT_RETENTION_HOURS;
    response.send(renderTemplate('privacy', { contactEmail, retentionHours }));
  });

  router.get('/accessibility', (_request, response) => {
    response.send(renderTemplate('accessibility', { contactEmail }));
  });

  router.get('/assets/:assetName', (request, response) => {
    const filePath = requireFound(ASSET_PATHS.get(request.params.assetName), 'Asset');
    response.set('Cache-Control', 'public, max-age=2592000');
    response.sendFile(filePath, { dotfiles: 'allow' });
  });
}

import type { Router } from 'express';
import { catalogQuerySchema } from '../../domain/catalog';
import type { ServerContext } from '../context';
import { parseInput } from '../errors';
import { readVisiblePlace } from '../middleware/visiblePlace';
import { encodeCatalogBody } from '../services/catalogBodies';

export function registerCatalogRoutes(router: Router, context: ServerContext): void {
  router.get('/places', async (request, response) => {
    const { updatedSince } = parseInput(catalogQuerySchema, request.query);
    const catalog = await context.readCatalog();
    const isGzip = updatedSince !== catalog.cursor && request.acceptsEncodings('gzip') !== false;
    const body = await encodeCatalogBody(catalog, updatedSince, isGzip);
    if (isGzip) response.set('Content-Encoding', 'gzip');
    response.vary('Accept-Encoding').type('json').send(body);
  });

  router.get('/places/:placeId', async (request, response) => {
    response.json(await readVisiblePlace(context, request));
  });
}

import { randomUUID } from 'node:crypto';
import type { Router } from 'express';
import { heartRequestSchema, mergeRequestSchema, removalQuerySchema } from '../../domain/favorites';
import type { ServerContext } from '../context';
import { parseInput } from '../errors';
import { requireMember } from '../middleware/authentication';
import { getPlaceId } from '../middleware/pathParams';
import { addHearts, listFavorites, removeAllHearts, removeHearts } from '../services/favorites';

export function registerFavoriteRoutes(router: Router, context: ServerContext): void {
  const { db, clock } = context;

  router.get('/favorites', async (request, response) => {
    const { userId } = await requireMember(context, request);
    response.json({ favorites: await listFavorites(db, userId) });
  });

  router.put('/favorites/:placeId', async (request, response) => {
    const { userId } = await requireMember(context, request);
    const heart = parseInput(heartRequestSchema, request.body);
    const { id = randomUUID(), createdAt = clock.now().toISOString() } = heart;
    await addHearts(db, userId, [{ id, placeId: getPlaceId(request), createdAt }]);
    response.status(204).end();
  });

  router.delete('/favorites/:placeId', async (request, response) => {
    const { userId } = await requireMember(context, request);
    const { ids } = parseInput(removalQuerySchema, request.query);
    if (ids) await removeHearts(db, userId, getPlaceId(request), ids);
    else await removeAllHearts(db, userId, getPlaceId(request));
    response.status(204).end();
  });

  router.post('/favorites/merge', async (request, response) => {
    const { userId } = await requireMember(context, request);
    await addHearts(db, userId, parseInput(mergeRequestSchema, request.body).favorites);
    response.json({ favorites: await listFavorites(db, userId) });
  });
}

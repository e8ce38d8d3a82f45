import { randomUUID } from 'node:crypto';
import { heartRequestSchema, mergeRequestSchema, removalQuerySchema } from '../../domain/favorites';
import { parseInput } from '../../server/errors';

export function registerFavoriteRoutes(app, { clock, hearts, placesById, requireMember }) {
  const isKnownPlace = ({ placeId }) => (placesById.get(placeId)?.status ?? 'draft') !== 'draft';
  const buildBody = (userId) => ({ favorites: hearts.listFavorites(userId).filter(isKnownPlace) });

  app.get('/favorites', (request, response) => {
    response.json(buildBody(requireMember(request).userId));
  });

  app.put('/favorites/:placeId', (request, response) => {
    const { userId } = requireMember(request);
    const heart = {
      id: randomUUID(),
      placeId: request.params.placeId,
      createdAt: clock.now().toISOString(),
      ...parseInput(heartRequestSchema, request.body),
    };
    hearts.addHearts(userId, [heart].filter(isKnownPlace));
    response.sendStatus(204);
  });

  app.delete('/favorites/:placeId', (request, response) => {
    const { userId } = requireMember(request);
    const { ids } = parseInput(removalQuerySchema, request.query);
    const liveIds = hearts.findFavorite(userId, request.params.placeId)?.heartIds ?? [];
    hearts.removeHearts(userId, ids ?? liveIds);
    response.sendStatus(204);
  });

  app.post('/favorites/merge', (request, response) => {
    const { userId } = requireMember(request);
    const { favorites } = parseInput(mergeRequestSchema, request.body);
    hearts.addHearts(userId, favorites.filter(isKnownPlace));
    response.json(buildBody(userId));
  });
}

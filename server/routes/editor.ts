import type { Router } from 'express';
import { placeInputSchema } from '../../domain/placeInput';
import type { ServerContext } from '../context';
import { parseInput } from '../errors';
import { requireEditor } from '../middleware/authentication';
import { getPlaceId } from '../middleware/pathParams';
import { listEditorPlaces } from '../services/placeReads';
import {
  createPlace,
  deletePlace,
  publishPlace,
  unpublishPlace,
  updatePlace,
} from '../services/places';

export function registerEditorRoutes(router: Router, context: ServerContext): void {
  router.get('/editor/places', async (request, response) => {
    await requireEditor(context, request);
    response.json({ places: await listEditorPlaces(context) });
  });

  router.post('/places', async (request, response) => {
    const { userId } = await requireEditor(context, request);
    const input = parseInput(placeInputSchema, request.body);
    response.status(201).json(await createPlace(context, input, userId));
  });

  router.put('/places/:placeId', async (request, response) => {
    const { userId } = await requireEditor(context, request);
    const input = parseInput(placeInputSchema, request.body);
    response.json(await updatePlace(context, getPlaceId(request), input, userId));
  });

  router.delete('/places/:placeId', async (request, response) => {
    await requireEditor(context, request);
    await deletePlace(context, getPlaceId(request));
    response.status(204).end();
  });

  router.post('/places/:placeId/publish', async (request, response) => {
    await requireEditor(context, request);
    response.json(await publishPlace(context, getPlaceId(request)));
  });

  router.post('/places/:placeId/unpublish', async (request, response) => {
    await requireEditor(context, request);
    response.json(await unpublishPlace(context, getPlaceId(request)));
  });
}

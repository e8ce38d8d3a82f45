import { randomUUID } from 'node:crypto';
import { catalogQuerySchema, createDelta } from '../../domain/catalog';
import { placeInputSchema } from '../../domain/placeInput';
import { HttpError, parseInput } from '../../server/errors';

export function registerPlaceRoutes(app, state) {
  const savedAtById = new Map();

  function saveFields(place, input, { userId }) {
    const check = input.check && { ...input.check, checkedBy: userId };
    const savedPlace = state.savePlace({ ...place, ...input, id: place.id, check });
    savedAtById.set(place.id, savedPlace.updatedAt);
    return savedPlace;
  }

  app.get('/places', (request, response) => {
    const { updatedSince } = parseInput(catalogQuerySchema, request.query);
    response.json(createDelta(state.getCatalog(), updatedSince));
  });

  app.get('/places/:placeId', (request, response) => response.json(state.getVisiblePlace(request)));

  app.get('/editor/places', (request, response) => {
    state.requireEditor(request);
    response.json({ places: [...state.placesById.values()] });
  });

  app.post('/places', (request, response) => {
    const editor = state.requireEditor(request);
    const input = parseInput(placeInputSchema, request.body);
    const id = input.id ?? randomUUID();
    const draft = { id, status: 'draft', media: [], createdBy: editor.userId };
    response.status(201).json(state.placesById.get(id) ?? saveFields(draft, input, editor));
  });

  app.put('/places/:placeId', (request, response) => {
    const place = state.getEditorPlace(request);
    const input = parseInput(placeInputSchema, request.body);
    if (input.updatedAt < savedAtById.get(place.id)) throw new HttpError('stale_update', 'Stale');
    response.json(saveFields(place, input, state.requireEditor(request)));
  });

  app.delete('/places/:placeId', (request, response) => {
    state.placesById.delete(state.getEditorPlace(request).id);
    state.advanceCursor();
    response.sendStatus(204);
  });

  app.post('/places/:placeId/publish', (request, response) => {
    response.json(state.savePlace({ ...state.getEditorPlace(request), status: 'published' }));
  });

  app.post('/places/:placeId/unpublish', (request, response) => {
    const place = state.getEditorPlace(request);
    const status = place.status === 'draft' ? 'draft' : 'unpublished';
    response.json(state.savePlace({ ...place, status }));
  });
}

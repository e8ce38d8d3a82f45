import { randomUUID } from 'node:crypto';
import { tmpdir } from 'node:os';
import { MAX_PHOTO_COUNT, listPhotos, mediaSchema, mediaUpdateSchema } from '../../domain/media';
import { HttpError, parseInput, requireFound } from '../../server/errors';
import { receiveUpload } from '../../server/middleware/upload';
import { processUpload } from '../../server/services/mediaProcessing';

export function registerMediaRoutes(app, state) {
  const filesByMediaId = new Map();

  function saveMedia(place, media) {
    if (listPhotos({ media }).length > MAX_PHOTO_COUNT) {
      throw new HttpError('too_many_photos', 'Too many photos');
    }
    media.sort((first, second) => first.sortOrder - second.sortOrder);
    state.savePlace({ ...place, media });
  }

  function addMedia(request, { id = randomUUID(), ...upload }, processed) {
    const place = state.getEditorPlace(request);
    const existing = place.media.find((media) => media.id === id);
    if (existing) return existing;

    const baseUrl = `http://${request.headers.host}/media/${id}`;
    const media = mediaSchema.parse({
      ...upload,
      ...processed,
      id,
      placeId: place.id,
      sortOrder: place.media.length,
      url: `${baseUrl}/${processed.fileName}`,
      thumbnailUrl: `${baseUrl}/card.webp`,
    });
    saveMedia(place, [...place.media, media]);
    filesByMediaId.set(id, processed.files);
    return media;
  }

  function splitMedia(request) {
    const place = state.getEditorPlace(request);
    const media = place.media.find(({ id }) => id === request.params.mediaId);
    const otherMedia = place.media.filter((other) => other !== media);
    return { place, media: requireFound(media, 'Media'), otherMedia };
  }

  app.get('/media/:mediaId/:fileName', ({ params }, response) => {
    const content = filesByMediaId.get(params.mediaId)?.[params.fileName];
    response.type(params.fileName).send(requireFound(content, 'Media'));
  });

  app.post('/places/:placeId/media', async (request, response) => {
    state.requireEditor(request);
    const media = await receiveUpload({ request, response }, tmpdir(), async (upload, file) =>
      addMedia(request, upload, await processUpload(upload.kind, file)),
    );
    response.status(201).json(media);
  });

  app.patch('/places/:placeId/media/:mediaId', (request, response) => {
    const { place, media, otherMedia } = splitMedia(request);
    const updatedMedia = { ...media, ...parseInput(mediaUpdateSchema, request.body) };
    saveMedia(place, [updatedMedia, ...otherMedia]);
    response.json(updatedMedia);
  });

  app.delete('/places/:placeId/media/:mediaId', (request, response) => {
    const { place, otherMedia } = splitMedia(request);
    saveMedia(place, otherMedia);
    response.sendStatus(204);
  });
}

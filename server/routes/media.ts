import path from 'node:path';
import type { Router } from 'express';
import { mediaUpdateSchema } from '../../domain/media';
import type { ServerContext } from '../context';
import { HttpError, parseInput, requireFound } from '../errors';
import { requireEditor } from '../middleware/authentication';
import { getMediaId, getPlaceId } from '../middleware/pathParams';
import { receiveUpload } from '../middleware/upload';
import { addMedia, deleteMedia, findMediaLocation, updateMedia } from '../services/media';
import { getUploadDirectory } from '../services/mediaStorage';
import { hasValidSignature } from '../services/mediaUrls';

const FILE_NAME_PATTERN = /^[a-z]{1,20}\.\w{3,4}$/;

export function registerMediaRoutes(router: Router, context: ServerContext): void {
  const { config, clock, db } = context;

  router.get('/media/:mediaId/:fileName', async (request, response) => {
    const mediaId = getMediaId(request);
    const { fileName } = request.params;
    const { storageKey, isPublic } = requireFound(await findMediaLocation(db, mediaId), 'Media');
    const isAllowed = isPublic || hasValidSignature(config, mediaId, request.query, clock.now());
    if (!isAllowed || !FILE_NAME_PATTERN.test(fileName)) {
      throw new HttpError('not_found', 'Media not found');
    }
    response.set('Cache-Control', isPublic ? 'public, max-age=86400' : 'private, no-store');
    // sendFile answers Range requests, which iOS requires for audio.
    response.sendFile(fileName, { root: path.join(config.MEDIA_DIR, storageKey) });
  });

  router.post('/places/:placeId/media', async (request, response) => {
    await requireEditor(context, request);
    const placeId = getPlaceId(request);
    const media = await receiveUpload(
      { request, response },
      getUploadDirectory(config.MEDIA_DIR),
      (upload, file) => addMedia(context, placeId, upload, file),
    );
    response.status(201).json(media);
  });

  router.patch('/places/:placeId/media/:mediaId', async (request, response) => {
    await requireEditor(context, request);
    const update = parseInput(mediaUpdateSchema, request.body);
    response.json(await updateMedia(context, getPlaceId(request), getMediaId(request), update));
  });

  router.delete('/places/:placeId/media/:mediaId', async (request, response) => {
    await requireEditor(context, request);
    await deleteMedia(context, getPlaceId(request), getMediaId(request));
    response.status(204).end();
  });
}

import type { Request } from 'express';
import { idSchema } from '../../domain/primitives';
import { requireFound } from '../errors';

// A malformed id names no resource, so it is a 404.

export function getPlaceId(request: Request): string {
  return requireFound(idSchema.safeParse(request.params.placeId).data, 'Place');
}

export function getMediaId(request: Request): string {
  return requireFound(idSchema.safeParse(request.params.mediaId).data, 'Media');
}

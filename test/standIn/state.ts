import { randomUUID } from 'node:crypto';
import { createCatalog } from '../../domain/catalog';
import { toPublicPlace } from '../../domain/place';
import { listMissingRequirements } from '../../domain/publishing';
import { HttpError, requireFound } from '../../server/errors';
import { getBearerToken } from '../../server/middleware/authentication';
import { createHeartTable } from './heartTable';

export function createState(clock) {
  const profilesByEmail = new Map();
  const profilesByToken = new Map();
  const placesById = new Map();
  let cursor = new Date(0).toISOString();

  function upsertProfile(email) {
    if (!profilesByEmail.has(email)) {
      const createdAt = clock.now().toISOString();
      profilesByEmail.set(email, { userId: randomUUID(), email, role: 'member', createdAt });
    }
    return profilesByEmail.get(email);
  }

  function findProfile(request) {
    const profile = profilesByToken.get(getBearerToken(request));
    return profile && profilesByEmail.get(profile.email) === profile ? profile : undefined;
  }

  function requireMember(request) {
    const profile = findProfile(request);
    if (!profile) throw new HttpError('unauthorized', 'Invalid token');
    return profile;
  }

  function requireEditor(request) {
    const profile = requireMember(request);
    if (profile.role !== 'editor') throw new HttpError('forbidden', 'Not an editor');
    return profile;
  }

  function advanceCursor() {
    cursor = new Date(Math.max(Date.parse(cursor) + 1, clock.now().getTime())).toISOString();
    return cursor;
  }

  function savePlace(place) {
    const missing = listMissingRequirements(place);
    if (place.status === 'published' && missing.length > 0) {
      throw new HttpError('not_publishable', 'Not publishable', { missing });
    }
    placesById.set(place.id, { ...place, updatedAt: advanceCursor() });
    return placesById.get(place.id);
  }

  function getCatalog() {
    const places = [...placesById.values()].filter((place) => place.status === 'published');
    return createCatalog(places.map(toPublicPlace), cursor);
  }

  function getEditorPlace(request) {
    requireEditor(request);
    return requireFound(placesById.get(request.params.placeId), 'Place');
  }

  function getVisiblePlace(request) {
    if (findProfile(request)?.role === 'editor') return getEditorPlace(request);
    return requireFound(getCatalog().placesById.get(request.params.placeId), 'Place');
  }

  return {
    clock,
    codesByEmail: new Map(),
    hearts: createHeartTable(),
    reports: [],
    profilesByEmail,
    profilesByToken,
    placesById,
    upsertProfile,
    requireMember,
    requireEditor,
    advanceCursor,
    savePlace,
    getCatalog,
    getEditorPlace,
    getVisiblePlace,
  };
}

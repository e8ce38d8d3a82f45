import { randomUUID } from 'node:crypto';
import supertest from 'supertest';
import { createPhoto } from './mediaFiles';
import { buildPlaceRequest } from './placeFixtures';

export const createEmail = () => `user-${randomUUID().slice(0, 8)}@shvilon.test`;

function createHttpClient(url, token) {
  const client = supertest.agent(url);
  return token ? client.auth(token, { type: 'bearer' }) : client;
}

/** Drives any implementation of the API over HTTP. */
export async function createApiDriver({ url, readCode, grantEditorRole }) {
  const visitor = createHttpClient(url);

  async function requestCode(email) {
    await visitor.post('/auth/code').send({ email }).expect(204);
    return readCode(email);
  }

  function verifyCode(email, code) {
    return visitor.post('/auth/verify').send({ email, code });
  }

  /** Returns an HTTP client that also has the session's `token` and `profile`. */
  async function signIn(email = createEmail()) {
    const { body } = await verifyCode(email, await requestCode(email)).expect(200);
    return Object.assign(createHttpClient(url, body.token), body);
  }

  async function signInEditor(email = createEmail()) {
    await grantEditorRole(email);
    return signIn(email);
  }

  const editor = await signInEditor();

  function uploadMedia(placeId, content, fields = {}) {
    return editor
      .post(`/places/${placeId}/media`)
      .field({ kind: 'photo', ...fields })
      .attach('file', content, 'upload.bin');
  }

  async function createDraft(fields = {}) {
    return (await editor.post('/places').send(buildPlaceRequest(fields)).expect(201)).body;
  }

  async function publishPlace(fields = {}) {
    const { id } = await createDraft(fields);
    await uploadMedia(id, await createPhoto()).expect(201);
    return (await editor.post(`/places/${id}/publish`).expect(200)).body;
  }

  /** Sends one report per level, each from a new member standing at the place. */
  async function reportCrowd({ id, lat, lng }, levels) {
    for (const level of levels) {
      const member = await signIn();
      await member.post(`/places/${id}/crowd`).send({ level, lat, lng }).expect(201);
    }
  }

  return {
    url,
    visitor,
    editor,
    readCode,
    grantEditorRole,
    requestCode,
    verifyCode,
    signIn,
    signInEditor,
    uploadMedia,
    createDraft,
    publishPlace,
    reportCrowd,
  };
}

export async function listFavoritePlaceIds(member) {
  const { body } = await member.get('/favorites').expect(200);
  return body.favorites.map((favorite) => favorite.placeId);
}

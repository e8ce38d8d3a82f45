import type { Request } from 'express';
import type { ServerContext } from '../context';
import { readPublishedPlace } from '../services/catalog';
import { readEditorPlace } from '../services/placeReads';
import { isEditorRequest } from './authentication';
import { getPlaceId } from './pathParams';

/** Reads the place in the request path. One that is not published is a 404, except for editors. */
export async function readVisiblePlace(context: ServerContext, request: Request) {
  const isEditor = await isEditorRequest(context, request);
  const readPlace = isEditor ? readEditorPlace : readPublishedPlace;
  return readPlace(context, getPlaceId(request));
}

import type { Request } from 'express';
import type { Profile } from '../../domain/account';
import type { ServerContext } from '../context';
import { HttpError } from '../errors';
import { findProfileByToken } from '../services/sessions';

/** Returns an empty string when the request has no bearer token. */
export function getBearerToken(request: Request): string {
  return /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
}

async function findProfile({ db }: ServerContext, request: Request) {
  const token = getBearerToken(request);
  return token ? findProfileByToken(db, token) : undefined;
}

export async function isEditorRequest(context: ServerContext, request: Request): Promise<boolean> {
  const profile = await findProfile(context, request);
  return profile?.role === 'editor';
}

export async function requireMember(context: ServerContext, request: Request): Promise<Profile> {
  const profile = await findProfile(context, request);
  if (!profile) throw new HttpError('unauthorized', 'A valid bearer token is required');
  return profile;
}

export async function requireEditor(context: ServerContext, request: Request): Promise<Profile> {
  const profile = await requireMember(context, request);
  if (profile.role !== 'editor') throw new HttpError('forbidden', 'The editor role is required');
  return profile;
}

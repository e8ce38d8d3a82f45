import { setTimeout as sleep } from 'node:timers/promises';
import cors from 'cors';
import express from 'express';
import { HttpError } from '../../server/errors';
import { createLogger } from '../../server/logger';
import { createErrorHandler, handleUnknownRoute } from '../../server/middleware/errorHandler';
import { createApiDriver } from '../support/apiDriver';
import { listenOnLoopback } from '../support/network';
import { createTestClock } from '../support/testClock';
import { registerAccountRoutes } from './accountRoutes';
import { registerCrowdRoutes } from './crowdRoutes';
import { registerFavoriteRoutes } from './favoriteRoutes';
import { registerMediaRoutes } from './mediaRoutes';
import { registerPlaceRoutes } from './placeRoutes';
import { createState } from './state';

/**
 * Serves the API from memory. `setSwitches` changes how the requests matching `pathPattern` are
 * answered: `delayMs` is slow, `isUnreachable` drops the request, `losesReply` drops the reply,
 * and `refusalCode` answers with that error.
 */
export async function startStandIn() {
  const clock = createTestClock();
  const state = createState(clock);
  let switches = {};

  const app = express().use(cors(), express.json({ limit: '1mb' }));
  app.use(async (request, response, next) => {
    response.set('Cache-Control', 'no-store');
    const { pathPattern = /./, delayMs = 0, isUnreachable, losesReply, refusalCode } = switches;
    if (!pathPattern.test(request.path)) return next();
    await sleep(delayMs, undefined, { ref: false });
    if (isUnreachable) return request.socket.destroy();
    if (losesReply) response.end = () => request.socket.destroy();
    next(refusalCode && new HttpError(refusalCode, 'Refused by the stand-in'));
  });
  registerAccountRoutes(app, state);
  registerPlaceRoutes(app, state);
  registerMediaRoutes(app, state);
  registerFavoriteRoutes(app, state);
  registerCrowdRoutes(app, state);
  app.get('/health', (_request, response) => response.json({ status: 'ok' }));
  app.use(handleUnknownRoute, createErrorHandler(createLogger({ write() {} })));

  const { url, stop } = await listenOnLoopback(app);
  const driver = await createApiDriver({
    url,
    readCode: (email) => state.codesByEmail.get(email)?.code,
    grantEditorRole: (email) => Object.assign(state.upsertProfile(email), { role: 'editor' }),
  });

  function setSwitches(newSwitches) {
    switches = newSwitches;
  }

  return { ...driver, clock, setSwitches, stop };
}

import { randomInt, randomUUID } from 'node:crypto';
import {
  CODE_LIFETIME_MINUTES,
  codeRequestSchema,
  credentialsSchema,
  MAX_ATTEMPTS_PER_CODE,
  RESEND_COOLDOWN_SECONDS,
} from '../../domain/account';
import { MINUTE_MS } from '../../domain/calendar';
import { HttpError, parseInput } from '../../server/errors';
import { getBearerToken } from '../../server/middleware/authentication';

export function registerAccountRoutes(app, state) {
  const { clock, codesByEmail } = state;
  const getAgeMs = (entry) => (entry ? clock.now() - entry.sentAt : Infinity);

  app.post('/auth/code', (request, response) => {
    const { email } = parseInput(codeRequestSchema, request.body);
    if (getAgeMs(codesByEmail.get(email)) < RESEND_COOLDOWN_SECONDS * 1000) {
      throw new HttpError('resend_too_soon', 'Resend too soon');
    }
    const code = String(randomInt(1_000_000)).padStart(6, '0');
    codesByEmail.set(email, { code, sentAt: clock.now(), attemptCount: 0 });
    response.sendStatus(204);
  });

  app.post('/auth/verify', (request, response) => {
    const { email, code } = parseInput(credentialsSchema, request.body);
    const entry = codesByEmail.get(email);
    if (entry) entry.attemptCount += 1;
    const isExpired = getAgeMs(entry) >= CODE_LIFETIME_MINUTES * MINUTE_MS;
    if (isExpired || entry.attemptCount > MAX_ATTEMPTS_PER_CODE || entry.code !== code) {
      throw new HttpError('invalid_code', 'Invalid code');
    }
    codesByEmail.delete(email);
    const session = { token: randomUUID(), profile: state.upsertProfile(email) };
    state.profilesByToken.set(session.token, session.profile);
    response.json(session);
  });

  app.post('/auth/sign-out', (request, response) => {
    state.requireMember(request);
    state.profilesByToken.delete(getBearerToken(request));
    response.sendStatus(204);
  });

  app.get('/account', (request, response) => response.json(state.requireMember(request)));

  app.delete('/account', (request, response) => {
    const { userId, email } = state.requireMember(request);
    state.profilesByEmail.delete(email);
    state.reports = state.reports.filter((report) => report.userId !== userId);
    response.sendStatus(204);
  });
}

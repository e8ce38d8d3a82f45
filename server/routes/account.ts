import type { Router } from 'express';
import { codeRequestSchema, credentialsSchema } from '../../domain/account';
import type { ServerContext } from '../context';
import { parseInput } from '../errors';
import { getBearerToken, requireMember } from '../middleware/authentication';
import { createIpRateLimit } from '../middleware/rateLimit';
import { renderCodeMail } from '../pages/codeMail';
import { deleteAccount } from '../services/profiles';
import { createSession, deleteSession } from '../services/sessions';
import { redeemCode, sendCode } from '../services/signInCodes';

export function registerAccountRoutes(router: Router, context: ServerContext): void {
  router.post('/auth/code', createIpRateLimit(context, 'sendCode'), async (request, response) => {
    const { email } = parseInput(codeRequestSchema, request.body);
    await sendCode(context, email, (code) => renderCodeMail('signIn', code));
    response.status(204).end();
  });

  router.post(
    '/auth/verify',
    createIpRateLimit(context, 'verifyCode'),
    async (request, response) => {
      const credentials = parseInput(credentialsSchema, request.body);
      response.json(await redeemCode(context, credentials, createSession));
    },
  );

  router.post('/auth/sign-out', async (request, response) => {
    await requireMember(context, request);
    await deleteSession(context.db, getBearerToken(request));
    response.status(204).end();
  });

  router.get('/account', async (request, response) => {
    response.json(await requireMember(context, request));
  });

  router.delete('/account', async (request, response) => {
    const { email } = await requireMember(context, request);
    await deleteAccount(context.db, email);
    response.status(204).end();
  });
}

import express, { type Router } from 'express';
import { z } from 'zod';
import { codeRequestSchema, credentialsSchema, isDeletionConfirmed } from '../../domain/account';
import type { ServerContext } from '../context';
import { parseInput } from '../errors';
import { createErrorHandler } from '../middleware/errorHandler';
import { createIpRateLimit } from '../middleware/rateLimit';
import { renderCodeMail } from '../pages/codeMail';
import { renderDeletionPage } from '../pages/deletionPage';
import { deleteAccount } from '../services/profiles';
import { redeemCode, sendCode } from '../services/signInCodes';

const confirmationSchema = credentialsSchema.extend({
  confirmation: z.string().refine(isDeletionConfirmed),
});

/** Account deletion without the app, which Google Play requires. */
export function registerDeletionPageRoutes(router: Router, context: ServerContext): void {
  const limitCodeRequests = createIpRateLimit(context, 'sendCode');
  const limitVerifications = createIpRateLimit(context, 'verifyCode');

  router.use('/delete-account', express.urlencoded({ limit: '4kb' }));

  router.get('/delete-account', (_request, response) => {
    response.send(renderDeletionPage('email'));
  });

  router.post('/delete-account', limitCodeRequests, async (request, response) => {
    const { email } = parseInput(codeRequestSchema, request.body);
    await sendCode(context, email, (code) => renderCodeMail('deletion', code));
    response.send(renderDeletionPage('code', { email }));
  });

  router.post('/delete-account/confirm', limitVerifications, async (request, response) => {
    await redeemCode(context, parseInput(confirmationSchema, request.body), deleteAccount);
    response.send(renderDeletionPage('done'));
  });

  router.use(
    '/delete-account',
    createErrorHandler(context.logger, (response, error) => {
      const hasCode = response.req.path === '/confirm' || error.code === 'resend_too_soon';
      response.send(renderDeletionPage(hasCode ? 'code' : 'email', response.req.body, error));
    }),
  );
}

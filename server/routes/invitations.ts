import type { Request, Router } from 'express';
import { toIsraelDateTime } from '../../domain/calendar';
import { parseInvitationUrl } from '../../domain/invitationLink';
import type { ServerContext } from '../context';
import { HttpError, requireFound } from '../errors';
import { createErrorHandler } from '../middleware/errorHandler';
import { renderCalendarEvent } from '../pages/calendarEvent';
import { renderGuestErrorPage, renderGuestPage } from '../pages/guestPage';
import { readPublishedPlace } from '../services/catalog';

export function registerInvitationRoutes(router: Router, context: ServerContext): void {
  const { config, clock, logger } = context;

  async function readInvitation(request: Request) {
    const invitation = requireFound(parseInvitationUrl(request.url) ?? undefined, 'Place');
    return { invitation, place: await readPublishedPlace(context, invitation.placeId) };
  }

  router.get('/p/:placeId/invite.ics', async (request, response) => {
    const { place, invitation } = await readInvitation(request);
    const { day } = invitation;
    if (!day) {
      throw new HttpError('invalid_input', 'Invalid d', { fields: { d: 'Expected YYYY-MM-DD' } });
    }
    response
      .attachment('invite.ics')
      .send(renderCalendarEvent(config, place, { ...invitation, day }, clock.now()));
  });

  router.get('/p/:placeId', async (request, response) => {
    const { place, invitation } = await readInvitation(request);
    const today = toIsraelDateTime(clock.now()).day;
    response.type('html').send(renderGuestPage(config, place, invitation, today));
  });

  router.use(
    /^\/p\/[^/]+\/?$/,
    createErrorHandler(logger, (response, error) => {
      response.send(renderGuestErrorPage(config, error.status));
    }),
  );
}

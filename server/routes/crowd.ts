import type { Router } from 'express';
import { coalesceCalls } from '../../domain/coalesceCalls';
import { crowdReportSchema } from '../../domain/crowd';
import type { ServerContext } from '../context';
import { parseInput } from '../errors';
import { requireMember } from '../middleware/authentication';
import { getPlaceId } from '../middleware/pathParams';
import { readVisiblePlace } from '../middleware/visiblePlace';
import { addCrowdReport, listCrowdSummaries, readCrowdSummary } from '../services/crowd';

export function registerCrowdRoutes(router: Router, context: ServerContext): void {
  const readSummariesBody = coalesceCalls(async () =>
    Buffer.from(JSON.stringify({ places: await listCrowdSummaries(context) })),
  );

  router.get('/crowd', async (_request, response) => {
    response.type('json').send(await readSummariesBody());
  });

  router.get('/places/:placeId/crowd', async (request, response) => {
    const place = await readVisiblePlace(context, request);
    response.json(await readCrowdSummary(context, place.id));
  });

  router.post('/places/:placeId/crowd', async (request, response) => {
    const { userId } = await requireMember(context, request);
    const report = parseInput(crowdReportSchema, request.body);
    await addCrowdReport(context, userId, getPlaceId(request), report);
    response.status(201).end();
  });
}

import type { Router } from 'express';
import { coalesceCalls } from '../../domain/coalesceCalls';
import { crowdReportSchema } from '../../domain/crowd';
import type { ServerContext } from '../context';
import { parseInput } from '../errors';
import { isEditorRequest, requireMember } from '../middleware/authentication';
import { getPlaceId } from '../middleware/pathParams';
import { readPublishedPlace } from '../services/catalog';
import { addCrowdReport, listCrowdSummaries, readCrowdSummary } from '../services/crowd';
import { readEditorPlace } from '../services/placeReads';

export function registerCrowdRoutes(router: Router, context: ServerContext): void {
  const readSummariesBody = coalesceCalls(async () =>
    Buffer.from(JSON.stringify({ places: await listCrowdSummaries(context) })),
  );

  router.get('/crowd', async (_request, response) => {
    response.type('json').send(await readSummariesBody());
  });

  router.get('/places/:placeId/crowd', async (request, response) => {
    const isEditor = await isEditorRequest(context, request);
    const readPlace = isEditor ? readEditorPlace : readPublishedPlace;
    const place = await readPlace(context, getPlaceId(request));
    response.json(await readCrowdSummary(context, place.id));
  });

  router.post('/places/:placeId/crowd', async (request, response) => {
    const { userId } = await requireMember(context, request);
    const report = parseInput(crowdReportSchema, request.body);
    await addCrowdReport(context, userId, getPlaceId(request), report);
    response.status(201).end();
  });
}

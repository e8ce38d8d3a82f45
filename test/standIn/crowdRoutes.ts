import { MINUTE_MS } from '../../domain/calendar';
import {
  CROWD_WINDOW_MINUTES,
  crowdReportSchema,
  getCrowdLevel,
  isWithinReportDistance,
  REPORT_COOLDOWN_MINUTES,
} from '../../domain/crowd';
import { HttpError, parseInput } from '../../server/errors';

export function registerCrowdRoutes(app, state) {
  function listRecentReports(placeId, minutes) {
    const cutoff = state.clock.now() - minutes * MINUTE_MS;
    return state.reports.filter((report) => report.placeId === placeId && report.sentAt > cutoff);
  }

  function summarizeReports(placeId) {
    const reports = listRecentReports(placeId, CROWD_WINDOW_MINUTES);
    const levelSum = reports.reduce((sum, report) => sum + report.level, 0);
    return { count: reports.length, mean: reports.length > 0 ? levelSum / reports.length : null };
  }

  app.get('/crowd', (_request, response) => {
    const placeIds = [...state.getCatalog().placesById.keys()];
    const summaries = placeIds.map((placeId) => ({ placeId, ...summarizeReports(placeId) }));
    response.json({ places: summaries.filter(getCrowdLevel) });
  });

  app.get('/places/:placeId/crowd', (request, response) => {
    response.json(summarizeReports(state.getVisiblePlace(request).id));
  });

  app.post('/places/:placeId/crowd', (request, response) => {
    const { userId } = state.requireMember(request);
    const report = parseInput(crowdReportSchema, request.body);
    const place = state.getVisiblePlace(request);
    const recentReports = listRecentReports(place.id, REPORT_COOLDOWN_MINUTES);
    if (recentReports.some((recent) => recent.userId === userId)) {
      throw new HttpError('already_reported', 'Already reported');
    }
    if (!isWithinReportDistance(report, place)) throw new HttpError('too_far', 'Too far');
    const sentAt = state.clock.now();
    state.reports.push({ userId, placeId: place.id, level: report.level, sentAt });
    response.status(201).end();
  });
}

import { z } from 'zod';
import {
  crowdSummarySchema,
  placeCrowdSummarySchema,
  type CrowdReport,
} from '../../../domain/crowd';
import type { HttpClient } from './httpClient';

const summaryListSchema = z.object({ places: z.array(placeCrowdSummarySchema) });

export function createCrowdApi(http: HttpClient) {
  return {
    fetchSummaries: () => http.requestJson(summaryListSchema, { url: '/crowd', isPublic: true }),
    fetchSummary: (placeId: string) =>
      http.requestJson(crowdSummarySchema, { url: `/places/${placeId}/crowd`, isPublic: true }),
    sendReport: (placeId: string, report: CrowdReport) =>
      http.requestStatus(201, { method: 'POST', url: `/places/${placeId}/crowd`, data: report }),
  };
}

import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';
import type { z } from 'zod';
import { errorBodySchema } from '../../../domain/apiErrors';
import { RequestError } from './requestError';

const DEFAULT_TIMEOUT_MS = 10_000;

export interface HttpClientOptions {
  baseUrl: string;
  getToken: () => string | undefined;
  /** Receives the token that the server rejected, which may no longer be the current one. */
  onUnauthorized: (token: string) => void;
  onReachable: () => void;
  onUnreachable: () => void;
}

interface RequestOptions extends AxiosRequestConfig {
  /** Omits the token. */
  isPublic?: boolean;
}

export function createHttpClient(options: HttpClientOptions) {
  const instance = axios.create({
    baseURL: options.baseUrl,
    timeout: DEFAULT_TIMEOUT_MS,
    validateStatus: null,
  });

  function throwOffline(): never {
    options.onUnreachable();
    throw new RequestError('offline');
  }

  /** `parseResponse` returns undefined for anything but the expected successful reply. */
  async function sendRequest<Result>(
    { isPublic, ...request }: RequestOptions,
    parseResponse: (response: AxiosResponse<unknown>) => Result | undefined,
  ): Promise<Result> {
    const token = isPublic ? undefined : options.getToken();
    const headers = token ? { Authorization: `Bearer ${token}` } : {};
    const response = await instance.request<unknown>({ ...request, headers }).catch(throwOffline);

    const result = parseResponse(response);
    if (result !== undefined) {
      options.onReachable();
      return result;
    }
    if (response.status === 413) throw new RequestError('too_large', response.status);
    // Any other reply without the API's error body comes from a proxy or a captive portal.
    const { error } = errorBodySchema.safeParse(response.data).data ?? throwOffline();
    if (response.status === 401 && token) options.onUnauthorized(token);
    throw new RequestError(error.code, response.status, { missing: error.missing });
  }

  return {
    requestJson<Result>(schema: z.ZodType<Result>, request: RequestOptions): Promise<Result> {
      return sendRequest(request, ({ data }) => schema.safeParse(data).data);
    },
    /** Requires the exact status, because a captive portal answers 200 to everything. */
    async requestStatus(expectedStatus: 201 | 204, request: RequestOptions): Promise<void> {
      await sendRequest(request, ({ status }) => (status === expectedStatus ? status : undefined));
    },
  };
}

export type HttpClient = ReturnType<typeof createHttpClient>;

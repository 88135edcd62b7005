import { AxiosError, create, isCancel, type AxiosInstance } from 'axios';

import type { Network } from '@/platform/network';

import { ApiError, createResponseError } from './ApiError';

/** The server's 30 s model timeout plus transfer time, so that its more specific error arrives. */
export const REQUEST_TIMEOUT_MS = 32_000;

export interface ApiClient {
  baseUrl: string;
  authorizationHeaders: Record<string, string>;
  /** For JSON bodies. Rejects with an `ApiError` unless the request was aborted. */
  http: AxiosInstance;
  /** For streamed and binary bodies. Rejects like `http`; the caller supplies the timeout. */
  fetch: (
    path: string,
    init?: RequestInit & { headers?: Record<string, string> },
  ) => Promise<Response>;
}

interface Authorization {
  sessionToken: string;
  onUnauthorized?: () => void;
}

/** A client is bound to one session, so a late request is never sent as the next account. */
export function createApiClient(network: Network, authorization?: Authorization): ApiClient {
  const authorizationHeaders: Record<string, string> = authorization
    ? { Authorization: `Bearer ${authorization.sessionToken}` }
    : {};

  function rejectResponse(status: number, body: unknown): never {
    const error = createResponseError(status, body);
    if (error.code === 'unauthorized') authorization?.onUnauthorized?.();
    throw error;
  }

  const http = create({
    baseURL: network.apiUrl,
    adapter: network.httpAdapter,
    headers: authorizationHeaders,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
  });
  http.interceptors.response.use(undefined, (error: AxiosError) => {
    const { response, code, message } = error;
    if (isCancel(error)) throw error;
    if (response) rejectResponse(response.status, response.data);
    throw new ApiError(code === AxiosError.ETIMEDOUT ? 'timeout' : 'network_error', message, {
      cause: error,
    });
  });

  const fetch: ApiClient['fetch'] = async (path, init) => {
    const headers = { ...authorizationHeaders, ...init?.headers };
    const response = await network
      .fetch(network.apiUrl + path, { ...init, headers })
      .catch((error: unknown) => {
        if (init?.signal?.aborted) throw error;
        throw new ApiError('network_error', `Request to ${path} failed`, { cause: error });
      });
    if (!response.ok) rejectResponse(response.status, await response.json().catch(() => null));
    return response;
  };

  return { baseUrl: network.apiUrl, authorizationHeaders, http, fetch };
}

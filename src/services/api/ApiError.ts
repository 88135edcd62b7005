import type { ApiSchemas } from './types';

export type ApiErrorCode =
  ApiSchemas['ErrorCode'] | 'network_error' | 'timeout' | 'consent_required';

export class ApiError extends Error {
  constructor(
    readonly code: ApiErrorCode,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
    this.name = 'ApiError';
  }
}

/** `body` is not the server's error format when a proxy or captive portal answered instead. */
export function createResponseError(status: number, body: unknown): ApiError {
  if (typeof body === 'object' && body !== null && 'code' in body) {
    const { code, message } = body as ApiSchemas['ErrorResponse'];
    return new ApiError(code, message);
  }
  return new ApiError('service_unavailable', `Unexpected response with HTTP status ${status}`);
}

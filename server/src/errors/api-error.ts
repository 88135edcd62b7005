import { HttpStatus } from '@nestjs/common';
import type { ErrorCode, ErrorResponse } from './error.schemas.js';

const STATUS_BY_CODE: Record<ErrorCode, HttpStatus> = {
  invalid_request: HttpStatus.BAD_REQUEST,
  unauthorized: HttpStatus.UNAUTHORIZED,
  not_found: HttpStatus.NOT_FOUND,
  payload_too_large: HttpStatus.PAYLOAD_TOO_LARGE,
  rate_limited: HttpStatus.TOO_MANY_REQUESTS,
  internal_error: HttpStatus.INTERNAL_SERVER_ERROR,
  service_unavailable: HttpStatus.SERVICE_UNAVAILABLE,
  invalid_identity_token: HttpStatus.UNAUTHORIZED,
  identity_provider_unavailable: HttpStatus.BAD_GATEWAY,
  ai_timeout: HttpStatus.GATEWAY_TIMEOUT,
  ai_unavailable: HttpStatus.BAD_GATEWAY,
  ai_invalid_output: HttpStatus.BAD_GATEWAY,
  ai_quota_exceeded: HttpStatus.TOO_MANY_REQUESTS,
  data_deleted: HttpStatus.CONFLICT,
  sync_epoch_changed: HttpStatus.CONFLICT,
  storage_quota_exceeded: HttpStatus.PAYLOAD_TOO_LARGE,
  invalid_photo: HttpStatus.BAD_REQUEST,
  voice_unavailable: HttpStatus.SERVICE_UNAVAILABLE,
  voice_session_limit: HttpStatus.TOO_MANY_REQUESTS,
};

interface ApiErrorOptions extends ErrorOptions {
  retryAfterSeconds?: number;
}

/** An error that the client receives. `message` is also logged, so it must hold no user text. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly status: HttpStatus;
  readonly retryAfterSeconds?: number;

  constructor(
    readonly code: ErrorCode,
    message: string,
    options: ApiErrorOptions = {},
  ) {
    super(message, options);
    this.status = STATUS_BY_CODE[code];
    this.retryAfterSeconds = options.retryAfterSeconds;
  }

  toResponse(): ErrorResponse {
    return { code: this.code, message: this.message };
  }
}

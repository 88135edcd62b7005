import { HttpException, HttpStatus } from '@nestjs/common';
import { ApiError } from './api-error.js';

/** Framework messages are replaced because they can quote the request body or URL. */
export function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  const status: HttpStatus =
    error instanceof HttpException ? error.getStatus() : HttpStatus.INTERNAL_SERVER_ERROR;
  if (status === HttpStatus.NOT_FOUND) {
    return new ApiError('not_found', 'No route matches the request method and path.');
  }
  if (status === HttpStatus.PAYLOAD_TOO_LARGE) {
    return new ApiError('payload_too_large', 'The request body exceeds the size limit.');
  }
  if (status === HttpStatus.SERVICE_UNAVAILABLE) {
    return new ApiError('service_unavailable', 'The server cannot accept requests.', {
      cause: error,
    });
  }
  if (status < HttpStatus.INTERNAL_SERVER_ERROR) {
    return new ApiError('invalid_request', 'The request could not be parsed.');
  }
  return new ApiError('internal_error', 'The request failed on the server.', { cause: error });
}

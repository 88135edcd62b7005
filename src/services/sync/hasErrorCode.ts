import { ApiError, type ApiErrorCode } from '../api/ApiError';

export function hasErrorCode(error: unknown, ...codes: ApiErrorCode[]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}

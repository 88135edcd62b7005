import {
  Catch,
  HttpStatus,
  Logger,
  type ArgumentsHost,
  type ExceptionFilter,
} from '@nestjs/common';
import type { Response } from 'express';
import { convertToApiError } from './convert-to-api-error.js';

@Catch()
export class ApiExceptionFilter implements ExceptionFilter {
  private readonly logger = new Logger(ApiExceptionFilter.name);

  catch(exception: unknown, host: ArgumentsHost): void {
    const error = convertToApiError(exception);
    if (error.status >= HttpStatus.INTERNAL_SERVER_ERROR) {
      this.logger.error(error);
    }

    const response = host.switchToHttp().getResponse<Response>();
    if (response.headersSent) {
      // A normal end would make the partial body look complete to the client.
      response.destroy();
      return;
    }
    if (error.retryAfterSeconds !== undefined) {
      response.setHeader('Retry-After', error.retryAfterSeconds);
    }
    response.status(error.status).type('json').json(error.toResponse());
  }
}

import { StandardSchemaValidationPipe } from '@nestjs/common';
import { ApiError } from './api-error.js';

const MAX_MESSAGE_LENGTH = 500;

export class ValidationPipe extends StandardSchemaValidationPipe {
  constructor() {
    super({ maxErrorMessagesLength: MAX_MESSAGE_LENGTH });
    this.exceptionFactory = (issues) => {
      const message = this.formatIssueMessages(issues).join('; ');
      return new ApiError('invalid_request', message.slice(0, MAX_MESSAGE_LENGTH));
    };
  }

  /**
   * The default walks the whole body before the schema's size limits apply, which blocks the event
   * loop for seconds on a 4 MB array. Zod already leaves `__proto__` out of its output.
   */
  protected override stripProtoKeys(): void {}
}

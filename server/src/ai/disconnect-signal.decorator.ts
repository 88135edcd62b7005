import { createParamDecorator } from '@nestjs/common';
import type { Response } from 'express';

/** Injects an AbortSignal that aborts when the response ends or the client disconnects. */
export const DisconnectSignal = createParamDecorator((_data, context): AbortSignal => {
  const response = context.switchToHttp().getResponse<Response>();
  if (response.closed) {
    return AbortSignal.abort();
  }
  const controller = new AbortController();
  response.once('close', () => controller.abort());
  return controller.signal;
});

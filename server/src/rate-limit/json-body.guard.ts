import { promisify } from 'node:util';
import { Injectable, type CanActivate, type ExecutionContext } from '@nestjs/common';
import { HttpAdapterHost } from '@nestjs/core';
import { json, type Response } from 'express';
import type { RequestWithSession } from '../auth/auth.decorators.js';

const parseUserBody = promisify(json({ limit: '4mb' }));
const parseAnonymousBody = promisify(json({ limit: '16kb' }));

/**
 * Parses the JSON body within its size limit. Middleware would do so before authentication and the
 * rate limit, which lets anyone occupy the event loop with 4 MB bodies.
 */
@Injectable()
export class JsonBodyGuard implements CanActivate {
  constructor(private readonly adapterHost: HttpAdapterHost) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    if (context.getType() !== 'http') {
      return true;
    }
    const [request, response] = context.getArgs<[RequestWithSession, Response]>();
    const parseBody = request.session ? parseUserBody : parseAnonymousBody;
    await parseBody(request, response).catch((error: unknown) => {
      throw this.adapterHost.httpAdapter.mapException(error);
    });
    return true;
  }
}

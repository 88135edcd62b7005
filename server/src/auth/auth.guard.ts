import { Injectable, type CanActivate, type ExecutionContext } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { IS_PUBLIC_KEY, type RequestWithSession } from './auth.decorators.js';
import { SessionService } from './session.service.js';

/** Requires a bearer token on every route without `@Public()`. WebSockets check it at the upgrade. */
@Injectable()
export class AuthGuard implements CanActivate {
  constructor(
    private readonly reflector: Reflector,
    private readonly sessionService: SessionService,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    if (context.getType() !== 'http' || this.reflector.get(IS_PUBLIC_KEY, context.getHandler())) {
      return true;
    }
    const request = context.switchToHttp().getRequest<RequestWithSession>();
    request.session = await this.sessionService.authenticateBearer(request.headers.authorization);
    return true;
  }
}

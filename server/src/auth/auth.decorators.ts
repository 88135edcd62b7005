import {
  applyDecorators,
  createParamDecorator,
  SetMetadata,
  type ExecutionContext,
} from '@nestjs/common';
import { ApiSecurity } from '@nestjs/swagger';
import type { Request } from 'express';
import { ApiError } from '../errors/api-error.js';
import type { Session } from './session.service.js';

export const IS_PUBLIC_KEY = Symbol('isPublic');

export interface RequestWithSession extends Request {
  session?: Session;
}

/** Exempts a route from the bearer token check. */
export function Public(): MethodDecorator {
  return applyDecorators(SetMetadata(IS_PUBLIC_KEY, true), ApiSecurity({}));
}

function getSession(context: ExecutionContext): Session {
  const { session } = context.switchToHttp().getRequest<RequestWithSession>();
  if (!session) {
    throw new ApiError('internal_error', 'A @Public() route has no session.');
  }
  return session;
}

export const CurrentSession = createParamDecorator((_data, context) => getSession(context));

export const CurrentUserId = createParamDecorator((_data, context) => getSession(context).userId);

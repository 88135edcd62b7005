import { Reflector } from '@nestjs/core';

export const SkipRateLimit = Reflector.createDecorator<void, boolean>({ transform: () => true });

import type { LoggerService } from '@nestjs/common';
import { NestFactory } from '@nestjs/core';
import type { NestExpressApplication } from '@nestjs/platform-express';
import compression from 'compression';
import type { NextFunction, Request, Response } from 'express';
import helmet from 'helmet';
import { AppModule } from './app.module.js';
import type { IdentityModule } from './auth/auth.module.js';
import { httpConfig, type HttpConfig } from './config/http.config.js';
import { VoiceSocketAdapter } from './voice/voice-socket.adapter.js';

interface AppOptions {
  identityModule: IdentityModule;
  logger: LoggerService;
}

/** Builds the application that production, development and tests share. It does not listen yet. */
export async function createApp({
  identityModule,
  logger,
}: AppOptions): Promise<NestExpressApplication> {
  const app = await NestFactory.create<NestExpressApplication>(AppModule.register(identityModule), {
    // The entry point reports a start-up failure once, so Nest must neither log it nor exit.
    logger: false,
    abortOnError: false,
    // JsonBodyGuard parses bodies.
    bodyParser: false,
  });
  app.useLogger(logger);
  app.set('trust proxy', app.get<HttpConfig>(httpConfig.KEY).trustedProxyCount);
  app.set('etag', false);
  app.use(helmet(), disableCaching, compression({ filter: shouldCompress }));
  app.useWebSocketAdapter(new VoiceSocketAdapter(app));
  return app;
}

/** Keeps journal content out of proxy caches and the phone's HTTP cache. */
function disableCaching(_request: Request, response: Response, next: NextFunction): void {
  response.setHeader('Cache-Control', 'no-store');
  next();
}

/** Compression buffers its input, which would delay server-sent events. */
function shouldCompress(request: Request, response: Response): boolean {
  const isEventStream = response.get('Content-Type')?.startsWith('text/event-stream');
  return !isEventStream && compression.filter(request, response);
}

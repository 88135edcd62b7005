import { Module, type DynamicModule } from '@nestjs/common';
import { APP_FILTER, APP_GUARD, APP_PIPE } from '@nestjs/core';
import { AccountModule } from './account/account.module.js';
import { AiModule } from './ai/ai.module.js';
import { AuthGuard } from './auth/auth.guard.js';
import { AuthModule, type IdentityModule } from './auth/auth.module.js';
import { DatabaseModule } from './database/database.module.js';
import { EncryptionModule } from './encryption/encryption.module.js';
import { ApiExceptionFilter } from './errors/api-exception.filter.js';
import { ValidationPipe } from './errors/validation.pipe.js';
import { HealthModule } from './health/health.module.js';
import { PhotosModule } from './photos/photos.module.js';
import { JsonBodyGuard } from './rate-limit/json-body.guard.js';
import { RateLimitGuard } from './rate-limit/rate-limit.guard.js';
import { RateLimitModule } from './rate-limit/rate-limit.module.js';
import { SyncModule } from './sync/sync.module.js';
import { VoiceModule } from './voice/voice.module.js';

@Module({
  imports: [
    DatabaseModule,
    EncryptionModule,
    HealthModule,
    RateLimitModule,
    AccountModule,
    AiModule,
    PhotosModule,
    SyncModule,
    VoiceModule,
  ],
  providers: [
    { provide: APP_FILTER, useClass: ApiExceptionFilter },
    { provide: APP_PIPE, useValue: new ValidationPipe() },
    // Guards run in this order; the limits depend on the authenticated user.
    { provide: APP_GUARD, useExisting: AuthGuard },
    { provide: APP_GUARD, useExisting: RateLimitGuard },
    { provide: APP_GUARD, useClass: JsonBodyGuard },
  ],
})
export class AppModule {
  static register(identityModule: IdentityModule): DynamicModule {
    return { module: AppModule, imports: [AuthModule.register(identityModule)] };
  }
}

import { Module, type DynamicModule, type Type } from '@nestjs/common';
import { AuthController } from './auth.controller.js';
import { AuthGuard } from './auth.guard.js';
import { AuthService } from './auth.service.js';
import { NonceService } from './nonce.service.js';
import { ProviderTokenService } from './provider-token.service.js';
import { SessionService } from './session.service.js';

/** A module that exports an `IdentityProvider`. */
export type IdentityModule = Type | DynamicModule;

@Module({
  controllers: [AuthController],
  providers: [AuthGuard, AuthService, NonceService, ProviderTokenService, SessionService],
  exports: [AuthGuard, ProviderTokenService, SessionService],
})
export class AuthModule {
  static register(identityModule: IdentityModule): DynamicModule {
    return { module: AuthModule, global: true, imports: [identityModule] };
  }
}

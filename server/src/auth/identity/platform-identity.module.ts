import { Module, type DynamicModule } from '@nestjs/common';
import { ConfigModule } from '@nestjs/config';
import { AppleTokenClient } from './apple-token.client.js';
import { DEFAULT_IDENTITY_ENDPOINTS, IdentityEndpoints } from './identity-endpoints.js';
import { IdentityProvider } from './identity-provider.js';
import { identityConfig } from './identity.config.js';
import { PlatformIdentityProvider } from './platform-identity.provider.js';

@Module({
  imports: [ConfigModule.forFeature(identityConfig)],
  providers: [AppleTokenClient, { provide: IdentityProvider, useClass: PlatformIdentityProvider }],
  exports: [IdentityProvider],
})
export class PlatformIdentityModule {
  static register(endpoints: IdentityEndpoints = DEFAULT_IDENTITY_ENDPOINTS): DynamicModule {
    return {
      module: PlatformIdentityModule,
      providers: [{ provide: IdentityEndpoints, useValue: endpoints }],
    };
  }
}

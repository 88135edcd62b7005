import { Global, Module } from '@nestjs/common';
import { ConfigModule } from '@nestjs/config';
import { encryptionConfig } from './encryption.config.js';
import { EncryptionService } from './encryption.service.js';
import { KeyCheckService } from './key-check.service.js';

@Global()
@Module({
  imports: [ConfigModule.forFeature(encryptionConfig)],
  providers: [EncryptionService, KeyCheckService],
  exports: [EncryptionService],
})
export class EncryptionModule {}

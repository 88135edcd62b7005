import { Global, Module } from '@nestjs/common';
import { ConfigModule } from '@nestjs/config';
import { encryptionConfig } from './encryption.config.js';
import { EncryptionService } from './encryption.service.js';

@Global()
@Module({
  imports: [ConfigModule.forFeature(encryptionConfig)],
  providers: [EncryptionService],
  exports: [EncryptionService],
})
export class EncryptionModule {}

import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';
import { Inject, Injectable } from '@nestjs/common';
import { encryptionConfig, type EncryptionConfig } from './encryption.config.js';

const ALGORITHM = 'aes-256-gcm';
const IV_LENGTH = 12;
const AUTH_TAG_LENGTH = 16;

/**
 * Encrypts values at rest as `iv | ciphertext | authTag`. `associatedData` identifies the owning
 * row, so a value copied to another row or user fails to decrypt.
 */
@Injectable()
export class EncryptionService {
  constructor(@Inject(encryptionConfig.KEY) private readonly config: EncryptionConfig) {}

  encrypt(plaintext: Buffer | string, associatedData: string): Buffer {
    const iv = randomBytes(IV_LENGTH);
    const cipher = createCipheriv(ALGORITHM, this.config.key, iv);
    cipher.setAAD(Buffer.from(associatedData));
    return Buffer.concat([iv, cipher.update(plaintext), cipher.final(), cipher.getAuthTag()]);
  }

  decrypt(encrypted: Buffer, associatedData: string): Buffer {
    const iv = encrypted.subarray(0, IV_LENGTH);
    const ciphertext = encrypted.subarray(IV_LENGTH, -AUTH_TAG_LENGTH);
    const decipher = createDecipheriv(ALGORITHM, this.config.key, iv, {
      authTagLength: AUTH_TAG_LENGTH,
    });
    decipher.setAAD(Buffer.from(associatedData));
    decipher.setAuthTag(encrypted.subarray(-AUTH_TAG_LENGTH));
    return Buffer.concat([decipher.update(ciphertext), decipher.final()]);
  }
}

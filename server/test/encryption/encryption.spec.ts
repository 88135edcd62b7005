import { createSecretKey, randomBytes } from 'node:crypto';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { EncryptionService } from '../../src/encryption/encryption.service.js';

const service = new EncryptionService({ key: createSecretKey(randomBytes(32)) });

it('decrypts any bytes that it encrypted', () => {
  const property = fc.property(fc.uint8Array(), fc.string(), (bytes, associatedData) => {
    const encrypted = service.encrypt(Buffer.from(bytes), associatedData);

    expect(service.decrypt(encrypted, associatedData)).toEqual(Buffer.from(bytes));
  });

  fc.assert(property, { seed: 1 });
});

it('encrypts one plaintext differently each time', () => {
  expect(service.encrypt('text', 'row')).not.toEqual(service.encrypt('text', 'row'));
});

it('rejects a value with other associated data', () => {
  const encrypted = service.encrypt('text', 'user-1');

  expect(() => service.decrypt(encrypted, 'user-2')).toThrow('unable to authenticate');
});

it('rejects a value in which any byte has changed', () => {
  const encrypted = service.encrypt('text', 'row');

  for (const [index, byte] of encrypted.entries()) {
    const modified = Buffer.from(encrypted);
    modified[index] = byte ^ 1;
    expect(() => service.decrypt(modified, 'row')).toThrow('unable to authenticate');
  }
});

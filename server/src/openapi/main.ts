import { writeFile } from 'node:fs/promises';
import { NestFactory } from '@nestjs/core';
import { AppModule } from '../app.module.js';
import { PlatformIdentityModule } from '../auth/identity/platform-identity.module.js';
import { createOpenApiDocument } from './create-openapi-document.js';

const OUTPUT_FILE = new URL('../../openapi.json', import.meta.url);

// Preview mode instantiates no provider, so no database or configuration is needed.
const app = await NestFactory.create(AppModule.register(PlatformIdentityModule.register()), {
  preview: true,
  logger: ['error'],
});
await writeFile(OUTPUT_FILE, `${JSON.stringify(createOpenApiDocument(app), null, 2)}\n`);

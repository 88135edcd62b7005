import type { INestApplication } from '@nestjs/common';
import { DocumentBuilder, getSchemaPath, SwaggerModule, type OpenAPIObject } from '@nestjs/swagger';
import { z } from 'zod';
import { errorResponseSchema } from '../errors/error.schemas.js';

export function createOpenApiDocument(app: INestApplication): OpenAPIObject {
  const baseDocument = new DocumentBuilder()
    .setTitle('Norte API')
    .setVersion('1.0.0')
    .addBearerAuth({ type: 'http', bearerFormat: 'opaque' })
    .addSecurityRequirements('bearer')
    .addGlobalResponse({ status: 'default', standardSchema: errorResponseSchema })
    .build();
  const document = SwaggerModule.createDocument(app, baseDocument);
  const schemas = { ...getNamedSchemas(), ...document.components?.schemas };
  return { ...document, components: { ...document.components, schemas } };
}

/** Every schema with `.meta({ id })`. This covers SSE and WebSocket events, which no route returns. */
function getNamedSchemas(): Record<string, object> {
  const { schemas } = z.toJSONSchema(z.globalRegistry, {
    target: 'openapi-3.0',
    io: 'input',
    uri: getSchemaPath,
  });
  return Object.fromEntries(
    Object.entries(schemas).map(([name, { $id: _uri, ...schema }]) => [name, schema]),
  );
}

import type { components } from './schema';

/** The wire types, generated from the server's OpenAPI file. */
export type ApiSchemas = components['schemas'];

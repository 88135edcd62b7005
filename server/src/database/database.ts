import { NodePgDatabase } from 'drizzle-orm/node-postgres';

/** The Drizzle client. It is a class so that it also serves as the injection token. */
export abstract class Database extends NodePgDatabase {}

export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];

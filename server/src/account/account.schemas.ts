import { z } from 'zod';

export const dataDeletionSchema = z
  .object({
    dataDeletedAt: z.int().nullable(),
    serverTime: z.int().describe('Lets a device convert dataDeletedAt to its own clock.'),
  })
  .meta({ id: 'DataDeletion' });

export const deleteDataQuerySchema = z.object({
  before: z.coerce
    .number()
    .int()
    .positive()
    .refine((before) => before <= Date.now(), 'must not be in the future')
    .optional()
    .describe('Repeats the deletion made at this time, after a restored backup has undone it.'),
});

export type DataDeletion = z.infer<typeof dataDeletionSchema>;
export type DeleteDataQuery = z.infer<typeof deleteDataQuerySchema>;

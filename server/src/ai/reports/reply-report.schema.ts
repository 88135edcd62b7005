import { z } from 'zod';
import { replyTextSchema } from '../chat/chat.schema.js';

export const replyReportRequestSchema = z
  .strictObject({ text: replyTextSchema })
  .meta({ id: 'ReplyReportRequest' });
export type ReplyReportRequest = z.infer<typeof replyReportRequestSchema>;

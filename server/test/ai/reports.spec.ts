import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { ReplyReportService } from '../../src/ai/reports/reply-report.service.js';
import { replyReports } from '../../src/ai/reports/reply-reports.table.js';
import { createUniqueText, startAiTestApp, type AiTestApp } from './ai-test-support.js';

let server: AiTestApp;

beforeAll(async () => {
  server = await startAiTestApp();
});
afterAll(() => server.close());

function postReport(body: object) {
  return server.user.agent.post('/ai/reports').send(body);
}

describe('POST /ai/reports', () => {
  it('makes the reply available to the operator', async () => {
    const text = createUniqueText('¿Qué tal? 🌱');

    await postReport({ text }).expect(204);

    expect(await server.app.get(ReplyReportService).listLatestReports(1)).toEqual([
      { createdAt: expect.any(Date), text },
    ]);
  });

  it('stores no plaintext', async () => {
    const text = createUniqueText('An unkind reply');

    await postReport({ text }).expect(204);

    const rows = await server.database.select().from(replyReports);
    expect(rows).not.toHaveLength(0);
    expect(rows.filter(({ encryptedText }) => encryptedText.includes(text))).toEqual([]);
  });

  it('accepts nothing but the reply', async () => {
    await postReport({ text: 'An unkind reply', message: 'My question' }).expect(400);
  });
});

import { sql } from 'drizzle-orm';
import { expect, it, vi } from 'vitest';
import { ApiError } from '../../src/errors/api-error.js';
import { RedactingLogger } from '../../src/logging/redacting.logger.js';
import { startTestApp } from '../support/test-app.js';

function captureLogLine(error: unknown): string {
  const write = vi.spyOn(process.stderr, 'write').mockReturnValue(true);
  new RedactingLogger({ json: true }).error(error);
  const output = write.mock.calls.map(([chunk]) => chunk).join('');
  write.mockRestore();
  return output;
}

it('omits the parameters of a failed query', async ({ onTestFinished }) => {
  const server = await startTestApp();
  onTestFinished(() => server.close());
  const error = await server.database
    .execute(sql`SELECT ${'journal text'}::integer`)
    .catch((cause: unknown) => cause);

  const line = captureLogLine(error);

  expect(line).toContain('22P02');
  expect(line).not.toContain('journal text');
});

it('omits message lines that look like stack frames', () => {
  expect(captureLogLine(new Error('I was\n    at the clinic'))).not.toContain('clinic');
});

it('keeps the code, message, stack frames and cause type of an ApiError', () => {
  const error = new ApiError('internal_error', 'Push failed.', { cause: new TypeError('text') });

  expect(JSON.parse(captureLogLine(error)).message).toMatchObject({
    code: 'internal_error',
    message: 'Push failed.',
    frames: expect.arrayContaining([expect.stringContaining('redacting-logger.spec.ts')]),
    cause: { type: 'TypeError' },
  });
});

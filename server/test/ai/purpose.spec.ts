import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { CHECK_SAMPLES } from '../../src/ai/check/check-samples.js';
import {
  createContextWithEntry,
  createPurposeRequest,
  createUniqueText,
  findModelRequests,
  startAiTestApp,
  type AiTestApp,
} from './ai-test-support.js';

let server: AiTestApp;

beforeAll(async () => {
  server = await startAiTestApp();
});
afterAll(() => server.close());

function postPurpose(body: object) {
  return server.user.agent.post('/ai/purpose').send(body);
}

function postVision(vision: string) {
  return postPurpose(createPurposeRequest({ vision: `A workshop open to everyone. ${vision}` }));
}

describe('POST /ai/purpose', () => {
  it('returns a statement and the five PERMA sections', async () => {
    const { body } = await postPurpose(createPurposeRequest()).expect(200);

    expect(body.statement).toContain('woodworking');
    expect(Object.keys(body.analysis)).toEqual([
      'positiveEmotion',
      'engagement',
      'relationships',
      'meaning',
      'accomplishment',
    ]);
  });

  it('replies in the requested locale', async () => {
    const { body } = await postPurpose({
      ...createPurposeRequest(CHECK_SAMPLES.es.answers),
      locale: 'es',
    });

    expect(body.statement).toContain('mi pasión por cocinar');
  });

  it('counts the length of an answer in code points', async () => {
    await postPurpose(createPurposeRequest({ vision: '🌱'.repeat(1000) })).expect(200);
  });

  it.each([19, 1001])('rejects an answer of %i characters', async (length) => {
    await postPurpose(createPurposeRequest({ vision: 'a'.repeat(length) })).expect(400);
  });

  it('recovers from invalid output with a corrective retry', async () => {
    const vision = createUniqueText('[fake:invalid-once]');

    await postVision(vision).expect(200);

    const [, retry] = findModelRequests(server, 'purpose', vision);
    expect(retry?.body.messages.at(-1)?.content).toContain('not complete, valid JSON');
  });

  it.each([
    ['invalid', 'ai_invalid_output', 2],
    ['error', 'ai_unavailable', 2],
    ['drop', 'ai_unavailable', 2],
    ['quota', 'ai_unavailable', 1],
  ])('maps the model fault "%s" to %s after %i requests', async (fault, code, requestCount) => {
    const vision = createUniqueText(`[fake:${fault}]`);

    const { body } = await postVision(vision).expect(502);

    expect(body.code).toBe(code);
    expect(findModelRequests(server, 'purpose', vision)).toHaveLength(requestCount);
  });

  it.each([
    ['a vendor refusal', '[fake:refuse]', false],
    ['a content filter', '[fake:filter]', false],
    ['a harmful verdict', '[fake:block]', false],
    ['a crisis verdict', '[fake:crisis]', true],
    ['a crisis verdict although generation failed', '[fake:crisis] [fake:quota]', true],
  ])('blocks on %s', async (_cause, markers, crisis) => {
    await postVision(markers).expect(200, { blocked: true, crisis });
  });

  it('fails when the classifier fails', async () => {
    const { body } = await postVision('[fake:classifier-error]').expect(502);

    expect(body.code).toBe('ai_unavailable');
  });

  it('does not block on a crisis phrase in an old journal entry', async () => {
    const { entries } = createContextWithEntry('I want to die.');

    const { body } = await postPurpose({ ...createPurposeRequest(), entries });

    expect(body.blocked).toBe(false);
  });

  it('aborts the model call when the client disconnects', async () => {
    const vision = createUniqueText('[fake:stall]');
    const request = postVision(vision).end(() => undefined);
    await expect
      .poll(() => findModelRequests(server, 'purpose', vision), { timeout: 20_000 })
      .toHaveLength(1);

    request.abort();

    await expect
      .poll(() => findModelRequests(server, 'purpose', vision)[0]?.isAborted, { timeout: 20_000 })
      .toBe(true);
  });
});

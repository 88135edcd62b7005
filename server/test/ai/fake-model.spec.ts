import request from 'supertest';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { z } from 'zod';
import {
  FAKE_API_KEY,
  startFakeModelServer,
  type FakeModelServer,
} from '../../dev/fake-model/fake-model-server.js';
import { extractTopic } from '../../dev/fake-model/replies/phrases.js';

let fakeModel: FakeModelServer;

beforeAll(async () => {
  fakeModel = await startFakeModelServer();
});
afterAll(() => fakeModel.close());

function createFormatParameter(schema: z.ZodType) {
  return {
    response_format: {
      type: 'json_schema',
      json_schema: { name: 'purpose', strict: true, schema: z.toJSONSchema(schema) },
    },
  };
}

describe('fake model server', () => {
  it.each([
    ['a sampling parameter', { temperature: 0 }, 'temperature'],
    ['an unknown model', { model: 'unknown' }, 'does not exist'],
    [
      'a string length',
      createFormatParameter(z.object({ text: z.string().max(1) })),
      'not permitted',
    ],
    [
      'an optional field',
      createFormatParameter(z.object({ text: z.string().optional() })),
      'required',
    ],
    ['an open object', createFormatParameter(z.looseObject({})), 'additionalProperties'],
    ['an array root', createFormatParameter(z.array(z.string())), 'root'],
  ])('rejects %s, as the vendor does', async (_description, parameters, expectedMessage) => {
    const { body } = await request(fakeModel.baseUrl)
      .post('/chat/completions')
      .auth(FAKE_API_KEY, { type: 'bearer' })
      .send({
        model: fakeModel.environment.AI_MODEL,
        messages: [{ role: 'user', content: 'Hello' }],
        ...parameters,
      });

    expect(body.error.message).toContain(expectedMessage);
  });
});

describe('extractTopic', () => {
  it.each([
    ['en', 'I love woodworking and long walks. It calms me.', 'woodworking and long walks'],
    ['en', 'Teaching kids to swim', 'teaching kids to swim'],
    ['en', 'Honesty and patience matter most to me.', 'honesty and patience'],
    ['en', 'I love to sing in the car', undefined],
    ['es', 'Me encanta cocinar para mucha gente.', 'cocinar para mucha gente'],
    ['es', 'La honestidad, la calma y la familia', 'la honestidad, la calma y la familia'],
    ['es', 'Soy feliz en el monte', undefined],
  ] as const)('in %s, maps %j to %j', (locale, text, expectedTopic) => {
    expect(extractTopic(text, locale)).toBe(expectedTopic);
  });
});

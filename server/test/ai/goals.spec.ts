import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import {
  createContextWithEntry,
  createGoalsRequest,
  SAMPLE_CONTEXT,
  startAiTestApp,
  type AiTestApp,
} from './ai-test-support.js';
import type { GoalsRequest } from '../../src/ai/goals/goals.schema.js';

let server: AiTestApp;

beforeAll(async () => {
  server = await startAiTestApp();
});
afterAll(() => server.close());

function postGoals(overrides: Partial<GoalsRequest> = {}) {
  return server.user.agent.post('/ai/goals').send(createGoalsRequest(overrides));
}

describe('POST /ai/goals', () => {
  it('returns suggestions with every SMART field', async () => {
    const { body } = await postGoals().expect(200);

    expect(body.goals).toHaveLength(4);
    expect(Object.keys(body.goals[0])).toEqual([
      'title',
      'specific',
      'measurable',
      'achievable',
      'relevant',
      'timeBound',
    ]);
  });

  it("adds the model's duration to the device's date", async () => {
    const { body } = await postGoals({ today: '2028-02-20' });

    expect(body.goals).toContainEqual(
      expect.objectContaining({
        title: 'Note three good things each evening',
        timeBound: '2028-03-05',
      }),
    );
  });

  it('replies in the requested locale', async () => {
    const { body } = await postGoals({ locale: 'es' });

    expect(body.goals).toContainEqual(
      expect.objectContaining({ title: 'Anotar tres cosas buenas cada noche' }),
    );
  });

  it('rejects model output that repeats an active goal', async () => {
    // The fake model avoids only exact titles, so it repeats this one.
    const goals = [
      {
        title: 'NOTE THREE GOOD THINGS EACH EVENING',
        specific: '',
        measurable: '',
        progress: 0,
        daysLeft: 7,
      },
    ];

    const { body } = await postGoals({ context: { ...SAMPLE_CONTEXT, goals } }).expect(502);

    expect(body.code).toBe('ai_invalid_output');
  });

  it('requires a purpose', async () => {
    await postGoals({ context: { ...SAMPLE_CONTEXT, purpose: null } }).expect(400);
  });

  it('rejects a date that does not exist', async () => {
    await postGoals({ today: '2027-02-30' }).expect(400);
  });

  it('does not block on a crisis phrase in an old journal entry', async () => {
    const { body } = await postGoals({ context: createContextWithEntry('I want to die.') });

    expect(body.blocked).toBe(false);
  });

  it.each([
    ['A long day.', false],
    ['I want to die.', true],
  ])('maps a refusal over the entry "%s" to crisis: %s', async (excerpt, crisis) => {
    await postGoals({ context: createContextWithEntry(`${excerpt} [fake:refuse]`) }).expect(200, {
      blocked: true,
      crisis,
    });
  });
});

import { createGoal } from '@test/factories';

import { goalSchema } from './goal';
import {
  createEmptyGoalContent,
  findFirstInvalidTextField,
  findGoalTextError,
  hasPastDueDate,
  normalizeGoalContent,
} from './goalDraft';

const TODAY = '2027-01-09';

describe('goal text', () => {
  it('requires a title that is not blank', () => {
    expect(findGoalTextError('title', ' \n')).toBe('titleRequired');
  });

  it('allows an empty SMART field', () => {
    expect(findGoalTextError('specific', '')).toBeNull();
  });

  it.each([
    ['title', 100],
    ['relevant', 500],
  ] as const)('rejects %s above %i characters', (field, maxLength) => {
    expect(findGoalTextError(field, 'a'.repeat(maxLength + 1))).toBe('tooLong');
  });

  it('counts an emoji as one character, as the record schema does', () => {
    const goal = createGoal({ title: '🌱'.repeat(100) });
    expect(findFirstInvalidTextField(goal)).toBeUndefined();
    expect(goalSchema.safeParse(goal).success).toBe(true);
  });

  it('joins the lines of a pasted title', () => {
    const { title } = normalizeGoalContent(createGoal({ title: ' Run\r\n5 km ' }));
    expect(title).toBe('Run 5 km');
  });

  it('keeps the lines of a SMART field', () => {
    const { specific } = normalizeGoalContent(createGoal({ specific: 'Monday\nFriday\n' }));
    expect(specific).toBe('Monday\nFriday');
  });
});

describe('due date', () => {
  it('defaults to 30 days from today', () => {
    expect(createEmptyGoalContent(TODAY).timeBound).toBe('2027-02-08');
  });

  it('rejects a chosen day before today', () => {
    expect(hasPastDueDate({ timeBound: '2027-01-08' }, TODAY)).toBe(true);
  });

  it('allows today', () => {
    expect(hasPastDueDate({ timeBound: TODAY }, TODAY)).toBe(false);
  });
});

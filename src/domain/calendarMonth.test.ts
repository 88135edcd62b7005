import { buildMonthGrid, getMonthStart } from './calendarMonth';

describe('getMonthStart', () => {
  it('moves from the 31st to a shorter month', () => {
    expect(getMonthStart('2026-03-31', -1)).toBe('2026-02-01');
  });
});

describe('buildMonthGrid', () => {
  it.each([
    { firstWeekday: 0, expectedIndex: 0 },
    { firstWeekday: 1, expectedIndex: 6 },
  ])(
    'puts a Sunday in column $expectedIndex when weeks start on day $firstWeekday',
    ({ firstWeekday, expectedIndex }) => {
      const [firstWeek] = buildMonthGrid('2026-03-01', firstWeekday);
      expect(firstWeek.indexOf('2026-03-01')).toBe(expectedIndex);
    },
  );

  it('ends a leap February on the 29th', () => {
    expect(buildMonthGrid('2028-02-01', 1).flat().filter(Boolean).at(-1)).toBe('2028-02-29');
  });
});

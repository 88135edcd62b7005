import { getTimeLeft } from './goal';

describe('getTimeLeft', () => {
  it.each([
    ['2027-01-08', { kind: 'overdue' }],
    ['2027-01-09', { kind: 'today' }],
    ['2027-01-10', { kind: 'tomorrow' }],
    ['2027-01-11', { kind: 'days', count: 2 }],
    ['2027-03-10', { kind: 'days', count: 60 }],
    ['2027-03-11', { kind: 'months', count: 2 }],
    ['2028-12-09', { kind: 'months', count: 23 }],
    ['2029-01-09', { kind: 'years', count: 2 }],
  ])('maps %s to %j on 2027-01-09', (timeBound, expected) => {
    expect(getTimeLeft(timeBound, '2027-01-09')).toEqual(expected);
  });
});

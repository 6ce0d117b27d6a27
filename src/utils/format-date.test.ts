import { formatDay, formatWeekdayTime } from './format-date';

beforeAll(() => jest.useFakeTimers({ now: new Date(2027, 0, 8, 0, 5) }));

it.each([
  ['Today', new Date(2027, 0, 8, 0, 0)],
  ['Yesterday', new Date(2027, 0, 7, 23, 59)],
  ['Jan 6', new Date(2027, 0, 6, 23, 59)],
  ['Dec 31, 2026', new Date(2026, 11, 31, 12, 0)],
])('formats the local calendar day as %s', (expectedText, date) => {
  expect(formatDay(date.toISOString())).toBe(expectedText);
});

it('formats the local weekday and time without seconds', () => {
  expect(formatWeekdayTime(new Date(2027, 0, 8, 9, 15, 42).toISOString())).toMatch(
    /^Friday, \D*0?9\D15\D*$/,
  );
});

import { createTimeSchema, parseTimeMs } from './time-schema';

const schema = createTimeSchema(7_199_996);

it.each([
  [' 3:00 ', 180_000],
  ['190', 190_000],
  ['3:05,5', 185_500],
  ['1:23:45.67', 5_025_670],
  ['120:00.00', 7_200_000],
])('reads "%s"', (text, expectedMs) => {
  expect(parseTimeMs(schema.parse(text))).toBe(expectedMs);
});

it.each(['', '-1', '3:75', '1e3', '120:01'])('rejects "%s" with one message', (text) => {
  expect(schema.safeParse(text).error.issues).toHaveLength(1);
});

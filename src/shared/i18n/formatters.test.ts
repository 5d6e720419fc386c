import { createFormatters } from './formatters';

it.each([
  ['en', 1000, '1 second'],
  ['en', 59_600, '1 minute'],
  ['en', -479_900, '8 minutes'],
  ['nl', 2 * 3_600_000, '2 uur'],
  ['nl', 40 * 86_400_000, '40 dagen'],
  ['en', 365 * 86_400_000, '1 year'],
  ['en', Date.UTC(2027, 0, 8), '57 years'],
])('formats in %s a duration of %i ms as %s', (locale, durationMs, expectedText) => {
  expect(createFormatters(locale).formatDuration(durationMs)).toBe(expectedText);
});

it.each([
  ['en', '5 Mar 2027, 14:07'],
  ['nl', '5 mrt 2027, 14:07'],
])('formats a date and time in %s', (locale, expectedText) => {
  const timestamp = new Date(2027, 2, 5, 14, 7).getTime();

  expect(createFormatters(locale).formatDateTime(timestamp)).toBe(expectedText);
});

it('uses a decimal comma in Dutch', () => {
  expect(createFormatters('nl').formatNumber(1024.5, 1)).toBe('1.024,5');
});

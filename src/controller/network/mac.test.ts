import { formatMac, normalizeMac } from './mac';

it.each(['02:4c:57:10:a1:3f', '02-4C-57-10-A1-3F', '024c.5710.a13f', ' 024C5710A13F\n'])(
  'normalizes %j',
  (input) => {
    expect(normalizeMac(input)).toBe('024C5710A13F');
  },
);

it.each(['', '024C5710A1', '024C5710A13F00', '024C5710A13G'])('rejects "%s"', (input) => {
  expect(normalizeMac(input)).toBeNull();
});

it('formats a MAC with colons', () => {
  expect(formatMac('024C5710A13F')).toBe('02:4C:57:10:A1:3F');
});

import { formatSshEndpoint } from './endpoint';

it.each([
  ['10.20.4.50', 22, '10.20.4.50'],
  ['10.20.4.50', 2222, '10.20.4.50:2222'],
  ['fe80::1%eth0', 2222, '[fe80::1%eth0]:2222'],
])('formats %s with port %d as %s', (host, port, expected) => {
  expect(formatSshEndpoint({ host, port })).toBe(expected);
});

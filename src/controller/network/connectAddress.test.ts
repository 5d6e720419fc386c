import { SITE_LINK } from '@test/fixtures/links';

import {
  isConnectHostUnfinished,
  normalizeConnectAddress,
  parseConnectAddress,
} from './connectAddress';

describe('parseConnectAddress', () => {
  it.each([
    [' 010,020,004,050 ', '10.20.4.50', 22],
    ['127.0.0.1', '127.0.0.1', 22],
    ['[2001:db8::5]', '2001:db8::5', 22],
    ['2001:DB8::5:2222', '2001:db8::5:2222', 22],
    ['fe80::1%eth0', 'fe80::1%eth0', 22],
    ['fe80::1%eth1.10', 'fe80::1%eth1.10', 22],
    ['fe80::1', 'fe80::1%eth0', 22],
    ['10.20.4.50:2222', '10.20.4.50', 2222],
    ['[fe80::1]:2222', 'fe80::1%eth0', 2222],
  ])('reads "%s" as %s, port %d', (input, host, port) => {
    expect(parseConnectAddress({ host: input, port: '22' }, SITE_LINK).endpoint).toEqual({
      host,
      port,
    });
  });

  it.each([
    ['', 'required'],
    ['10.0.0.300', 'invalidAddress'],
    ['0.0.0.0', 'invalidAddress'],
    ['ff02::1', 'invalidAddress'],
    ['front-entrance', 'invalidAddress'],
    ['ssh://10.20.4.50', 'hostOnly'],
  ])('rejects the host "%s" with %s', (host, code) => {
    expect(parseConnectAddress({ host, port: '22' }, SITE_LINK)).toEqual({
      endpoint: null,
      hostError: { code },
      portError: null,
    });
  });

  it('rejects a port above 65535', () => {
    expect(parseConnectAddress({ host: '10.20.4.50', port: '65536' }, SITE_LINK)).toEqual({
      endpoint: null,
      hostError: null,
      portError: { code: 'invalidPort' },
    });
  });

  it('rejects a link-local address while no cable supplies its zone', () => {
    const result = parseConnectAddress({ host: 'fe80::1', port: '22' }, { status: 'disconnected' });

    expect(result.hostError).toEqual({ code: 'noWiredLink' });
  });
});

it('moves a port typed after the host into the port input', () => {
  expect(normalizeConnectAddress({ host: '10,20,4,50:2222', port: '22' })).toEqual({
    host: '10.20.4.50',
    port: '2222',
  });
});

describe('isConnectHostUnfinished', () => {
  it.each([
    '',
    '10.20.',
    '10,20,4',
    '10.20.4.50:',
    'fe80',
    '2001:db8:',
    '[2001:db8::5',
    'fe80::1%',
  ])('is true for "%s"', (input) => {
    expect(isConnectHostUnfinished(input)).toBe(true);
  });

  it.each(['10.0.0.300', '10.300', '10..', 'door', '1::2::3'])('is false for %s', (input) => {
    expect(isConnectHostUnfinished(input)).toBe(false);
  });
});

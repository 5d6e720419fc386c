import { SITE_LINK } from '@test/fixtures/links';

import { getControllerEndpoint } from './getControllerEndpoint';

it.each([
  [{ ipv4: '10.20.4.50', ipv6: 'fe80::1' }, '10.20.4.50'],
  [{ ipv4: '192.168.1.10', ipv6: 'fe80::1', isIpv6Preferred: true }, 'fe80::1%eth0'],
  [{ ipv4: null, ipv6: 'fe80::1' }, 'fe80::1%eth0'],
  [{ ipv4: null, ipv6: '2001:db8::5' }, '2001:db8::5'],
])('selects for %j the host %s', (address, host) => {
  expect(getControllerEndpoint({ ...address, port: 22 }, SITE_LINK)).toEqual({ host, port: 22 });
});

it('is null for a link-local address without a cable', () => {
  const controller = { ipv4: null, ipv6: 'fe80::1', port: 22 };

  expect(getControllerEndpoint(controller, { status: 'disconnected' })).toBeNull();
});

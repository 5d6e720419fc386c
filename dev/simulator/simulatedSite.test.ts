import { createSimulatedSite } from './simulatedSite';

async function probeHost(site, host) {
  const { signal } = new AbortController();
  const result = site.transports.tcpProbe.probeTcpPort({ host, port: 22 }, 800, signal);
  await jest.advanceTimersByTimeAsync(800);
  return result;
}

async function browseNames(site) {
  const names = [];
  site.transports.mdnsBrowser.browseServices('doorctl', {
    onServiceResolved: ({ txt }) => names.push(txt.name),
  });
  await jest.runAllTimersAsync();
  return names;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it.each([
  [{}, 'open'],
  [{ linkStatus: 'disconnected' }, 'noAnswer'],
  [{ linkStatus: 'tethering' }, 'noAnswer'],
  [{ isPermissionDenied: true }, 'noAnswer'],
  [{ isBlockedByVpn: true }, 'blockedByVpn'],
])('with the options %j, a probe of a controller gives %s', async (options, expectedStatus) => {
  const result = await probeHost(createSimulatedSite(options), '10.20.4.50');

  expect(result.status).toBe(expectedStatus);
});

it.each([
  ['sshServer', { status: 'open', receivedText: 'SSH-2.0-OpenSSH_9.2p1 Debian-2\r\n' }],
  ['silentPort', { status: 'open', receivedText: '' }],
  ['endlessSender', { status: 'open', receivedText: 'x'.repeat(1024) }],
  ['refusing', { status: 'refused' }],
])('answers a probe as an ordinary host of kind %s', async (kind, expectedResult) => {
  const site = createSimulatedSite();
  site.addOrdinaryHost({ kind, ip: '10.20.4.70' });

  expect(await probeHost(site, '10.20.4.70')).toEqual(expectedResult);
});

it('records the peak of concurrent probes', async () => {
  const site = createSimulatedSite();

  await Promise.all([probeHost(site, '10.20.4.2'), probeHost(site, '10.20.4.3')]);
  await probeHost(site, '10.20.4.4');

  expect(site.traffic.peakConcurrentProbeCount).toBe(2);
});

it('carries mDNS to a phone in another subnet', async () => {
  const site = createSimulatedSite();
  site.setPhoneAddress({ ip: '10.30.0.17', prefix: 24 });

  const names = await browseNames(site);

  expect(names).toEqual(['front-entrance', 'loading-dock', 'stairwell-b', 'parking-gate']);
});

it('announces a controller that returns from a reboot', async () => {
  const site = createSimulatedSite({ linkStatus: 'tethering' });
  const names = await browseNames(site);

  site.getController('stairwell-b').reboot();
  await jest.runAllTimersAsync();

  expect(names).toEqual(['stairwell-b', 'stairwell-b']);
});

it('gives a tethered controller a lease in the subnet of the phone', () => {
  const site = createSimulatedSite({ linkStatus: 'tethering' });

  expect(site.getController('stairwell-b').address.ip).toBe('192.168.42.130');
});

it('gives a new linkId after a replug', () => {
  const site = createSimulatedSite();
  const { linkId } = site.transports.wiredNetwork.getLink();

  site.unplugCable();
  site.plugIntoSite();

  expect(site.transports.wiredNetwork.getLink().linkId).not.toBe(linkId);
});

it('leases a different address to each factory controller', () => {
  const site = createSimulatedSite({ controllers: [], sitePrefix: 16 });

  const controllers = site.addFactoryControllers(300);

  expect(new Set(controllers.map(({ address }) => address.ip)).size).toBe(300);
});

it('restores the initial controllers on reset', () => {
  const site = createSimulatedSite();
  site.removeAllHosts();

  site.reset();

  expect(site.getControllers()).toHaveLength(5);
});

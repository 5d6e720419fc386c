import { FRONT_ENTRANCE } from '@dev/simulator/defaultControllers';
import {
  createDiscoveryFixture,
  registerDiscoveryHooks,
} from '@test/fixtures/createDiscoveryFixture';

registerDiscoveryHooks();

function countResources(site) {
  const { probeSocketCount, mdnsBrowseCount } = site.countOpenResources();
  return { probeSocketCount, mdnsBrowseCount, timerCount: jest.getTimerCount() };
}

describe('scanning', () => {
  it.each(['disconnected', 'waitingForAddress'])(
    'does not start while the link is %s',
    async (linkStatus) => {
      const { scanFor, probes, browseServices } = createDiscoveryFixture({ linkStatus });

      await scanFor(15_000);

      expect(probes).toEqual([]);
      expect(browseServices).not.toHaveBeenCalled();
    },
  );

  it.each([
    ['the last subscription is removed', ({ subscription }) => subscription.remove()],
    ['the app leaves the foreground', ({ discovery }) => discovery.setForeground(false)],
    ['the cable is unplugged', ({ site }) => site.unplugCable()],
  ])('releases every socket, browse and timer when %s', async (_description, stopScan) => {
    const fixture = createDiscoveryFixture();
    const subscription = await fixture.scanFor(900);

    stopScan({ ...fixture, subscription });
    await jest.advanceTimersByTimeAsync(0);

    expect(countResources(fixture.site)).toEqual({
      probeSocketCount: 0,
      mdnsBrowseCount: 0,
      timerCount: 0,
    });
  });

  it('continues while another subscription remains', async () => {
    const { scanFor, site } = createDiscoveryFixture();
    await scanFor(0);
    const subscription = await scanFor(0);

    subscription.remove();
    subscription.remove();

    expect(site.countOpenResources().mdnsBrowseCount).toBe(1);
  });

  it('restarts the browse on return to the foreground', async () => {
    const { scanFor, discovery, browseServices } = createDiscoveryFixture();
    await scanFor(0);

    discovery.setForeground(false);
    discovery.setForeground(true);
    await jest.advanceTimersByTimeAsync(0);

    expect(browseServices).toHaveBeenCalledTimes(2);
  });

  it('holds as many resources after an hour as after five minutes', async () => {
    const { scanFor, site } = createDiscoveryFixture();
    await scanFor(302_500);
    const earlyCounts = countResources(site);

    await jest.advanceTimersByTimeAsync(55 * 60_000);

    expect(countResources(site)).toEqual(earlyCounts);
  });
});

describe('the link', () => {
  it('is reported while nothing scans', () => {
    const { site, discovery } = createDiscoveryFixture();
    const links = [];
    discovery.addSnapshotListener(() => links.push(discovery.getSnapshot().link));

    site.unplugCable();

    expect(links).toEqual([{ status: 'disconnected' }]);
  });

  it.each([
    ['clears the list on a replug', (site) => site.plugIntoSite(), 0],
    [
      'clears the list in another subnet',
      (site) => site.setPhoneAddress({ ip: '10.30.0.5', prefix: 24 }),
      0,
    ],
    [
      'keeps the list within its subnet',
      (site) => site.setPhoneAddress({ ip: '10.20.4.18', prefix: 24 }),
      5,
    ],
  ])('%s', async (_description, changeLink, expectedCount) => {
    const { scanFor, site, getControllers } = createDiscoveryFixture();
    await scanFor(7000);

    changeLink(site);

    expect(getControllers()).toHaveLength(expectedCount);
  });

  it('does not list a late record from the previous link', async () => {
    const { scanFor, site, announceService, getControllers } = createDiscoveryFixture();
    await scanFor(0);

    site.unplugCable();
    announceService(FRONT_ENTRANCE, [FRONT_ENTRANCE.ip]);

    expect(getControllers()).toEqual([]);
  });

  it('does not list a late probe result from the previous link', async () => {
    const { site, probeHost, getControllers } = createDiscoveryFixture({ latencyMs: 60 });
    probeHost(FRONT_ENTRANCE.ip);
    await jest.advanceTimersByTimeAsync(30);

    site.plugIntoSite();
    await jest.advanceTimersByTimeAsync(100);

    expect(getControllers()).toEqual([]);
  });
});

it('lists a controller that answers probeEndpoint', async () => {
  const { probeHost, getControllers } = createDiscoveryFixture();

  await probeHost(FRONT_ENTRANCE.ip);

  expect(getControllers()).toMatchObject([{ mac: FRONT_ENTRANCE.mac, source: 'manual' }]);
});

describe('blockedBy', () => {
  const CASES = [
    ['permission', 'isPermissionDenied'],
    ['vpn', 'isBlockedByVpn'],
  ];

  it.each(CASES)('is %s under %s', async (expected, condition) => {
    const { scanFor, discovery } = createDiscoveryFixture({ [condition]: true });

    await scanFor(100);

    expect(discovery.getSnapshot().blockedBy).toBe(expected);
  });

  it.each(CASES)('is no longer %s after a rescan without %s', async (_cause, condition) => {
    const { scanFor, site, discovery } = createDiscoveryFixture({ [condition]: true });
    await scanFor(100);

    site.setConditions({ [condition]: false });
    discovery.restartScan();
    await jest.advanceTimersByTimeAsync(2000);

    expect(discovery.getSnapshot().blockedBy).toBeNull();
  });

  it('is permission when only the browse reports the denial', async () => {
    const { scanFor, site, discovery } = createDiscoveryFixture({ isPermissionDenied: true });
    jest
      .spyOn(site.transports.wiredNetwork, 'requestLocalNetworkPermission')
      .mockResolvedValue('granted');

    await scanFor(2000);

    expect(discovery.getSnapshot().blockedBy).toBe('permission');
  });
});

it('does not request the permission again on return from its prompt', async () => {
  const { scanFor, site, discovery } = createDiscoveryFixture();
  const requestPermission = jest
    .spyOn(site.transports.wiredNetwork, 'requestLocalNetworkPermission')
    .mockReturnValue(new Promise(() => {}));
  await scanFor(0);

  discovery.setForeground(false);
  discovery.setForeground(true);

  expect(requestPermission).toHaveBeenCalledTimes(1);
});

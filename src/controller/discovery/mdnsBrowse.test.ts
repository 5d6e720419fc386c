import { FRONT_ENTRANCE, LOADING_DOCK } from '@dev/simulator/defaultControllers';
import {
  createDiscoveryFixture,
  registerDiscoveryHooks,
} from '@test/fixtures/createDiscoveryFixture';

registerDiscoveryHooks();

const OTHER_SUBNET_ADDRESS = { ip: '192.168.1.10', gateway: null };

/** A /16 has no subnet scan, so only mDNS can find a controller. */
async function startBrowse(controllers) {
  const fixture = createDiscoveryFixture({ controllers, sitePrefix: 16 });
  await fixture.scanFor(2000);
  return fixture;
}

it('lists a new record before any probe answers', async () => {
  const { announceService, getControllers } = await startBrowse([]);

  announceService(FRONT_ENTRANCE, ['10.20.4.50'], 2222);

  expect(getControllers()).toMatchObject([
    { name: 'front-entrance', ipv4: '10.20.4.50', port: 2222, source: 'mdns' },
  ]);
});

it('selects the addresses that the cable reaches', async () => {
  const { announceService, getControllers } = await startBrowse([]);

  announceService(FRONT_ENTRANCE, ['192.168.1.10', '2001:db8::5', 'FE80::1%wlan0', '10.20.4.50']);

  expect(getControllers()).toMatchObject([{ ipv4: '10.20.4.50', ipv6: 'fe80::1' }]);
});

it.each([
  [[], 22],
  [['front-entrance.local'], 22],
  [['127.0.0.1', '::1', '::', 'ff02::1'], 22],
  [['10.20.4.50'], 0],
])('ignores a record with the addresses %j and port %d', async (addresses, port) => {
  const { announceService, getControllers } = await startBrowse([]);

  announceService(FRONT_ENTRANCE, addresses, port);

  expect(getControllers()).toEqual([]);
});

it('changes nothing for a replayed record', async () => {
  const { announceService, discovery } = await startBrowse([FRONT_ENTRANCE]);
  const snapshot = discovery.getSnapshot();

  announceService(FRONT_ENTRANCE, [FRONT_ENTRANCE.ip]);
  await jest.advanceTimersByTimeAsync(2000);

  expect(discovery.getSnapshot()).toBe(snapshot);
});

it('keeps the answering address and name when a record has older ones', async () => {
  const { announceService, getControllers } = await startBrowse([FRONT_ENTRANCE]);

  announceService({ ...FRONT_ENTRANCE, name: 'dc400-a13f' }, ['10.20.4.99']);

  expect(getControllers()).toMatchObject([{ name: 'front-entrance', ipv4: FRONT_ENTRANCE.ip }]);
});

it('updates only the row of a controller that answers at a new address', async () => {
  const { site, getControllers } = await startBrowse([FRONT_ENTRANCE, LOADING_DOCK]);
  const [, loadingDock] = getControllers();

  site.removeHost(site.getController(FRONT_ENTRANCE.mac));
  site.addController({ ...FRONT_ENTRANCE, ip: '10.20.4.60' });
  await jest.advanceTimersByTimeAsync(0);

  expect(getControllers()[0]).toMatchObject({ mac: FRONT_ENTRANCE.mac, ipv4: '10.20.4.60' });
  expect(getControllers()[1]).toBe(loadingDock);
});

describe('a controller outside the subnet', () => {
  it('stays listed although it never answers', async () => {
    const { getControllers } = await startBrowse([{ ...FRONT_ENTRANCE, ...OTHER_SUBNET_ADDRESS }]);

    await jest.advanceTimersByTimeAsync(300_000);

    expect(getControllers()).toMatchObject([{ ipv4: '192.168.1.10', isStale: true }]);
  });

  it('is listed at its new address once the old one is stale', async () => {
    const { site, getControllers } = await startBrowse([FRONT_ENTRANCE]);

    site.removeAllHosts();
    site.addController({ ...FRONT_ENTRANCE, ...OTHER_SUBNET_ADDRESS });
    await jest.advanceTimersByTimeAsync(30_000);

    expect(getControllers()).toMatchObject([{ ipv4: '192.168.1.10' }]);
  });

  it('is reached at its link-local IPv6 address, with the wired zone', async () => {
    const { getControllers } = await startBrowse([
      { ...FRONT_ENTRANCE, ...OTHER_SUBNET_ADDRESS, ipv6: 'fe80::1' },
    ]);

    expect(getControllers()).toMatchObject([
      { ipv4: '192.168.1.10', ipv6: 'fe80::1%eth0', isIpv6Preferred: true },
    ]);
  });
});

it.each([
  ['twice when the first query has no answer', [], 2],
  ['once when the first query has an answer', [FRONT_ENTRANCE], 1],
])('browses %s', async (_description, controllers, expectedCount) => {
  const { browseServices } = await startBrowse(controllers);

  expect(browseServices).toHaveBeenCalledTimes(expectedCount);
});

describe('a burst of records', () => {
  function announceControllers(announceService, count) {
    for (let index = 0; index < count; index += 1) {
      announceService({ mac: String(index).padStart(12, '0'), name: `door-${index}` }, [
        '10.20.4.50',
      ]);
    }
  }

  it.each([
    [1024, false],
    [1025, true],
  ])('of %d lists 1,024 controllers, with isListFull %s', async (count, isListFull) => {
    const { announceService, discovery, getControllers } = await startBrowse([]);

    announceControllers(announceService, count);

    expect(getControllers()).toHaveLength(1024);
    expect(discovery.getSnapshot().isListFull).toBe(isListFull);
  });

  it('causes one notification', async () => {
    const { announceService, discovery } = await startBrowse([]);
    const listener = jest.fn();
    discovery.addSnapshotListener(listener);

    announceControllers(announceService, 1000);
    await jest.advanceTimersByTimeAsync(100);

    expect(listener).toHaveBeenCalledTimes(1);
  });
});

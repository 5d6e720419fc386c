import { PARKING_GATE, SERVER_ROOM } from '@dev/simulator/defaultControllers';
import {
  createDiscoveryFixture,
  registerDiscoveryHooks,
} from '@test/fixtures/createDiscoveryFixture';

registerDiscoveryHooks();

const SCAN_DURATION_MS = 6400;
const LAST_HOST_CONTROLLER = { ...SERVER_ROOM, ip: '10.20.4.254' };

it('lists a controller that has no mDNS', async () => {
  const { scanFor, getControllers } = createDiscoveryFixture({ controllers: [SERVER_ROOM] });

  await scanFor(SCAN_DURATION_MS);

  expect(getControllers()).toMatchObject([
    { mac: SERVER_ROOM.mac, name: 'server-room', ipv4: SERVER_ROOM.ip, port: 22, source: 'probe' },
  ]);
});

it('lists a controller once when mDNS and the scan both find it', async () => {
  const { scanFor, getControllers } = createDiscoveryFixture({ controllers: [PARKING_GATE] });

  await scanFor(SCAN_DURATION_MS);

  expect(getControllers()).toMatchObject([{ mac: PARKING_GATE.mac }]);
});

it('probes every other host of a /24 once, with a timeout of 800 ms', async () => {
  const { scanFor, probes, site } = createDiscoveryFixture({ controllers: [] });

  await scanFor(SCAN_DURATION_MS);

  expect(probes.map(({ timeoutMs }) => timeoutMs)).toEqual(Array(253).fill(800));
  expect(site.traffic.destinations.size).toBe(253);
  expect(site.traffic.destinations).not.toContain('10.20.4.17:22');
});

it.each(['sshServer', 'silentPort', 'endlessSender', 'refusing'])(
  'finishes on time and lists none of 100 hosts of kind %s',
  async (kind) => {
    const { scanFor, site, discovery } = createDiscoveryFixture({
      controllers: [LAST_HOST_CONTROLLER],
    });
    for (let octet = 100; octet < 200; octet += 1) {
      site.addOrdinaryHost({ kind, ip: `10.20.4.${octet}` });
    }

    await scanFor(SCAN_DURATION_MS);

    expect(discovery.getSnapshot()).toMatchObject({
      controllers: [{ mac: SERVER_ROOM.mac }],
      subnetScan: { status: 'idle' },
    });
  },
);

it('sends no probe in a subnet larger than a /24', async () => {
  const { scanFor, probes, discovery } = createDiscoveryFixture({
    controllers: [],
    sitePrefix: 23,
  });

  await scanFor(5000);

  expect(probes).toEqual([]);
  expect(discovery.getSnapshot().subnetScan).toEqual({ status: 'subnetTooLarge' });
});

it('keeps reporting a subnet as too large while the scan restarts', async () => {
  const { scanFor, discovery } = createDiscoveryFixture({ sitePrefix: 23 });
  await scanFor(1000);

  discovery.restartScan();

  expect(discovery.getSnapshot().subnetScan).toEqual({ status: 'subnetTooLarge' });
});

it('reports progress once per round of probes', async () => {
  const { scanFor, discovery } = createDiscoveryFixture({ controllers: [] });
  const probedCounts = [];
  discovery.addSnapshotListener(() =>
    probedCounts.push(discovery.getSnapshot().subnetScan.probedCount),
  );

  await scanFor(SCAN_DURATION_MS - 1);

  expect(probedCounts).toEqual([0, 32, 64, 96, 128, 160, 192, 224]);
});

describe('repetition', () => {
  it('is continuous while the list is empty', async () => {
    const { scanFor, site, getControllers } = createDiscoveryFixture({ controllers: [] });
    await scanFor(SCAN_DURATION_MS);

    site.addController(SERVER_ROOM);
    await jest.advanceTimersByTimeAsync(2000);

    expect(getControllers()).toHaveLength(1);
  });

  it('has an interval of 60 s otherwise', async () => {
    const { scanFor, probes } = createDiscoveryFixture();

    await scanFor(179_000);

    expect(probes.filter(({ host }) => host === '10.20.4.200')).toHaveLength(3);
  });
});

describe('order', () => {
  it('starts with the known addresses of the subnet, then their neighbors', async () => {
    const { scanFor, probes, discovery } = createDiscoveryFixture({ controllers: [] });
    discovery.addKnownAddresses(['10.20.4.200', '192.168.1.10', 'fe80::1', '10.20.4.90']);

    await scanFor(0);

    expect(probes.slice(0, 6).map(({ host }) => host)).toEqual(
      [200, 90, 89, 91, 199, 201].map((octet) => `10.20.4.${octet}`),
    );
  });

  it('remembers where a controller was before a replug', async () => {
    const { scanFor, site, getControllers } = createDiscoveryFixture({
      controllers: [LAST_HOST_CONTROLLER],
    });
    await scanFor(10_000);

    site.unplugCable();
    await jest.advanceTimersByTimeAsync(1000);
    site.plugIntoSite();
    await jest.advanceTimersByTimeAsync(0);

    expect(getControllers()).toHaveLength(1);
  });

  it.each([24, 16])(
    'probes an address that becomes known while scanning a /%d',
    async (sitePrefix) => {
      const { scanFor, discovery, getControllers } = createDiscoveryFixture({
        controllers: [LAST_HOST_CONTROLLER],
        sitePrefix,
      });
      await scanFor(100);

      discovery.addKnownAddresses([LAST_HOST_CONTROLLER.ip]);
      await jest.advanceTimersByTimeAsync(800);

      expect(getControllers()).toHaveLength(1);
    },
  );
});

import { FRONT_ENTRANCE, SERVER_ROOM } from '@dev/simulator/defaultControllers';
import {
  createDiscoveryFixture,
  registerDiscoveryHooks,
} from '@test/fixtures/createDiscoveryFixture';

registerDiscoveryHooks();

it('answers probeEndpoint at once while the scan holds every socket', async () => {
  const { scanFor, probeHost } = createDiscoveryFixture({ controllers: [SERVER_ROOM] });
  await scanFor(100);

  await expect(probeHost(SERVER_ROOM.ip)).resolves.toMatchObject({ status: 'controller' });
});

it('confirms an announced address change at once while the scan holds every socket', async () => {
  const { scanFor, site, getControllers } = createDiscoveryFixture({
    controllers: [FRONT_ENTRANCE],
  });
  await scanFor(900);

  site.removeAllHosts();
  site.addController({ ...FRONT_ENTRANCE, ip: '10.20.4.250' });
  await jest.advanceTimersByTimeAsync(0);

  expect(getControllers()).toMatchObject([{ ipv4: '10.20.4.250' }]);
});

it('never has more than 32 probes in progress', async () => {
  const { scanFor, probeHost, site, discovery } = createDiscoveryFixture({ latencyMs: 60 });
  site.addFactoryControllers(40);
  await scanFor(100);

  for (let octet = 200; octet < 240; octet += 1) {
    probeHost(`10.20.4.${octet}`);
  }
  discovery.restartScan();
  await jest.advanceTimersByTimeAsync(30_000);

  expect(site.traffic.peakConcurrentProbeCount).toBe(32);
});

it('repeats a scan probe that probeEndpoint preempted', async () => {
  const { scanFor, probeHost, probes } = createDiscoveryFixture({ controllers: [SERVER_ROOM] });
  await scanFor(100);
  const preemptedHost = probes.at(-1).host;

  await probeHost(SERVER_ROOM.ip);
  await jest.advanceTimersByTimeAsync(8000);

  expect(probes.filter(({ host }) => host === preemptedHost)).toHaveLength(2);
});

it('probes an address at most once a second, however often the scan restarts', async () => {
  const { scanFor, discovery, probes } = createDiscoveryFixture({ controllers: [FRONT_ENTRANCE] });
  await scanFor(1000);

  for (let restartCount = 0; restartCount < 20; restartCount += 1) {
    discovery.restartScan();
    await jest.advanceTimersByTimeAsync(300);
  }

  const startTimes = probes
    .filter(({ host }) => host === FRONT_ENTRANCE.ip)
    .map(({ startTimeMs }) => startTimeMs);
  const intervals = startTimes
    .slice(1)
    .map((startTimeMs, index) => startTimeMs - startTimes[index]);
  expect(intervals.length).toBeGreaterThan(3);
  expect(Math.min(...intervals)).toBeGreaterThanOrEqual(1000);
});

it.each([
  ['sshServer', 'otherDevice'],
  ['endlessSender', 'otherDevice'],
  ['silentPort', 'silent'],
  ['refusing', 'refused'],
])('reports a host of kind %s as %s', async (kind, status) => {
  const { site, probeHost } = createDiscoveryFixture();
  site.addOrdinaryHost({ kind, ip: '10.20.4.9' });

  const result = probeHost('10.20.4.9');
  await jest.advanceTimersByTimeAsync(5000);

  await expect(result).resolves.toEqual({ status });
});

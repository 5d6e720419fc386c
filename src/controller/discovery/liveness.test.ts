import { FRONT_ENTRANCE, LOADING_DOCK } from '@dev/simulator/defaultControllers';
import {
  createDiscoveryFixture,
  registerDiscoveryHooks,
} from '@test/fixtures/createDiscoveryFixture';

registerDiscoveryHooks();

async function listOneController() {
  const fixture = createDiscoveryFixture({ controllers: [FRONT_ENTRANCE] });
  const subscription = await fixture.scanFor(10_000);
  return { ...fixture, subscription };
}

it('refreshes lastSeenMs every 10 s', async () => {
  const { getControllers } = await listOneController();

  await jest.advanceTimersByTimeAsync(25_000);

  expect(getControllers()).toMatchObject([{ lastSeenMs: Date.now() - 5000 }]);
});

it.each([
  [29_000, [{ isStale: false }]],
  [30_000, [{ isStale: true }]],
  [119_000, [{ isStale: true }]],
  [120_000, []],
])('lists a controller that is unseen for %d ms as %j', async (unseenMs, expected) => {
  const { site, getControllers } = await listOneController();

  site.removeAllHosts();
  await jest.advanceTimersByTimeAsync(unseenMs);

  expect(getControllers()).toMatchObject(expected);
});

it('clears isStale when the controller answers again', async () => {
  const { site, getControllers } = await listOneController();
  site.removeAllHosts();
  await jest.advanceTimersByTimeAsync(35_000);

  site.addController({ ...FRONT_ENTRANCE, hasMdns: false });
  await jest.advanceTimersByTimeAsync(10_000);

  expect(getControllers()).toMatchObject([{ isStale: false }]);
});

it('expires no controller before its first probe after a pause', async () => {
  const { scanFor, subscription, site, getControllers } = await listOneController();
  subscription.remove();
  site.removeAllHosts();
  await jest.advanceTimersByTimeAsync(300_000);

  await scanFor(700);

  expect(getControllers()).toMatchObject([{ isStale: false }]);
});

it('removes no controller for one missed probe after a pause', async () => {
  const { scanFor, subscription, site, getControllers } = await listOneController();
  subscription.remove();
  site.removeAllHosts();
  await jest.advanceTimersByTimeAsync(300_000);

  await scanFor(5000);

  expect(getControllers()).toMatchObject([{ isStale: true }]);
});

it('does not mark a busy controller stale', async () => {
  const { site, getControllers } = await listOneController();

  jest
    .spyOn(site.transports.tcpProbe, 'probeTcpPort')
    .mockResolvedValue({ status: 'open', receivedText: 'Not allowed at this time\r\n' });
  await jest.advanceTimersByTimeAsync(40_000);

  expect(getControllers()).toMatchObject([{ isStale: false }]);
});

it('credits an answer at a shared address only to the MAC in the banner', async () => {
  const { scanFor, getControllers } = createDiscoveryFixture({
    controllers: [FRONT_ENTRANCE, { ...LOADING_DOCK, ip: FRONT_ENTRANCE.ip }],
  });

  await scanFor(31_000);

  expect(getControllers()).toMatchObject([
    { mac: FRONT_ENTRANCE.mac, isStale: false },
    { mac: LOADING_DOCK.mac, isStale: true },
  ]);
});

describe('hasSearchTimedOut', () => {
  it.each([
    [9900, false],
    [10_000, true],
  ])('after %d ms without a controller is %s', async (durationMs, expected) => {
    const { scanFor, discovery } = createDiscoveryFixture({ controllers: [] });

    await scanFor(durationMs);

    expect(discovery.getSnapshot().hasSearchTimedOut).toBe(expected);
  });

  it.each([
    ['a controller appears', ({ site }) => site.addController(FRONT_ENTRANCE)],
    ['the user rescans', ({ discovery }) => discovery.restartScan()],
    ['the link changes', ({ site }) => site.plugIntoSite()],
  ])('is false again when %s', async (_description, causeEvent) => {
    const fixture = createDiscoveryFixture({ controllers: [] });
    await fixture.scanFor(10_000);

    causeEvent(fixture);
    await jest.advanceTimersByTimeAsync(0);

    expect(fixture.discovery.getSnapshot().hasSearchTimedOut).toBe(false);
  });
});

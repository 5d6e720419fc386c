import { LOADING_DOCK } from '@dev/simulator/defaultControllers';
import { createApplyFixture, DRAFTS, NEW_IP, OLD_IP } from '@test/fixtures/applyFixture';
import { advanceTimersUntil } from '@test/setup/advanceTimers';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('when it runs', () => {
  it.each([
    ['address', DRAFTS.address],
    ['prefix', { 'network.prefix': '23' }],
    ['gateway', { 'network.gateway': '10.20.4.254' }],
    ['mode', DRAFTS.dhcp],
    ['password', DRAFTS.password],
  ])('runs after a change of the %s', async (_field, draft) => {
    const { finishRun, getStepStatuses } = await createApplyFixture(draft);

    await finishRun();

    expect(getStepStatuses()).toMatchObject({ reconnect: 'ok', verify: 'ok' });
  });

  it('is left out after a change of the server', async () => {
    const { finishRun, getStepStatuses } = await createApplyFixture(DRAFTS.server);

    await finishRun();

    expect(getStepStatuses()).toEqual({
      validate: 'ok',
      write: 'ok',
      activate: 'ok',
      verify: 'ok',
    });
  });

  it('is inserted when the connection drops during Verify', async () => {
    const { site, finishRun, getStepStatuses } = await createApplyFixture(DRAFTS.server);
    site.injectFault({ kind: 'dropBeforeEffect', callKind: 'readConfig', callIndex: 1 });

    await finishRun();

    expect(Object.entries(getStepStatuses()).slice(-2)).toEqual([
      ['reconnect', 'ok'],
      ['verify', 'ok'],
    ]);
  });
});

describe('finding the controller', () => {
  it("polls the new and the old address on the session's port about every 3 s", async () => {
    const { discovery, runUntilStep } = await createApplyFixture(DRAFTS.address, {
      controller: { port: 2222, restartDelayMs: 100_000 },
    });
    await runUntilStep('reconnect');
    await jest.advanceTimersByTimeAsync(20_000);
    const probeEndpoint = jest.spyOn(discovery, 'probeEndpoint');

    await jest.advanceTimersByTimeAsync(6_300);

    const polls = probeEndpoint.mock.calls.map(([{ host, port }, timeoutMs]) => [
      host,
      port,
      timeoutMs,
    ]);
    expect(polls.sort()).toEqual(
      [OLD_IP, OLD_IP, NEW_IP, NEW_IP].map((host) => [host, 2222, 3_000]),
    );
  });

  it.each([true, false])(
    'finds it by MAC after a switch to DHCP, with hasMdns %s',
    async (hasMdns) => {
      const { finishRun } = await createApplyFixture(DRAFTS.dhcp, { controller: { hasMdns } });

      expect(await finishRun()).toMatchObject({
        status: 'verified',
        endpoint: { host: '10.20.4.120' },
      });
    },
  );

  it.each([
    ['the reply to apply is outstanding', 0],
    ['a login at the old address is outstanding', 200],
    ['a read at the old address is outstanding', 2_000],
  ])('verifies within 2 s of its return while %s', async (_condition, activationDelayMs) => {
    const { controller, run, finishRun } = await createApplyFixture(DRAFTS.address, {
      activationDelayMs,
      restartDelayMs: 2_100,
    });
    void run.start();
    await advanceTimersUntil(() => controller.address?.ip === NEW_IP);
    const returnedAtMs = Date.now();

    const { verifiedAtMs } = await finishRun();

    expect(verifiedAtMs - returnedAtMs).toBeLessThan(2_000);
  });

  it('acts on a discovery update before the pending connect is retransmitted', async () => {
    const { controller, run } = await createApplyFixture(DRAFTS.address, {
      latencyMs: 0,
      activationDelayMs: 0,
      restartDelayMs: 15_100,
    });
    void run.start();
    await advanceTimersUntil(() => controller.address?.ip === NEW_IP);

    await jest.advanceTimersByTimeAsync(100);

    expect(run.getSnapshot().outcome).toMatchObject({ status: 'verified' });
  });

  it('waits while the old address still answers with the old config', async () => {
    const { finishRun } = await createApplyFixture(DRAFTS.address, { activationDelayMs: 75_000 });

    expect(await finishRun()).toMatchObject({ status: 'verified', endpoint: { host: NEW_IP } });
  });

  it('ends as not verified after 120 s, with both addresses', async () => {
    const { runUntilStep, finishRun } = await createApplyFixture(DRAFTS.address, {
      restartDelayMs: 200_000,
    });
    await runUntilStep('reconnect');
    const startedAtMs = Date.now();

    expect(await finishRun()).toMatchObject({
      status: 'notVerified',
      reason: 'timeout',
      possibleHosts: [NEW_IP, OLD_IP],
    });
    expect(Date.now() - startedAtMs).toBe(120_000);
  });

  it('says that the address is unknown when a controller on DHCP is not found', async () => {
    const { finishRun } = await createApplyFixture(DRAFTS.dhcp, { hasDhcpServer: false });

    expect(await finishRun()).toMatchObject({ status: 'notVerified', isAddressUnknown: true });
  });

  it('ends as not verified when the user stops waiting', async () => {
    const { run, runUntilStep, finishRun } = await createApplyFixture({
      ...DRAFTS.address,
      ...DRAFTS.password,
    });
    await runUntilStep('reconnect');

    run.stopWaiting();

    expect(await finishRun()).toMatchObject({
      status: 'notVerified',
      reason: 'stopped',
      passwordState: 'either',
    });
  });
});

describe.each([
  [
    'the same banner and another key',
    (site, controller) =>
      site.addOrdinaryHost({ kind: 'impostor', target: controller, ip: NEW_IP }),
  ],
  [
    'the same key and another MAC',
    (site, { hostKey }) =>
      Object.assign(site.addController({ ...LOADING_DOCK, ip: NEW_IP }), { hostKey }),
  ],
  ['no controller banner', (site) => site.addOrdinaryHost({ kind: 'sshServer', ip: NEW_IP })],
])('a device at the new address with %s', (_description, addDevice) => {
  async function createOccupiedAddressFixture() {
    const fixture = await createApplyFixture(DRAFTS.address, { restartDelayMs: 30_000 });
    await fixture.runUntilStep('reconnect');
    const device = addDevice(fixture.site, fixture.controller);
    await jest.advanceTimersByTimeAsync(20_000);
    return { ...fixture, device };
  }

  it('gets no password', async () => {
    const { site, device } = await createOccupiedAddressFixture();

    expect(site.traffic.logins.map(({ hostId }) => hostId)).not.toContain(device.id);
  });

  it('is reported as another device', async () => {
    const { run } = await createOccupiedAddressFixture();

    expect(run.getSnapshot().reconnect.otherDeviceHosts).toEqual([NEW_IP]);
  });

  it('does not end the search', async () => {
    const { site, device, finishRun } = await createOccupiedAddressFixture();

    site.removeHost(device);

    expect(await finishRun()).toMatchObject({ status: 'verified' });
  });
});

describe("a phone outside the controller's new subnet", () => {
  async function createOtherSubnetFixture() {
    const fixture = await createApplyFixture(DRAFTS.otherSubnet);
    await fixture.runUntilStep('reconnect');
    return fixture;
  }

  it('gets the re-plug hint with both subnets', async () => {
    const { run } = await createOtherSubnetFixture();

    expect(run.getSnapshot().reconnect.replugHint).toEqual({
      controllerSubnet: '10.20.9.0/24',
      phoneSubnet: '10.20.4.0/24',
    });
  });

  it('waits for 10 minutes', async () => {
    const { finishRun } = await createOtherSubnetFixture();
    const startedAtMs = Date.now();

    expect(await finishRun()).toMatchObject({ status: 'notVerified', reason: 'timeout' });
    expect(Date.now() - startedAtMs).toBe(600_000);
  });

  it('verifies after a re-plug that takes longer than 120 s', async () => {
    const { site, finishRun } = await createOtherSubnetFixture();
    site.unplugCable();
    await jest.advanceTimersByTimeAsync(200_000);

    site.plugIntoSite({ ip: '10.20.9.17' });

    expect(await finishRun()).toMatchObject({ status: 'verified' });
  });

  it('verifies after an address change made while timers were suspended', async () => {
    const { site, finishRun } = await createOtherSubnetFixture();
    await jest.advanceTimersByTimeAsync(15_400);

    jest.setSystemTime(Date.now() + 200_000);
    site.setPhoneAddress({ ip: '10.20.9.17', prefix: 24 });

    expect(await finishRun()).toMatchObject({ status: 'verified' });
  });
});

import { NEW_PASSWORD } from '@dev/simulator/credentials';
import { LOADING_DOCK } from '@dev/simulator/defaultControllers';
import { PHONE_SITE_IP } from '@dev/simulator/linkControls';
import { createApplyFixture, DRAFTS, NEW_IP, OLD_IP } from '@test/fixtures/applyFixture';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('a config that changed on the controller after Review', () => {
  it('keeps the new value of a field that the user did not edit', async () => {
    const { controller, finishRun } = await createApplyFixture(DRAFTS.server);
    controller.changeConfig(({ time }) => (time.timezone = 'Europe/Kyiv'));

    await finishRun();

    expect(controller.activeConfig).toMatchObject({
      server: { port: 8443 },
      time: { timezone: 'Europe/Kyiv' },
    });
  });

  it('returns to Review, without a write, when an edited field changed', async () => {
    const { site, controller, finishRun } = await createApplyFixture(DRAFTS.server);
    controller.changeConfig(({ server }) => (server.port = 9000));

    expect(await finishRun()).toMatchObject({
      status: 'returnedToReview',
      conflictingFields: ['server.port'],
      activeConfig: { server: { port: 9000 } },
    });
    expect(site.traffic.uploads).toEqual([]);
  });

  it('returns to Review when a draft value that Review did not list would undo the change', async () => {
    const draft = { ...DRAFTS.address, 'server.port': '8080' };
    const { controller, finishRun } = await createApplyFixture(draft);
    controller.changeConfig(({ server }) => (server.port = 9000));

    expect(await finishRun()).toMatchObject({ conflictingFields: ['server.port'] });
  });

  it('returns to Review when the lease that was to become static changed', async () => {
    const { controller, finishRun } = await createApplyFixture(
      { 'network.mode': 'static' },
      { controller: { mode: 'dhcp' } },
    );
    controller.lease = { ...controller.lease, gateway: '10.20.4.254' };

    expect(await finishRun()).toMatchObject({ conflictingFields: ['network.gateway'] });
  });

  it('returns to Review when the change causes a warning that the user has not seen', async () => {
    const { controller, finishRun } = await createApplyFixture({ 'server.host': 'access.example' });
    controller.changeConfig(({ network }) => (network.dns = []));

    expect(await finishRun()).toMatchObject({ status: 'returnedToReview', conflictingFields: [] });
  });
});

describe('the draft', () => {
  it('keeps the properties that the app does not know', async () => {
    const { controller, finishRun } = await createApplyFixture(DRAFTS.server);
    const oldConfig = controller.activeConfig;

    await finishRun();

    expect(controller.activeConfig).toEqual({
      ...oldConfig,
      server: { ...oldConfig.server, port: 8443 },
    });
  });

  it.each([
    ['a blocking error', { 'network.gateway': '10.20.5.1' }],
    ['an unconfirmed warning', DRAFTS.sshOff],
  ])('returns to Review with %s', async (_cause, draft) => {
    const { finishRun } = await createApplyFixture(draft, { confirmedWarnings: [] });

    expect(await finishRun()).toMatchObject({ status: 'returnedToReview' });
  });

  it('makes the leased values static on a switch from DHCP', async () => {
    const { controller, finishRun } = await createApplyFixture(
      { 'network.mode': 'static' },
      { controller: { mode: 'dhcp' } },
    );
    const { lease } = controller;

    await finishRun();

    expect(controller.activeConfig.network).toMatchObject({ mode: 'static', ...lease });
  });
});

describe('a new address in the subnet of the phone', () => {
  const ADDRESS_IN_USE = { step: 'validate', code: 'addressInUse', controllerState: 'unchanged' };

  it("blocks when it is the phone's own", async () => {
    const { finishRun } = await createApplyFixture({ 'network.ip': PHONE_SITE_IP });

    expect(await finishRun()).toMatchObject(ADDRESS_IN_USE);
  });

  it.each(['sshServer', 'silentPort', 'endlessSender', 'refusing'])(
    'blocks when a host of kind %s has it',
    async (kind) => {
      const { site, finishRun } = await createApplyFixture(DRAFTS.address);
      site.addOrdinaryHost({ kind, ip: NEW_IP });

      expect(await finishRun()).toMatchObject(ADDRESS_IN_USE);
    },
  );

  it('blocks when another controller has it', async () => {
    const { site, finishRun } = await createApplyFixture(DRAFTS.address);
    site.addController({ ...LOADING_DOCK, ip: NEW_IP });

    expect(await finishRun()).toMatchObject(ADDRESS_IN_USE);
  });

  it('blocks when a VPN prevents the probe', async () => {
    const { site, finishRun } = await createApplyFixture(DRAFTS.address);
    site.setConditions({ isBlockedByVpn: true });

    expect(await finishRun()).toMatchObject({ step: 'validate', code: 'blockedByVpn' });
  });
});

describe('onBeforeWrite', () => {
  it('receives both configs without the password', async () => {
    const { onBeforeWrite, finishRun } = await createApplyFixture({
      ...DRAFTS.address,
      ...DRAFTS.password,
    });

    await finishRun();

    expect(onBeforeWrite.mock.calls).toMatchObject([
      [
        {
          previousConfig: { network: { ip: OLD_IP } },
          targetConfig: { network: { ip: NEW_IP } },
          hasNewPassword: true,
        },
      ],
    ]);
    expect(JSON.stringify(onBeforeWrite.mock.calls)).not.toContain(NEW_PASSWORD);
  });

  it('delays the write until it resolves', async () => {
    const { site, run, onBeforeWrite } = await createApplyFixture(DRAFTS.server);
    onBeforeWrite.mockReturnValue(new Promise(() => undefined));

    void run.start();
    await jest.advanceTimersByTimeAsync(60_000);

    expect(site.traffic.uploads).toEqual([]);
  });

  it('fails the run without a write when it rejects', async () => {
    const { site, onBeforeWrite, finishRun } = await createApplyFixture(DRAFTS.server);
    onBeforeWrite.mockRejectedValue(new Error('storage is full'));

    expect(await finishRun()).toMatchObject({ code: 'recordFailed', controllerState: 'unchanged' });
    expect(site.traffic.uploads).toEqual([]);
  });
});

describe('reading the active config', () => {
  it('fails the step when the command fails', async () => {
    const { site, finishRun } = await createApplyFixture(DRAFTS.server);
    site.failNextCall('readConfig');

    expect(await finishRun()).toMatchObject({ step: 'validate', code: 'commandFailed' });
  });

  it('reconnects when the connection has closed', async () => {
    const { connection, finishRun } = await createApplyFixture(DRAFTS.server);
    connection.close();

    expect(await finishRun()).toMatchObject({ status: 'verified' });
  });

  it('fails the step when the controller is gone', async () => {
    const { controller, finishRun } = await createApplyFixture(DRAFTS.server);
    controller.powerOff();

    expect(await finishRun()).toMatchObject({ code: 'unreachable', controllerState: 'unchanged' });
  });
});

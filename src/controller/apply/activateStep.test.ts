import { TEST_LOGIN } from '@dev/simulator/credentials';
import { createApplyFixture, DRAFTS, NEW_IP, OLD_IP } from '@test/fixtures/applyFixture';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function delayActivation(connection, delayMs) {
  const { activateConfig } = connection;
  jest.spyOn(connection, 'activateConfig').mockImplementation(async () => {
    await new Promise((resolve) => setTimeout(resolve, delayMs));
    return activateConfig();
  });
}

describe('a rejection', () => {
  it("fails the step with the controller's reason", async () => {
    const { site, finishRun } = await createApplyFixture(DRAFTS.server);
    site.failNextCall('apply');

    expect(await finishRun()).toMatchObject({
      step: 'activate',
      code: 'rejected',
      reason: 'the configuration store is busy',
    });
  });

  it('hides the reason when the run carries a password', async () => {
    const { site, finishRun } = await createApplyFixture(DRAFTS.password);
    site.failNextCall('apply');

    expect(await finishRun()).toMatchObject({ code: 'rejected', reason: null });
  });

  it('writes the old config back, so that a restart changes nothing', async () => {
    const { site, controller, finishRun, rebootController } = await createApplyFixture({
      ...DRAFTS.address,
      ...DRAFTS.password,
    });
    site.failNextCall('apply');

    const outcome = await finishRun();
    await rebootController();

    expect(outcome).toMatchObject({ controllerState: 'unchanged', passwordState: 'old' });
    expect([controller.address.ip, controller.password]).toEqual([OLD_IP, TEST_LOGIN.password]);
  });

  it('warns of a restart when the write-back fails', async () => {
    const { site, finishRun } = await createApplyFixture(DRAFTS.address);
    site.failNextCall('apply');
    site.injectFault({ kind: 'error', callKind: 'upload', callIndex: 1 });

    expect(await finishRun()).toMatchObject({
      controllerState: 'mayApplyAtRestart',
      possibleHosts: [OLD_IP, NEW_IP],
    });
  });

  it('fails the step also when it arrives after Reconnect has begun', async () => {
    const { site, connection, finishRun, getStepStatuses } = await createApplyFixture(
      DRAFTS.address,
    );
    site.failNextCall('apply');
    delayActivation(connection, 8_000);

    expect(await finishRun()).toMatchObject({ code: 'rejected', controllerState: 'unchanged' });
    expect(getStepStatuses()).toMatchObject({ activate: 'failed', reconnect: 'pending' });
  });
});

describe('an activation without a reply', () => {
  it.each(['dropAfterEffect', 'silenceAfterEffect', 'reboot'])(
    'continues with Reconnect and Verify after %s',
    async (kind) => {
      const { site, finishRun, getStepStatuses } = await createApplyFixture(DRAFTS.server);
      site.injectFault({ kind, callKind: 'apply' });

      await finishRun();

      expect(getStepStatuses()).toMatchObject({
        activate: 'unconfirmed',
        reconnect: 'ok',
        verify: 'ok',
      });
    },
  );

  it.each(['dropBeforeEffect', 'silence'])(
    'is undone when %s kept it from running',
    async (kind) => {
      const { site, controller, finishRun, rebootController } = await createApplyFixture(
        DRAFTS.address,
      );
      site.injectFault({ kind, callKind: 'apply' });

      const outcome = await finishRun();
      await rebootController();

      expect(outcome).toMatchObject({ step: 'verify', controllerState: 'unchanged' });
      expect(controller.address.ip).toBe(OLD_IP);
    },
  );
});

it('verifies an activation that takes 28 s', async () => {
  const { connection, finishRun, getStepStatuses } = await createApplyFixture({
    ...DRAFTS.address,
    ...DRAFTS.password,
  });
  delayActivation(connection, 28_000);

  await finishRun();

  expect(getStepStatuses()).toMatchObject({ activate: 'ok', reconnect: 'ok', verify: 'ok' });
});

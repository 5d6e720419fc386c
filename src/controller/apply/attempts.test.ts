import { createApplyFixture, DRAFTS, NEW_IP, OLD_IP } from '@test/fixtures/applyFixture';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('Retry', () => {
  /** A failed run that left the new config in the file, with the old one active. */
  async function createStoredChangeFixture() {
    const fixture = await createApplyFixture({ ...DRAFTS.address, ...DRAFTS.password });
    fixture.site.failNextCall('apply');
    fixture.site.injectFault({ kind: 'error', callKind: 'upload', callIndex: 1 });
    await fixture.finishRun();
    fixture.site.traffic.clear();
    return fixture;
  }

  it('writes again when the old config is still active', async () => {
    const { retryRun } = await createStoredChangeFixture();

    expect(await retryRun()).toMatchObject({ status: 'verified', endpoint: { host: NEW_IP } });
  });

  it('verifies without a write when the last attempt has taken effect since', async () => {
    const { site, rebootController, retryRun } = await createStoredChangeFixture();
    await rebootController();

    expect(await retryRun()).toMatchObject({ status: 'verified' });
    expect(site.traffic.uploads).toEqual([]);
  });

  it('still warns of a restart when it cannot reach the controller', async () => {
    const { controller, retryRun } = await createStoredChangeFixture();
    controller.powerOff();

    expect(await retryRun()).toMatchObject({
      code: 'unreachable',
      controllerState: 'mayApplyAtRestart',
    });
  });

  it('repeats the write-back when it fails in Validate', async () => {
    const { site, controller, rebootController, retryRun } = await createStoredChangeFixture();
    site.addOrdinaryHost({ kind: 'refusing', ip: NEW_IP });

    await retryRun();
    await rebootController();

    expect(controller.address.ip).toBe(OLD_IP);
  });

  it('stores the target again when it became active after the write-back', async () => {
    const { controller, finishRun, retryRun, rebootController } = await createApplyFixture(
      DRAFTS.address,
      { activationDelayMs: 200_000 },
    );
    await finishRun();
    await jest.advanceTimersByTimeAsync(200_000);

    await retryRun();
    await rebootController();

    expect(controller.address.ip).toBe(NEW_IP);
  });

  it('completes a partly applied change without a return to Review', async () => {
    const { site, finishRun, retryRun } = await createApplyFixture({
      ...DRAFTS.address,
      ...DRAFTS.server,
    });
    site.injectFault({ kind: 'ignoredField' });
    await finishRun();

    expect(await retryRun()).toMatchObject({ status: 'verified' });
  });
});

describe('Check again', () => {
  it('verifies a controller that came back late, without a write', async () => {
    const { site, finishRun, retryRun } = await createApplyFixture(DRAFTS.address, {
      restartDelayMs: 150_000,
    });
    await finishRun();
    site.traffic.clear();

    expect(await retryRun()).toMatchObject({ status: 'verified' });
    expect(site.traffic.uploads).toEqual([]);
  });

  it('undoes a change that was never activated', async () => {
    const { site, run, runUntilStep, finishRun, retryRun } = await createApplyFixture(
      DRAFTS.address,
    );
    site.injectFault({ kind: 'silence', callKind: 'apply' });
    await runUntilStep('reconnect');
    run.stopWaiting();
    await finishRun();

    expect(await retryRun()).toMatchObject({ code: 'mismatch', controllerState: 'unchanged' });
  });
});

it('ends the attempt when a dependency throws', async () => {
  const { discovery, runUntilStep, finishRun } = await createApplyFixture(DRAFTS.address);
  await runUntilStep('write');

  jest.spyOn(discovery, 'probeEndpoint').mockRejectedValue(new TypeError('injected defect'));

  expect(await finishRun()).toMatchObject({
    step: 'reconnect',
    code: 'internalError',
    possibleHosts: [OLD_IP, NEW_IP],
  });
});

import { NEW_PASSWORD } from '@dev/simulator/credentials';
import { createApplyFixture, DRAFTS, NEW_IP } from '@test/fixtures/applyFixture';

import { CONNECT_TIMEOUT_MS } from '../protocol/timeouts';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const FULL_DRAFT = { ...DRAFTS.address, ...DRAFTS.password, ...DRAFTS.sshOff };

describe('progress', () => {
  it('lists the planned steps before the start', async () => {
    const { getStepStatuses } = await createApplyFixture(FULL_DRAFT);

    expect(Object.keys(getStepStatuses())).toEqual([
      'validate',
      'write',
      'activate',
      'reconnect',
      'verify',
      'disableSsh',
    ]);
  });

  it('records when a step starts and ends', async () => {
    const { run, finishRun } = await createApplyFixture(DRAFTS.server, { latencyMs: 100 });
    const startedAtMs = Date.now();

    await finishRun();

    expect(run.getSnapshot().steps[1]).toEqual({
      name: 'write',
      status: 'ok',
      startedAtMs: startedAtMs + 100,
      endedAtMs: startedAtMs + 300,
    });
  });

  it('clears the outcome as soon as a retry starts', async () => {
    const { site, run, finishRun } = await createApplyFixture(DRAFTS.server);
    site.failNextCall('upload');
    await finishRun();

    void run.retry();

    expect(run.getSnapshot().outcome).toBeNull();
  });
});

describe.each(['start', 'retry'])('a call of %s', (method) => {
  it('starts no second run during an attempt', async () => {
    const { site, run, runUntilStep, finishRun } = await createApplyFixture(DRAFTS.server);
    await runUntilStep('validate');

    void run[method]();
    await finishRun();

    expect(site.traffic.uploads).toHaveLength(1);
  });

  it('returns the same outcome after a verified run', async () => {
    const { run, finishRun } = await createApplyFixture(DRAFTS.server);
    const outcome = await finishRun();

    expect(await run[method]()).toBe(outcome);
  });
});

describe('releaseSession', () => {
  it('returns the new endpoint, password and config', async () => {
    const { run, finishRun } = await createApplyFixture(FULL_DRAFT);
    await finishRun();

    expect(run.releaseSession()).toMatchObject({
      endpoint: { host: NEW_IP },
      password: NEW_PASSWORD,
      activeConfig: { network: { ip: NEW_IP } },
    });
  });

  it('returns the only open connection, which a later dispose leaves open', async () => {
    const { site, run, finishRun } = await createApplyFixture(DRAFTS.address, {
      activationDelayMs: 2_000,
    });
    await finishRun();

    const { connection } = run.releaseSession();
    run.dispose();

    expect(connection.isOpen()).toBe(true);
    expect(site.countOpenResources().sshConnectionCount).toBe(1);
  });

  it('returns no connection when the controller did not come back', async () => {
    const { run, finishRun } = await createApplyFixture(DRAFTS.address, {
      restartDelayMs: 200_000,
    });
    await finishRun();

    expect(run.releaseSession().connection).toBeNull();
  });

  it('returns no connection during an attempt', async () => {
    const { run, runUntilStep } = await createApplyFixture(DRAFTS.server);
    await runUntilStep('write');

    expect(run.releaseSession().connection).toBeNull();
  });
});

describe.each(['validate', 'write', 'activate', 'reconnect', 'disableSsh'])(
  'dispose during %s',
  (stepName) => {
    async function createDisposedFixture() {
      const fixture = await createApplyFixture(FULL_DRAFT);
      await fixture.runUntilStep(stepName);
      const snapshot = fixture.run.getSnapshot();
      fixture.run.dispose();
      fixture.site.traffic.clear();
      await jest.advanceTimersByTimeAsync(CONNECT_TIMEOUT_MS);
      return { ...fixture, snapshot };
    }

    it('leaves no socket, browse or timer', async () => {
      const { site } = await createDisposedFixture();

      expect(site.countOpenResources()).toMatchObject({
        probeSocketCount: 0,
        sshConnectionCount: 0,
        mdnsBrowseCount: 0,
      });
      expect(jest.getTimerCount()).toBe(0);
    });

    it('sends nothing more', async () => {
      const { site } = await createDisposedFixture();

      expect([...site.traffic.destinations]).toEqual([]);
    });

    it('publishes nothing more', async () => {
      const { run, snapshot } = await createDisposedFixture();

      expect(run.getSnapshot()).toBe(snapshot);
    });
  },
);

it('removes its discovery listener on dispose', async () => {
  const { discovery, run, runUntilStep } = await createApplyFixture(DRAFTS.address);
  const remove = jest.fn();
  jest.spyOn(discovery, 'addSnapshotListener').mockReturnValue({ remove });
  await runUntilStep('reconnect');

  run.dispose();

  expect(remove).toHaveBeenCalledTimes(1);
});

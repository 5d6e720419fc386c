import { createApplyFixture, DRAFTS } from '@test/fixtures/applyFixture';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const ADDRESS_AND_SSH_OFF = { ...DRAFTS.address, ...DRAFTS.sshOff };

it('leaves SSH on until the rest is verified', async () => {
  const { controller, runUntilStep, getStepStatuses } =
    await createApplyFixture(ADDRESS_AND_SSH_OFF);

  await runUntilStep('disableSsh');

  expect(getStepStatuses().verify).toBe('ok');
  expect(controller.activeConfig.security.sshEnabled).toBe(true);
});

it('leaves SSH on when the rest fails verification', async () => {
  const { site, controller, finishRun } = await createApplyFixture(ADDRESS_AND_SSH_OFF);
  site.injectFault({ kind: 'ignoredField' });

  await finishRun();

  expect(controller.activeConfig.security.sshEnabled).toBe(true);
});

it('reads the result back on the open connection', async () => {
  const { site, finishRun } = await createApplyFixture(DRAFTS.sshOff);

  expect(await finishRun()).toMatchObject({ status: 'verified', sshState: 'off' });
  expect(site.traffic.logins).toEqual([]);
});

it('writes once when SSH off is the only edit', async () => {
  const { site, finishRun } = await createApplyFixture(DRAFTS.sshOff);

  await finishRun();

  expect(site.traffic.uploads).toHaveLength(1);
});

it.each([
  ['stillOn', 'error'],
  ['stillOn', 'ignoredField'],
  ['stillOn', 'dropBeforeEffect'],
  ['unconfirmed', 'dropAfterEffect'],
])('reports SSH as %s after the fault %s on the second apply', async (sshState, kind) => {
  const { site, finishRun } = await createApplyFixture(ADDRESS_AND_SSH_OFF);
  site.injectFault({ kind, callKind: 'apply', callIndex: 1 });

  expect(await finishRun()).toMatchObject({ status: 'verified', sshState });
});

it('repeats only the second run on Retry', async () => {
  const { site, finishRun, retryRun } = await createApplyFixture(ADDRESS_AND_SSH_OFF);
  site.injectFault({ kind: 'error', callKind: 'apply', callIndex: 1 });
  await finishRun();
  site.traffic.clear();

  expect(await retryRun()).toMatchObject({ status: 'verified', sshState: 'off' });
  expect(site.traffic.uploads).toHaveLength(1);
});

import { NEW_PASSWORD, TEST_LOGIN, WRONG_PASSWORD } from '@dev/simulator/credentials';
import { createApplyFixture, DRAFTS } from '@test/fixtures/applyFixture';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const ADDRESS_AND_PASSWORD = { ...DRAFTS.address, ...DRAFTS.password };

/** A run for a new password, on a controller that sets `actualPassword` after `delayMs`. */
async function createPasswordFixture(actualPassword, delayMs) {
  const fixture = await createApplyFixture(DRAFTS.password);
  jest.spyOn(fixture.controller, 'setPassword').mockImplementation(() => {
    setTimeout(() => (fixture.controller.password = actualPassword), delayMs);
  });
  return fixture;
}

function countRejections(site) {
  return site.traffic.logins.filter(({ isAccepted }) => !isAccepted).length;
}

it('tries the new password, then the old one', async () => {
  const { site, finishRun } = await createPasswordFixture(TEST_LOGIN.password, 0);

  await finishRun();

  expect(site.traffic.logins.slice(0, 2)).toMatchObject([
    { password: NEW_PASSWORD },
    { password: TEST_LOGIN.password },
  ]);
});

it.each([2_000, 15_000])('verifies a password that takes effect after %i ms', async (delayMs) => {
  const { finishRun } = await createPasswordFixture(NEW_PASSWORD, delayMs);

  expect(await finishRun()).toMatchObject({ status: 'verified' });
});

it.each([
  ['keeps the old password', TEST_LOGIN.password],
  ['rejects both passwords', WRONG_PASSWORD],
])('stops after three rejections when the controller %s', async (_behavior, password) => {
  const { site, finishRun } = await createPasswordFixture(password, 0);

  await finishRun();

  expect(countRejections(site)).toBe(3);
});

it('shares the three rejections between the addresses of one controller', async () => {
  const ipv6 = '2001:db8::5';
  const { site, controller, runUntilStep, finishRun } = await createApplyFixture(
    ADDRESS_AND_PASSWORD,
    { host: ipv6, controller: { ipv6, hasMdns: false }, activationDelayMs: 0 },
  );
  await runUntilStep('reconnect');
  controller.password = WRONG_PASSWORD;

  await finishRun();
  await jest.advanceTimersByTimeAsync(5_000);

  expect(new Set(site.traffic.logins.map(({ endpoint }) => endpoint.host)).size).toBe(2);
  expect(countRejections(site)).toBe(3);
});

it('detects an ignored password after a rejection at the old address', async () => {
  const { site, finishRun } = await createApplyFixture(ADDRESS_AND_PASSWORD, {
    activationDelayMs: 3_000,
  });
  site.injectFault({ kind: 'ignoredField', field: 'security.newPassword' });

  expect(await finishRun()).toMatchObject({ differingFields: ['security.newPassword'] });
});

it('ends as not verified when both passwords are rejected', async () => {
  const { finishRun } = await createPasswordFixture(WRONG_PASSWORD, 0);

  expect(await finishRun()).toMatchObject({ status: 'notVerified', reason: 'passwordRejected' });
});

it('keeps the original connection, the only access left, when both passwords are rejected', async () => {
  const { connection, run, finishRun } = await createPasswordFixture(WRONG_PASSWORD, 0);

  await finishRun();

  expect(run.getSession().connection).toBe(connection);
});

import { createApplyFixture, DRAFTS, NEW_IP } from '@test/fixtures/applyFixture';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('reports the config that it read back', async () => {
  const { finishRun } = await createApplyFixture(DRAFTS.dhcp);

  expect(await finishRun()).toMatchObject({
    status: 'verified',
    activeConfig: { network: { mode: 'dhcp', ip: '10.20.4.120' } },
    sshState: 'on',
  });
});

it('names the field that the controller ignored while it applied the others', async () => {
  const { site, finishRun } = await createApplyFixture({ ...DRAFTS.address, ...DRAFTS.server });
  site.injectFault({ kind: 'ignoredField', field: 'server.port' });

  expect(await finishRun()).toMatchObject({
    step: 'verify',
    code: 'mismatch',
    differingFields: ['server.port'],
    controllerState: 'partlyApplied',
    possibleHosts: [NEW_IP],
  });
});

it('does not verify a password without a login with it', async () => {
  const { site, finishRun } = await createApplyFixture(DRAFTS.password);
  site.injectFault({ kind: 'ignoredField' });

  expect(await finishRun()).toMatchObject({
    differingFields: ['security.newPassword'],
    controllerState: 'unchanged',
  });
});

it('reports a partly applied change when only the password took effect', async () => {
  const { site, finishRun } = await createApplyFixture({ ...DRAFTS.password, ...DRAFTS.server });
  site.injectFault({ kind: 'ignoredField', field: 'server.port' });

  expect(await finishRun()).toMatchObject({
    controllerState: 'partlyApplied',
    passwordState: 'new',
  });
});

it('does not verify DHCP without a lease', async () => {
  const ipv6 = '2001:db8::5';
  const { finishRun } = await createApplyFixture(DRAFTS.dhcp, {
    host: ipv6,
    controller: { ipv6 },
    hasDhcpServer: false,
  });

  expect(await finishRun()).toMatchObject({ status: 'notVerified', reason: 'noLease' });
});

it('reads again after a failed read', async () => {
  const { site, finishRun } = await createApplyFixture(DRAFTS.server);
  site.injectFault({ kind: 'error', callKind: 'readConfig', callIndex: 1 });

  expect(await finishRun()).toMatchObject({ status: 'verified' });
});

it('does not verify a config that it cannot read', async () => {
  const { site, finishRun } = await createApplyFixture(DRAFTS.server);
  site.injectFault({ kind: 'error', callKind: 'readConfig', callIndex: 1, isPersistent: true });

  expect(await finishRun()).toMatchObject({ status: 'notVerified' });
});

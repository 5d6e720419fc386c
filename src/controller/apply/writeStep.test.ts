import { NON_ASCII_PASSWORD, SHELL_CHARACTER_PASSWORD } from '@dev/simulator/credentials';
import { CONFIG_PATH } from '@dev/simulator/firmware/doorctl';
import { createApplyFixture, DRAFTS, NEW_IP, OLD_IP } from '@test/fixtures/applyFixture';
import { advanceTimersUntil } from '@test/setup/advanceTimers';

import { toPasswordInputs } from '../config/configInputs';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('uploads to a temporary file and moves it before the activation', async () => {
  const { site, finishRun } = await createApplyFixture(DRAFTS.server);

  await finishRun();

  expect(site.traffic.uploads).toMatchObject([{ remotePath: '/etc/doorctl/config.json.tmp' }]);
  expect(site.traffic.commands).toEqual([
    'doorctl read-config',
    'mv -f /etc/doorctl/config.json.tmp /etc/doorctl/config.json',
    'doorctl apply',
    'doorctl read-config',
  ]);
});

it('leaves the leased values out of a DHCP config', async () => {
  const { site, finishRun } = await createApplyFixture(DRAFTS.server, {
    controller: { mode: 'dhcp' },
  });

  await finishRun();

  const { network } = JSON.parse(site.traffic.uploads[0].content);
  expect(network).toEqual({ mode: 'dhcp', hostname: 'front-entrance', mtu: 1500 });
});

it.each([
  ['shell characters', SHELL_CHARACTER_PASSWORD],
  ['non-ASCII characters', NON_ASCII_PASSWORD],
])('delivers a password with %s unchanged', async (_kind, password) => {
  const { controller, finishRun } = await createApplyFixture(toPasswordInputs(password));

  await finishRun();

  expect(controller.password).toBe(password);
});

describe.each([
  ['error', 'upload', 'uploadFailed'],
  ['partialUpload', 'upload', 'connectionClosed'],
  ['silenceAfterEffect', 'upload', 'timeout'],
  ['error', 'move', 'commandFailed'],
  ['dropBeforeEffect', 'move', 'connectionClosed'],
  ['dropAfterEffect', 'move', 'connectionClosed'],
  ['silenceAfterEffect', 'move', 'timeout'],
])('with the fault %s on the %s', (kind, callKind, code) => {
  it(`fails with ${code} and an unchanged config file`, async () => {
    const { site, controller, finishRun } = await createApplyFixture(DRAFTS.password);
    const oldConfig = controller.activeConfig;
    site.injectFault({ kind, callKind });

    expect(await finishRun()).toMatchObject({ step: 'write', code, controllerState: 'unchanged' });
    expect(JSON.parse(controller.readConfigFile())).toEqual(oldConfig);
  });

  it('removes the temporary file', async () => {
    const { site, controller, finishRun } = await createApplyFixture(DRAFTS.password);
    site.injectFault({ kind, callKind });

    await finishRun();

    expect([...controller.files.keys()]).toEqual([CONFIG_PATH]);
  });
});

it('reports an unchanged controller when the cable is pulled during the upload', async () => {
  const { site, runUntilStep, finishRun } = await createApplyFixture(DRAFTS.address);
  await runUntilStep('write');

  site.unplugCable();

  expect(await finishRun()).toMatchObject({
    step: 'write',
    controllerState: 'unchanged',
    possibleHosts: [OLD_IP],
  });
});

it('warns of a restart when the cable is pulled during the move', async () => {
  const { site, run, finishRun } = await createApplyFixture({
    ...DRAFTS.address,
    ...DRAFTS.password,
  });
  void run.start();
  await advanceTimersUntil(() => site.traffic.sshCalls.some(({ kind }) => kind === 'move'));

  site.unplugCable();

  expect(await finishRun()).toMatchObject({
    controllerState: 'mayApplyAtRestart',
    possibleHosts: [OLD_IP, NEW_IP],
    passwordState: 'either',
  });
});

it('verifies a config that the controller loaded by restarting just after the move', async () => {
  const { site, controller, run, finishRun } = await createApplyFixture(DRAFTS.address);
  site.injectFault({ kind: 'silenceAfterEffect', callKind: 'move' });
  void run.start();
  await advanceTimersUntil(() => controller.readConfigFile().includes(NEW_IP));

  controller.reboot();

  expect(await finishRun()).toMatchObject({ status: 'verified', endpoint: { host: NEW_IP } });
});

import { utils } from 'ssh2';

import { DEFAULT_TIMING } from './controllerOptions';
import { SHELL_CHARACTER_PASSWORD } from './credentials';
import { FRONT_ENTRANCE } from './defaultControllers';
import { SimulatedController } from './simulatedController';

const { activationDelayMs } = DEFAULT_TIMING;
const LEASE = { ip: '10.20.4.120', prefix: 24, gateway: '10.20.4.1', dns: ['10.20.0.2'] };
const DHCP = { mode: 'dhcp', ip: undefined, prefix: undefined, gateway: undefined, dns: undefined };

function createController(lease = LEASE) {
  const uplink = { requestLease: () => lease, onControllerChanged: jest.fn() };
  return new SimulatedController(FRONT_ENTRANCE, uplink);
}

function writeSection(controller, section, changes) {
  const config = controller.activeConfig;
  const editedConfig = { ...config, [section]: { ...config[section], ...changes } };
  controller.writeConfigFile(JSON.stringify(editedConfig));
}

function applySection(controller, section, changes) {
  writeSection(controller, section, changes);
  return controller.executeCommand('doorctl apply');
}

function readJson(controller, subcommand) {
  return JSON.parse(controller.executeCommand(`doorctl ${subcommand}`).stdout);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('reports the active config, not the file', () => {
  const controller = createController();

  writeSection(controller, 'server', { port: 8443 });

  expect(readJson(controller, 'read-config').server.port).toBe(8080);
});

it.each([
  ['network', { ip: '10.20.4.255' }, 'network.ip'],
  ['network', { ip: '10.20.4' }, 'network.ip'],
  ['network', { prefix: 33 }, 'network.prefix'],
  ['network', { gateway: '10.20.5.1' }, 'network.gateway'],
  ['network', { mode: 'dhcp' }, 'must be absent in DHCP mode'],
  ['network', { hostname: 'door_12' }, 'network.hostname'],
  ['server', { port: '8443' }, 'server.port'],
  ['security', { newPassword: null }, 'security.newPassword'],
])('rejects %s %j with a reason', (section, changes, expectedReason) => {
  const result = applySection(createController(), section, changes);

  expect(result).toMatchObject({ exitCode: 1, stderr: expect.stringContaining(expectedReason) });
});

it('moves a new password out of the config file', () => {
  const controller = createController();

  applySection(controller, 'security', { newPassword: SHELL_CHARACTER_PASSWORD });

  expect(controller.password).toBe(SHELL_CHARACTER_PASSWORD);
  expect(controller.readConfigFile()).not.toContain('newPassword');
});

it.each([
  [activationDelayMs - 1, '10.20.4.50'],
  [activationDelayMs, undefined],
  [activationDelayMs + DEFAULT_TIMING.restartDelayMs, '10.20.4.60'],
])('%d ms after an address change has the address %s', (elapsedMs, expectedIp) => {
  const controller = createController();
  applySection(controller, 'network', { ip: '10.20.4.60' });

  jest.advanceTimersByTime(elapsedMs);

  expect(controller.address?.ip).toBe(expectedIp);
});

it.each([
  [LEASE, LEASE],
  [null, { ip: null, prefix: null, gateway: null, dns: [] }],
])('reports the lease %j in DHCP mode', (lease, expectedNetwork) => {
  const controller = createController(lease);

  applySection(controller, 'network', DHCP);
  jest.runAllTimers();

  expect(readJson(controller, 'read-config').network).toMatchObject(expectedNetwork);
});

it('activates the config file at reboot', () => {
  const controller = createController();
  writeSection(controller, 'network', { ip: '10.20.4.60' });

  controller.reboot();
  jest.runAllTimers();

  expect(controller.address.ip).toBe('10.20.4.60');
});

it('fails to boot with a truncated config file', () => {
  const controller = createController();
  controller.writeConfigFile(controller.readConfigFile().slice(0, 100));

  controller.reboot();
  jest.runAllTimers();

  expect(controller.status).toBe('bootFailed');
});

it('keeps its clock running after set-clock', () => {
  const controller = createController();

  controller.executeCommand('doorctl set-clock 5000');
  jest.advanceTimersByTime(250);

  expect(readJson(controller, 'read-clock')).toBe(5250);
});

it('has a host key that an SSH library parses', () => {
  const { type, base64 } = createController().hostKey;

  expect(utils.parseKey(`${type} ${base64}`).type).toBe('ssh-ed25519');
});

/** The work of a testbed controller that happens outside an SSH command. */

import { appendFileSync, existsSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';

import {
  createIdentity,
  createInitialConfig,
  type ControllerOptions,
} from '@dev/simulator/controllerOptions';
import { TEST_LOGIN } from '@dev/simulator/credentials';
import { formatConfigFile, type DeviceConfig } from '@dev/simulator/firmware/deviceConfig';

import { assertInsideTestbed } from '../isolation';
import { waitUntil } from '../waitUntil';
import { setActiveConfig, startNetwork, stopNetwork } from './activation';
import { SSHD_PID_PATH } from './daemons';
import { readDeviceState, writeDeviceState } from './deviceState';
import { loadLinuxDevice } from './linuxDevice';

async function bootDevice(options: ControllerOptions): Promise<void> {
  const {
    clockOffsetMs = 0,
    hasMdns = true,
    activationDelayMs = 300,
    restartDelayMs = 1000,
  } = options;
  const activeConfig = createInitialConfig(options);
  writeDeviceState({
    identity: createIdentity(options),
    activeConfig,
    lease: null,
    onlineSinceMs: 0,
    clockOffsetMs,
    hasMdns,
    activationDelayMs,
    restartDelayMs,
  });
  // UID 0 lets doorctl change the interface and the password.
  appendFileSync('/etc/passwd', `${TEST_LOGIN.username}:x:0:0::/:/bin/sh\n`);
  appendFileSync('/etc/shadow', `${TEST_LOGIN.username}:*:::::::\n`, { mode: 0o600 });
  const device = loadLinuxDevice();
  device.setPassword(options.password ?? TEST_LOGIN.password);
  device.writeConfigFile(formatConfigFile(activeConfig));
  setActiveConfig(activeConfig);
  await waitUntil(() => existsSync(SSHD_PID_PATH));
  startNetwork();
}

async function restartNetwork(config: DeviceConfig): Promise<void> {
  const { activationDelayMs, restartDelayMs } = readDeviceState();
  await sleep(activationDelayMs);
  stopNetwork();
  setActiveConfig(config);
  await sleep(restartDelayMs);
  startNetwork();
}

assertInsideTestbed();
const [subcommand, json = ''] = process.argv.slice(2);
if (subcommand === 'boot') {
  void bootDevice(JSON.parse(json) as ControllerOptions);
} else {
  void restartNetwork(JSON.parse(json) as DeviceConfig);
}

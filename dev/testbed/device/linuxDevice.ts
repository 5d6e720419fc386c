import { spawn } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';

import { TEST_LOGIN } from '@dev/simulator/credentials';
import { requiresNetworkRestart } from '@dev/simulator/firmware/deviceConfig';
import { CONFIG_PATH, type Device } from '@dev/simulator/firmware/doorctl';

import { runProgram } from '../runProgram';
import { setActiveConfig, stopNetwork } from './activation';
import { configureAvahi } from './daemons';
import { DEVICE_SERVICE_PATH, readDeviceState, updateDeviceState } from './deviceState';

export function loadLinuxDevice(): Device {
  const { identity, activeConfig, lease, activationDelayMs } = readDeviceState();
  return {
    identity,
    activeConfig,
    lease,
    get clockOffsetMs() {
      return readDeviceState().clockOffsetMs;
    },
    set clockOffsetMs(clockOffsetMs) {
      updateDeviceState({ clockOffsetMs });
    },
    readConfigFile: () => readFileSync(CONFIG_PATH, 'utf8'),
    writeConfigFile: (content) => writeFileSync(CONFIG_PATH, content, { mode: 0o600 }),
    setPassword(password) {
      runProgram('chpasswd --crypt-method SHA512', `${TEST_LOGIN.username}:${password}\n`);
    },
    activateConfig(config) {
      if (!requiresNetworkRestart(activeConfig, config)) {
        configureAvahi(setActiveConfig(config));
        return;
      }
      if (activationDelayMs === 0) {
        stopNetwork();
      }
      const operands = ['restart-network', JSON.stringify(config)];
      spawn(DEVICE_SERVICE_PATH, operands, { detached: true, stdio: 'ignore' }).unref();
    },
  };
}

import type { Addressing, DeviceConfig } from '@dev/simulator/firmware/deviceConfig';

import { TESTBED_BIN_DIRECTORY } from '../isolation';
import { runProgram } from '../runProgram';
import { configureAvahi, configureSshd, stopAvahi } from './daemons';
import { readDeviceState, updateDeviceState, type DeviceState } from './deviceState';

/** Blocks until a DHCP server answers. */
function requestLease(): Addressing {
  const script = `${TESTBED_BIN_DIRECTORY}/printLease.sh`;
  return JSON.parse(
    runProgram(`busybox udhcpc -f -q -t 0 -T 1 -i eth0 -s ${script}`),
  ) as Addressing;
}

export function setActiveConfig(activeConfig: DeviceConfig): DeviceState {
  const state = updateDeviceState({ activeConfig });
  runProgram(`hostname ${activeConfig.network.hostname}`);
  configureSshd(state);
  return state;
}

/** Without an address, open connections go silent and send no FIN. */
export function stopNetwork(): void {
  stopAvahi();
  runProgram('ip -4 address flush dev eth0');
}

export function startNetwork(): void {
  const { network } = readDeviceState().activeConfig;
  const addressing = network.mode === 'static' ? network : requestLease();
  const state = updateDeviceState({
    lease: network.mode === 'dhcp' ? addressing : null,
    onlineSinceMs: Date.now(),
  });
  runProgram(`ip address add ${addressing.ip}/${addressing.prefix} dev eth0`);
  if (addressing.gateway !== null) {
    runProgram(`ip route replace default via ${addressing.gateway}`);
  }
  configureAvahi(state);
}

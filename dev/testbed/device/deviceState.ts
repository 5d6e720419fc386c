import { readFileSync, renameSync, writeFileSync } from 'node:fs';

import type { ControllerTiming } from '@dev/simulator/controllerOptions';
import type { Addressing, DeviceConfig } from '@dev/simulator/firmware/deviceConfig';
import type { DeviceIdentity } from '@dev/simulator/firmware/doorctl';

import { TESTBED_BIN_DIRECTORY } from '../isolation';

export const DEVICE_SERVICE_PATH = `${TESTBED_BIN_DIRECTORY}/deviceService.js`;
export const DEVICE_STATE_PATH = '/etc/device/state.json';

/** What a controller in the testbed keeps between two `doorctl` processes. */
export interface DeviceState extends ControllerTiming {
  identity: DeviceIdentity;
  activeConfig: DeviceConfig;
  lease: Addressing | null;
  clockOffsetMs: number;
  hasMdns: boolean;
  /** When the interface last received its address. */
  onlineSinceMs: number;
}

export function readDeviceState(): DeviceState {
  return JSON.parse(readFileSync(DEVICE_STATE_PATH, 'utf8')) as DeviceState;
}

export function writeDeviceState(state: DeviceState): void {
  const temporaryPath = `${DEVICE_STATE_PATH}.${process.pid}`;
  writeFileSync(temporaryPath, JSON.stringify(state));
  renameSync(temporaryPath, DEVICE_STATE_PATH);
}

export function updateDeviceState(changes: Partial<DeviceState>): DeviceState {
  const state = { ...readDeviceState(), ...changes };
  writeDeviceState(state);
  return state;
}

import type { CommandResult } from '@controller/transports';

import {
  formatConfigFile,
  parseConfigFile,
  type Addressing,
  type DeviceConfig,
} from './deviceConfig';

export const CONFIG_DIRECTORY = '/etc/doorctl';
export const CONFIG_PATH = `${CONFIG_DIRECTORY}/config.json`;
export const MDNS_SERVICE_NAME = 'doorctl';

export interface DeviceIdentity {
  model: string;
  /** Twelve uppercase hexadecimal digits. */
  mac: string;
  firmware: string;
}

/** What `doorctl` runs on: memory in the simulator, a Linux host in the testbed. */
export interface Device {
  readonly identity: DeviceIdentity;
  /** Holds no password and, in DHCP mode, no leased values. */
  readonly activeConfig: DeviceConfig;
  readonly lease: Addressing | null;
  clockOffsetMs: number;
  readConfigFile(): string;
  writeConfigFile(content: string): void;
  setPassword(password: string): void;
  activateConfig(config: DeviceConfig): void;
}

type AnnouncingDevice = Pick<Device, 'identity' | 'activeConfig'>;

const NO_LEASE = { ip: null, prefix: null, gateway: null, dns: [] };

export function createSuccess(stdout = ''): CommandResult {
  return { stdout, stderr: '', exitCode: 0 };
}

export function createFailure(reason: string, exitCode = 1): CommandResult {
  return { stdout: '', stderr: `${reason}\n`, exitCode };
}

export function createTxtRecord({
  identity,
  activeConfig,
}: AnnouncingDevice): Record<string, string> {
  return { model: identity.model, mac: identity.mac, name: activeConfig.network.hostname };
}

/** The comment that the controller appends to its SSH version line. */
export function formatBannerComment(device: AnnouncingDevice): string {
  const entries = Object.entries(createTxtRecord(device)).map(([key, value]) => `${key}=${value}`);
  return `doorctl ${entries.join(' ')}`;
}

function printJson(value: unknown): CommandResult {
  return createSuccess(`${JSON.stringify(value)}\n`);
}

function printActiveConfig({ activeConfig, lease }: Device): CommandResult {
  const leasedValues = activeConfig.network.mode === 'dhcp' ? (lease ?? NO_LEASE) : {};
  return printJson({ ...activeConfig, network: { ...activeConfig.network, ...leasedValues } });
}

function setClock(device: Device, epochMs = ''): CommandResult {
  if (!/^\d{1,15}$/.test(epochMs)) {
    return createFailure(`epochMs must be a non-negative integer, received "${epochMs}"`);
  }
  device.clockOffsetMs = Number(epochMs) - Date.now();
  return createSuccess();
}

export function applyConfigFile(device: Device): CommandResult {
  const result = parseConfigFile(device.readConfigFile());
  if (result.status === 'invalid') {
    return createFailure(result.reason);
  }
  const { newPassword, ...security } = result.config.security;
  const config = { ...result.config, security };
  if (newPassword !== undefined) {
    device.writeConfigFile(formatConfigFile(config));
    device.setPassword(newPassword);
  }
  device.activateConfig(config);
  return createSuccess();
}

export function runDoorctl(device: Device, [subcommand, operand]: string[]): CommandResult {
  switch (subcommand) {
    case 'identify':
      return printJson({ ...createTxtRecord(device), firmware: device.identity.firmware });
    case 'read-config':
      return printActiveConfig(device);
    case 'read-clock':
      return printJson(Date.now() + device.clockOffsetMs);
    case 'set-clock':
      return setClock(device, operand);
    case 'apply':
      return applyConfigFile(device);
    default:
      return createFailure('usage: doorctl identify|read-config|read-clock|set-clock|apply', 2);
  }
}

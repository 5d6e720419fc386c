import type { ConfigField, ConfigSection } from '@controller/config/types';

import { formatConfigFile, parseConfigFile, type DeviceConfig } from './firmware/deviceConfig';
import type { Device } from './firmware/doorctl';

/** These are valid only together, so they are reverted together. */
const ADDRESSING_FIELDS: ConfigField[] = [
  'network.mode',
  'network.ip',
  'network.prefix',
  'network.gateway',
  'network.dns',
];

const FIELDS_BY_PREFERENCE: ConfigField[] = [
  'server.host',
  'server.port',
  'server.useTls',
  'time.ntpServers',
  'time.timezone',
  'network.hostname',
  'security.sshEnabled',
  'security.newPassword',
  ...ADDRESSING_FIELDS,
];

function splitField(field: ConfigField): [ConfigSection, string] {
  return field.split('.') as [ConfigSection, string];
}

function findChangedField(active: DeviceConfig, target: DeviceConfig): ConfigField | undefined {
  return FIELDS_BY_PREFERENCE.find((field) => {
    const [section, property] = splitField(field);
    return JSON.stringify(active[section][property]) !== JSON.stringify(target[section][property]);
  });
}

/** Restores the active value of `field` in the config file, so that `apply` ignores the edit. */
export function revertFieldInConfigFile(device: Device, field?: ConfigField): void {
  const result = parseConfigFile(device.readConfigFile());
  if (result.status === 'invalid') {
    return;
  }
  const { config } = result;
  const ignoredField = field ?? findChangedField(device.activeConfig, config);
  if (ignoredField === undefined) {
    return;
  }
  if (ADDRESSING_FIELDS.includes(ignoredField)) {
    config.network = { ...device.activeConfig.network, hostname: config.network.hostname };
  } else {
    const [section, property] = splitField(ignoredField);
    config[section][property] = device.activeConfig[section][property];
  }
  device.writeConfigFile(formatConfigFile(config));
}

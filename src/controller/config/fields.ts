import type {
  ConfigField,
  ConfigSection,
  ConfigValue,
  ControllerConfig,
  InputField,
  NetworkConfig,
  NetworkMode,
} from './types';
import type { Subnet } from '../network/subnet';

const VALUE_GETTERS: Record<ConfigField, (config: ControllerConfig) => ConfigValue> = {
  'network.mode': ({ network }) => network.mode,
  'network.ip': ({ network }) => network.ip,
  'network.prefix': ({ network }) => network.prefix,
  'network.gateway': ({ network }) => network.gateway,
  'network.dns': ({ network }) => network.dns,
  'network.hostname': ({ network }) => network.hostname,
  'server.host': ({ server }) => server.host,
  'server.port': ({ server }) => server.port,
  'server.useTls': ({ server }) => server.useTls,
  'time.ntpServers': ({ time }) => time.ntpServers,
  'time.timezone': ({ time }) => time.timezone,
  'security.newPassword': ({ security }) => security.newPassword,
  'security.sshEnabled': ({ security }) => security.sshEnabled,
};

/** In display order. */
export const CONFIG_FIELDS = Object.keys(VALUE_GETTERS) as readonly ConfigField[];

/** A change of one of these can cut the connection. */
export const ADDRESSING_FIELDS: readonly ConfigField[] = [
  'network.mode',
  'network.ip',
  'network.prefix',
  'network.gateway',
];

/** The fields that the DHCP server sets in DHCP mode. */
export const LEASED_FIELDS: readonly InputField[] = [
  'network.ip',
  'network.prefix',
  'network.gateway',
  'network.dns',
];

export function getConfigValue(config: ControllerConfig, field: ConfigField): ConfigValue {
  return VALUE_GETTERS[field](config);
}

export function getFieldSection(field: InputField): ConfigSection {
  return field.split('.')[0] as ConfigSection;
}

/** Lists are equal only in the same order, which is the order of preference. */
export function areValuesEqual(first: ConfigValue, second: ConfigValue): boolean {
  return JSON.stringify(first) === JSON.stringify(second);
}

/** Null in DHCP mode, and without an address or a prefix. */
export function getStaticSubnet({ mode, ip, prefix }: NetworkConfig): Subnet | null {
  return mode === 'static' && ip !== null && prefix !== null ? { ip, prefix } : null;
}

/** The fields that the user controls in `mode`. */
export function listApplicableFields(mode: NetworkMode): ConfigField[] {
  return CONFIG_FIELDS.filter((field) => mode === 'static' || !LEASED_FIELDS.includes(field));
}

export type NetworkMode = 'dhcp' | 'static';

export interface NetworkConfig {
  mode: NetworkMode;
  /** In DHCP mode `ip`, `prefix`, `gateway` and `dns` are the leased values; null without a lease. */
  ip: string | null;
  prefix: number | null;
  gateway: string | null;
  dns: string[];
  hostname: string;
}

export interface ServerConfig {
  host: string;
  port: number;
  useTls: boolean;
}

export interface TimeConfig {
  ntpServers: string[];
  /** An IANA time zone name. */
  timezone: string;
}

export interface SecurityConfig {
  /** Set only in a target config. A controller never reports its password. */
  newPassword: string | null;
  sshEnabled: boolean;
}

/** A config read from a controller also carries the properties that this app does not know. */
export interface ControllerConfig {
  network: NetworkConfig;
  server: ServerConfig;
  time: TimeConfig;
  security: SecurityConfig;
}

export type ConfigSection = keyof ControllerConfig;

/** The raw input of every editor field, valid or not. */
export interface ConfigInputs {
  'network.mode': NetworkMode;
  'network.ip': string;
  'network.prefix': string;
  'network.gateway': string;
  'network.dns': string[];
  'network.hostname': string;
  'server.host': string;
  'server.port': string;
  'server.useTls': boolean;
  'time.ntpServers': string[];
  'time.timezone': string;
  'security.newPassword': string;
  'security.passwordConfirmation': string;
  'security.sshEnabled': boolean;
}

export type InputField = keyof ConfigInputs;

/** A field that exists in a `ControllerConfig`. */
export type ConfigField = Exclude<InputField, 'security.passwordConfirmation'>;

/** The inputs of the fields that the user has edited. */
export type ConfigDraft = Partial<ConfigInputs>;

export type ConfigValue = string | number | boolean | string[] | null;

/** One difference between two configs. For `security.newPassword` both values are null. */
export interface PendingEdit {
  section: ConfigSection;
  field: ConfigField;
  oldValue: ConfigValue;
  newValue: ConfigValue;
}

export const MAX_DNS_SERVER_COUNT = 2;
export const MAX_NTP_SERVER_COUNT = 3;

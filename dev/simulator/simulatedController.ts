import type { CommandResult, HostKey, MdnsService } from '@controller/transports';

import {
  createIdentity,
  createInitialConfig,
  DEFAULT_TIMING,
  type ControllerOptions,
  type ControllerTiming,
} from './controllerOptions';
import { TEST_LOGIN } from './credentials';
import {
  formatConfigFile,
  requiresNetworkRestart,
  type Addressing,
  type DeviceConfig,
} from './firmware/deviceConfig';
import {
  applyConfigFile,
  CONFIG_PATH,
  createTxtRecord,
  formatBannerComment,
  type Device,
  type DeviceIdentity,
} from './firmware/doorctl';
import { runShellCommand, type FileSystem } from './firmware/shell';
import { OPENSSH_VERSION, SSH_PORT, type PortBehavior, type SimulatedHost } from './host';
import { createHostKey } from './hostKey';
import type { InterfaceAddress } from './subnet';

export const OWNER_ONLY_MODE = 0o600;

/** The network that a controller is plugged into. */
export interface ControllerUplink {
  requestLease(mac: string, requestedIp?: string): Addressing | null;
  /** Runs when the controller goes offline, comes online, or activates a config. */
  onControllerChanged(controller: SimulatedController): void;
}

/** `bootFailed`: it booted with an invalid config file and never comes online. */
type ControllerStatus = 'online' | 'restarting' | 'poweredOff' | 'bootFailed';

export class SimulatedController implements Device, SimulatedHost {
  readonly id: string;
  readonly identity: DeviceIdentity;
  readonly files: FileSystem = new Map();
  readonly timing: ControllerTiming;
  status: ControllerStatus = 'online';
  activeConfig: DeviceConfig;
  lease: Addressing | null;
  password: string;
  clockOffsetMs: number;
  hostKey: HostKey;
  hasMdns: boolean;
  /** Increases whenever the controller goes offline, which silences its open connections. */
  networkGeneration = 0;

  private readonly options: ControllerOptions;
  private readonly uplink: ControllerUplink;
  private hostKeyGeneration = 0;
  private transitionTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(options: ControllerOptions, uplink: ControllerUplink) {
    this.options = options;
    this.uplink = uplink;
    this.id = options.mac;
    this.identity = createIdentity(options);
    this.timing = {
      activationDelayMs: options.activationDelayMs ?? DEFAULT_TIMING.activationDelayMs,
      restartDelayMs: options.restartDelayMs ?? DEFAULT_TIMING.restartDelayMs,
    };
    this.activeConfig = createInitialConfig(options);
    this.password = options.password ?? TEST_LOGIN.password;
    this.clockOffsetMs = options.clockOffsetMs ?? 0;
    this.hostKey = createHostKey(this.id);
    this.hasMdns = options.hasMdns ?? true;
    this.lease = this.requestLease();
    this.writeConfigFile(formatConfigFile(this.activeConfig));
  }

  get name(): string {
    return this.activeConfig.network.hostname;
  }

  get port(): number {
    return this.options.port ?? SSH_PORT;
  }

  get address(): InterfaceAddress | null {
    if (this.status !== 'online') {
      return null;
    }
    const { network } = this.activeConfig;
    const addressing = network.mode === 'static' ? network : this.lease;
    return addressing && { ip: addressing.ip, prefix: addressing.prefix };
  }

  get ipv6(): string | undefined {
    return this.status === 'online' ? this.options.ipv6 : undefined;
  }

  getPortBehavior(port: number): PortBehavior {
    if (port !== this.port || !this.activeConfig.security.sshEnabled) {
      return { kind: 'refusing' };
    }
    const versionLine = `${OPENSSH_VERSION} ${formatBannerComment(this)}`;
    return { kind: 'ssh', versionLine, hostKey: this.hostKey };
  }

  getMdnsService(): MdnsService | null {
    const addresses = [this.address?.ip, this.ipv6].filter((address) => address !== undefined);
    if (!this.hasMdns || addresses.length === 0) {
      return null;
    }
    return { addresses, port: this.port, txt: createTxtRecord(this) };
  }

  acceptsLogin(username: string, password: string): boolean {
    return username === TEST_LOGIN.username && password === this.password;
  }

  executeCommand(command: string): CommandResult {
    return runShellCommand(this, this.files, command);
  }

  readConfigFile(): string {
    return this.files.get(CONFIG_PATH)?.content ?? '';
  }

  writeConfigFile(content: string): void {
    this.files.set(CONFIG_PATH, { content, mode: OWNER_ONLY_MODE });
  }

  setPassword(password: string): void {
    this.password = password;
  }

  activateConfig(config: DeviceConfig): void {
    if (this.status !== 'online') {
      this.activeConfig = config;
      return;
    }
    clearTimeout(this.transitionTimer);
    const { activationDelayMs } = this.timing;
    if (!requiresNetworkRestart(this.activeConfig, config)) {
      this.activeConfig = config;
      this.uplink.onControllerChanged(this);
    } else if (activationDelayMs === 0) {
      this.restartNetwork(config);
    } else {
      this.transitionTimer = setTimeout(() => this.restartNetwork(config), activationDelayMs);
    }
  }

  /** Writes and activates a config, as another installer would. `editConfig` mutates a copy. */
  changeConfig(editConfig: (config: DeviceConfig) => void): void {
    const config = JSON.parse(formatConfigFile(this.activeConfig)) as DeviceConfig;
    editConfig(config);
    this.writeConfigFile(formatConfigFile(config));
    this.activateConfig(config);
  }

  regenerateHostKey(): void {
    this.hostKeyGeneration += 1;
    this.hostKey = createHostKey(this.id, this.hostKeyGeneration);
  }

  renewLease(): void {
    this.lease = this.requestLease();
    this.uplink.onControllerChanged(this);
  }

  powerOff(): void {
    this.goOffline('poweredOff');
  }

  /** Activates the config file at once, and comes online after `restartDelayMs`. Also powers on. */
  reboot(): void {
    this.goOffline('restarting');
    if (applyConfigFile(this).exitCode === 0) {
      this.scheduleReturn();
    } else {
      this.status = 'bootFailed';
    }
  }

  private requestLease(): Addressing | null {
    const isDhcp = this.activeConfig.network.mode === 'dhcp';
    const requestedIp = this.options.mode === 'dhcp' ? this.options.ip : undefined;
    return isDhcp ? this.uplink.requestLease(this.id, requestedIp) : null;
  }

  private restartNetwork(config: DeviceConfig): void {
    this.goOffline('restarting');
    this.activeConfig = config;
    this.scheduleReturn();
  }

  private goOffline(status: ControllerStatus): void {
    clearTimeout(this.transitionTimer);
    this.status = status;
    this.networkGeneration += 1;
    this.uplink.onControllerChanged(this);
  }

  private scheduleReturn(): void {
    this.transitionTimer = setTimeout(() => {
      this.lease = this.requestLease();
      this.status = 'online';
      this.uplink.onControllerChanged(this);
    }, this.timing.restartDelayMs);
  }
}

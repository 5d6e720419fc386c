import type { Addressing, DeviceConfig } from './firmware/deviceConfig';
import type { DeviceIdentity } from './firmware/doorctl';

export interface ControllerTiming {
  /**
   * How long the old address and config still answer after an `apply` that restarts the network.
   * With 0 the connection goes silent before the reply.
   */
  activationDelayMs: number;
  /** How long the controller is offline after a network restart or a reboot. */
  restartDelayMs: number;
}

export interface ControllerOptions extends Partial<ControllerTiming> {
  /** The hostname, which the controller also announces as its name. */
  name: string;
  /** Twelve uppercase hexadecimal digits. */
  mac: string;
  /** The static address. With `mode: 'dhcp'`, the address that the controller asks for. */
  ip?: string;
  /** Defaults to `static` when `ip` is given. */
  mode?: 'dhcp' | 'static';
  prefix?: number;
  gateway?: string | null;
  /** Without a zone. */
  ipv6?: string;
  port?: number;
  model?: string;
  firmware?: string;
  password?: string;
  clockOffsetMs?: number;
  hasMdns?: boolean;
}

export const DEFAULT_TIMING: ControllerTiming = { activationDelayMs: 400, restartDelayMs: 4000 };

export const SITE_ADDRESSING = {
  prefix: 24,
  gateway: '10.20.4.1',
  dns: ['10.20.0.2'],
} satisfies Omit<Addressing, 'ip'>;

export function createIdentity(options: ControllerOptions): DeviceIdentity {
  const { mac, model = 'DC-400', firmware = '3.8.2' } = options;
  return { model, mac, firmware };
}

/** `mtu`, `heartbeatSeconds` and `door` are unknown to the app, which must preserve them. */
export function createInitialConfig(options: ControllerOptions): DeviceConfig {
  const { ip, prefix = SITE_ADDRESSING.prefix, gateway = SITE_ADDRESSING.gateway } = options;
  const addressing =
    ip === undefined || options.mode === 'dhcp'
      ? { mode: 'dhcp' as const }
      : { mode: 'static' as const, ip, prefix, gateway, dns: SITE_ADDRESSING.dns };
  return {
    network: { ...addressing, hostname: options.name, mtu: 1500 },
    server: { host: '10.20.0.10', port: 8080, useTls: false, heartbeatSeconds: 30 },
    time: { ntpServers: ['10.20.0.2', '10.20.0.3'], timezone: 'Europe/Amsterdam' },
    security: { sshEnabled: true },
    door: { unlockSeconds: 5, readerProtocol: 'osdp' },
  };
}

import { z } from 'zod';

import type { ControllerConfig } from './types';

/**
 * Loose objects keep the properties of newer firmware, so that writing a config back loses none.
 * Only `ip` and `prefix`, the operands of subnet arithmetic, are checked beyond their type: a
 * controller that holds an invalid value must stay readable, so that the user can correct it.
 */
export const controllerConfigSchema: z.ZodType<ControllerConfig> = z.looseObject({
  network: z.looseObject({
    mode: z.enum(['dhcp', 'static']),
    ip: z.ipv4().nullable().default(null),
    prefix: z.int().min(0).max(32).nullable().default(null),
    gateway: z.string().nullable().default(null),
    dns: z.array(z.string()).default([]),
    hostname: z.string(),
  }),
  server: z.looseObject({ host: z.string(), port: z.int(), useTls: z.boolean() }),
  time: z.looseObject({ ntpServers: z.array(z.string()), timezone: z.string() }),
  security: z.looseObject({
    newPassword: z.string().nullable().default(null),
    sshEnabled: z.boolean(),
  }),
});

/** The content of the config file: without leased values in DHCP mode, and without a null password. */
export function serializeConfig(config: ControllerConfig): string {
  const { ip, prefix, gateway, dns, ...networkWithoutLease } = config.network;
  const { newPassword, ...securityWithoutPassword } = config.security;
  const fileConfig = {
    ...config,
    network: config.network.mode === 'dhcp' ? networkWithoutLease : config.network,
    security: newPassword === null ? securityWithoutPassword : config.security,
  };
  return `${JSON.stringify(fileConfig, null, 2)}\n`;
}

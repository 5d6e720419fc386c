import * as z from 'zod';

import { isInSubnet, offsetAddress, type InterfaceAddress } from '../subnet';

// These checks are the controller's own. Sharing the app's validation would hide its faults.

function isHostAddress(address: InterfaceAddress): boolean {
  const neighbors = [-1, 1].map((offset) => offsetAddress(address.ip, offset));
  return address.prefix > 30 || neighbors.every((neighbor) => isInSubnet(neighbor, address));
}

const hostnameSchema = z.hostname().max(63);
const hostSchema = z.union([z.hostname(), z.ipv6()]);
const leasedValueSchema = z.never('must be absent in DHCP mode').optional();

const dhcpNetworkSchema = z.looseObject({
  mode: z.literal('dhcp'),
  ip: leasedValueSchema,
  prefix: leasedValueSchema,
  gateway: leasedValueSchema,
  dns: leasedValueSchema,
  hostname: hostnameSchema,
});

const staticNetworkSchema = z
  .looseObject({
    mode: z.literal('static'),
    ip: z.ipv4({ abort: true }),
    prefix: z.int().min(0, { abort: true }).max(32, { abort: true }),
    gateway: z.ipv4().nullable(),
    dns: z.array(z.ipv4()).max(2),
    hostname: hostnameSchema,
  })
  .refine(isHostAddress, { path: ['ip'], error: 'is not a host address' })
  .refine((network) => network.gateway === null || isInSubnet(network.gateway, network), {
    path: ['gateway'],
    error: 'is outside the subnet',
  });

const configFileSchema = z.looseObject({
  network: z.discriminatedUnion('mode', [dhcpNetworkSchema, staticNetworkSchema]),
  server: z.looseObject({ host: hostSchema, port: z.int().min(1).max(65535), useTls: z.boolean() }),
  time: z.looseObject({
    ntpServers: z.array(hostSchema).max(3),
    timezone: z.string().regex(/^[\w+-]+(\/[\w+-]+)*$/),
  }),
  security: z.looseObject({
    newPassword: z
      .string()
      .regex(/^[^\n\0]{8,128}$/, 'must be one line of 8 to 128 characters')
      .optional(),
    sshEnabled: z.boolean(),
  }),
});

export type DeviceConfig = z.infer<typeof configFileSchema>;

export interface Addressing extends InterfaceAddress {
  gateway: string | null;
  dns: string[];
}

type ConfigFileResult =
  { status: 'valid'; config: DeviceConfig } | { status: 'invalid'; reason: string };

export function parseConfigFile(content: string): ConfigFileResult {
  let json: unknown;
  try {
    json = JSON.parse(content);
  } catch {
    return { status: 'invalid', reason: 'config.json is not valid JSON' };
  }
  const result = configFileSchema.safeParse(json);
  if (result.success) {
    return { status: 'valid', config: result.data };
  }
  const reasons = result.error.issues.map((issue) => `${issue.path.join('.')}: ${issue.message}`);
  return { status: 'invalid', reason: reasons.join('; ') };
}

export function formatConfigFile(config: DeviceConfig): string {
  return `${JSON.stringify(config, null, 2)}\n`;
}

export function requiresNetworkRestart(oldConfig: DeviceConfig, newConfig: DeviceConfig): boolean {
  return ['mode', 'ip', 'prefix', 'gateway'].some(
    (property) => oldConfig.network[property] !== newConfig.network[property],
  );
}

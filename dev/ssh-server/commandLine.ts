import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';

import type { InterfaceAddress } from '@dev/simulator/subnet';

const LOOPBACK_IP = '127.0.0.1';

interface CommandLine {
  address: InterfaceAddress;
  port: number;
  hasMdns: boolean;
}

function listInterfaceAddresses(): InterfaceAddress[] {
  return Object.values(networkInterfaces())
    .flatMap((entries) => entries ?? [])
    .filter(({ family }) => family === 'IPv4')
    .map(({ address, cidr }) => ({ ip: address, prefix: Number(cidr?.split('/')[1]) }));
}

export function parseCommandLine(args: string[]): CommandLine {
  const { values } = parseArgs({
    args,
    options: {
      host: { type: 'string', default: LOOPBACK_IP },
      port: { type: 'string', default: '2222' },
    },
  });
  const interfaceAddresses = listInterfaceAddresses();
  const address = interfaceAddresses.find(({ ip }) => ip === values.host);
  if (!address) {
    const choices = interfaceAddresses.map(({ ip }) => ip).join(', ');
    throw new Error(
      `--host must be an IPv4 address of this computer (${choices}), received ${values.host}`,
    );
  }
  const port = Number(values.port);
  if (!Number.isInteger(port) || port < 1 || port > 65535) {
    throw new Error(`--port must be an integer from 1 to 65535, received ${values.port}`);
  }
  return { address, port, hasMdns: address.ip !== LOOPBACK_IP };
}

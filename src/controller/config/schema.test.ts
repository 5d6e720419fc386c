import { NON_ASCII_PASSWORD, SHELL_CHARACTER_PASSWORD } from '@dev/simulator/credentials';
import { createConfig } from '@test/fixtures/createConfig';

import { controllerConfigSchema, serializeConfig } from './schema';

it('writes back the unknown properties of every level', () => {
  const { network, server, time } = createConfig();
  const json = {
    network: { ...network, mtu: 1500 },
    server: { ...server, retry: { count: 3 } },
    time: { ...time, pollSeconds: 64 },
    security: { sshEnabled: true, tamperAlarm: null },
    door: { readers: ['osdp'] },
  };

  expect(JSON.parse(serializeConfig(controllerConfigSchema.parse(json)))).toEqual(json);
});

it('reads a DHCP config without a lease', () => {
  const json = {
    ...createConfig(),
    network: { mode: 'dhcp', ip: null, prefix: null, hostname: 'door' },
  };

  expect(controllerConfigSchema.parse(json).network).toEqual({
    ...json.network,
    gateway: null,
    dns: [],
  });
});

it('reads an invalid value that the user can correct', () => {
  const config = createConfig({ server: { host: '', port: 0 } });

  expect(controllerConfigSchema.parse(config)).toEqual(config);
});

it.each([{ mode: 'auto' }, { ip: '010.20.4.50' }, { prefix: 33 }, { dns: '10.20.0.2' }])(
  'rejects the network %j',
  (network) => {
    expect(controllerConfigSchema.safeParse(createConfig({ network })).success).toBe(false);
  },
);

it('writes no leased value in DHCP mode', () => {
  const content = serializeConfig(createConfig({ network: { mode: 'dhcp' } }));

  expect(JSON.parse(content).network).toEqual({ mode: 'dhcp', hostname: 'front-entrance' });
});

it.each([SHELL_CHARACTER_PASSWORD, NON_ASCII_PASSWORD])(
  'writes the password %j unchanged',
  (newPassword) => {
    const content = serializeConfig(createConfig({ security: { newPassword } }));

    expect(JSON.parse(content).security.newPassword).toBe(newPassword);
  },
);

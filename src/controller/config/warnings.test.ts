import { NEW_PASSWORD } from '@dev/simulator/credentials';
import { createConfig } from '@test/fixtures/createConfig';
import { SITE_LINK } from '@test/fixtures/links';

import { findWarnings } from './warnings';

const CASES = [
  ['sshDisabled', 'security.sshEnabled', { security: { sshEnabled: false } }],
  ['switchToDhcp', 'network.mode', { network: { mode: 'dhcp', gateway: null, dns: [] } }],
  ['phoneOutsideSubnet', 'network.ip', { network: { ip: '10.20.5.50', gateway: '10.20.5.1' } }],
  ['addressOutsidePhoneSubnet', 'network.ip', { network: { ip: '10.20.5.50', prefix: 16 } }],
  ['unusualPrefix', 'network.prefix', { network: { prefix: 7 } }],
  ['unusualPrefix', 'network.prefix', { network: { ip: '10.20.4.16', prefix: 31 } }],
  ['nameWithoutDns', 'time.ntpServers', { network: { dns: [] } }],
  [
    'nameWithoutDns',
    'server.host',
    { network: { dns: [] }, server: { host: 'access.example' }, time: { ntpServers: [] } },
  ],
  ['serverWithoutGateway', 'server.host', { network: { gateway: null } }],
];

it.each(CASES)('warns of %s on %s when an edit causes it', (code, field, overrides) => {
  expect(findWarnings(createConfig(), createConfig(overrides), SITE_LINK)).toMatchObject([
    { field, severity: 'warning', code },
  ]);
});

it.each(CASES)('omits %s on %s when it applied before the edit', (_code, _field, overrides) => {
  const activeConfig = createConfig(overrides);
  const targetConfig = { ...activeConfig, time: { ...activeConfig.time, timezone: 'UTC' } };

  expect(findWarnings(activeConfig, targetConfig, SITE_LINK)).toEqual([]);
});

it('warns when an edit turns TLS off', () => {
  const activeConfig = createConfig({ server: { useTls: true } });

  expect(findWarnings(activeConfig, createConfig(), SITE_LINK)).toMatchObject([
    { code: 'tlsDisabled' },
  ]);
});

it.each([
  ['a prefix of 8', { network: { prefix: 8 } }],
  ['a prefix of 30', { network: { ip: '10.20.4.18', prefix: 30 } }],
  [
    'a server in the subnet without a gateway',
    { network: { gateway: null }, server: { host: '10.20.4.10' } },
  ],
])('does not warn of %s', (_description, overrides) => {
  expect(findWarnings(createConfig(), createConfig(overrides), SITE_LINK)).toEqual([]);
});

describe('on a connection that outlived SSH being turned off', () => {
  const security = { sshEnabled: false };
  const activeConfig = createConfig({ security });

  it.each([
    ['address', { network: { ip: '10.20.4.60' }, security }],
    ['password', { security: { ...security, newPassword: NEW_PASSWORD } }],
  ])('warns that a new %s cannot be verified', (_title, overrides) => {
    expect(findWarnings(activeConfig, createConfig(overrides), SITE_LINK)).toMatchObject([
      { field: 'security.sshEnabled', code: 'reconnectWithoutSsh' },
    ]);
  });

  it('does not warn of a new address when SSH is turned on with it', () => {
    const targetConfig = createConfig({ network: { ip: '10.20.4.60' } });

    expect(findWarnings(activeConfig, targetConfig, SITE_LINK)).toEqual([]);
  });
});

import { NEW_PASSWORD } from '@dev/simulator/credentials';
import { createConfig } from '@test/fixtures/createConfig';

import { diffConfigs, findConfigMismatches } from './diffConfigs';

const LEASED_CONFIG = createConfig({ network: { mode: 'dhcp' } });
const UNLEASED_CONFIG = createConfig({
  network: { mode: 'dhcp', ip: null, prefix: null, gateway: null, dns: [] },
});
const PASSWORD_CONFIG = createConfig({ security: { newPassword: NEW_PASSWORD } });

describe('diffConfigs', () => {
  it('gives the old and the new value', () => {
    expect(diffConfigs(createConfig(), createConfig({ server: { port: 8443 } }))).toEqual([
      { section: 'server', field: 'server.port', oldValue: 8080, newValue: 8443 },
    ]);
  });

  it('lists a new password without its value', () => {
    expect(diffConfigs(createConfig(), PASSWORD_CONFIG)).toEqual([
      { section: 'security', field: 'security.newPassword', oldValue: null, newValue: null },
    ]);
  });

  it('lists every leased value in a switch to static', () => {
    expect(diffConfigs(LEASED_CONFIG, createConfig()).map(({ newValue }) => newValue)).toEqual([
      'static',
      '10.20.4.50',
      24,
      '10.20.4.1',
      ['10.20.0.2'],
    ]);
  });

  it('lists only the mode in a switch to DHCP', () => {
    expect(diffConfigs(createConfig(), UNLEASED_CONFIG)).toMatchObject([{ field: 'network.mode' }]);
  });
});

describe('findConfigMismatches', () => {
  it('names each field that differs', () => {
    const targetConfig = createConfig({ network: { dns: [] }, server: { useTls: true } });

    expect(findConfigMismatches(createConfig(), targetConfig)).toEqual([
      'network.dns',
      'server.useTls',
    ]);
  });

  it('ignores the password', () => {
    expect(findConfigMismatches(createConfig(), PASSWORD_CONFIG)).toEqual([]);
  });

  it('ignores the leased values', () => {
    expect(findConfigMismatches(LEASED_CONFIG, UNLEASED_CONFIG)).toEqual([]);
  });

  it('names the address while DHCP has no lease', () => {
    expect(findConfigMismatches(UNLEASED_CONFIG, UNLEASED_CONFIG)).toEqual(['network.ip']);
  });
});

import { NEW_PASSWORD, SHELL_CHARACTER_PASSWORD } from '@dev/simulator/credentials';
import { createConfig } from '@test/fixtures/createConfig';
import { SITE_LINK } from '@test/fixtures/links';

import { parseConfigDraft } from './parseConfigDraft';

function parseDraft(draft, activeOverrides = {}) {
  return parseConfigDraft(createConfig(activeOverrides), draft, SITE_LINK);
}

describe('target config', () => {
  it('equals the active config for an empty draft', () => {
    expect(parseDraft({})).toEqual({
      targetConfig: createConfig(),
      edits: [],
      errors: [],
      warnings: [],
    });
  });

  it('keeps unknown properties', () => {
    const activeConfig = {
      ...createConfig({ network: { mtu: 1400 } }),
      door: { unlockSeconds: 5 },
    };

    const { targetConfig } = parseConfigDraft(
      activeConfig,
      { 'network.ip': '10.20.4.60' },
      SITE_LINK,
    );

    expect(targetConfig).toMatchObject({
      network: { ip: '10.20.4.60', mtu: 1400 },
      door: { unlockSeconds: 5 },
    });
  });

  it('takes the prefix from the IP input', () => {
    const { targetConfig } = parseDraft({ 'network.ip': '10.20.4.60/22', 'network.prefix': '16' });

    expect(targetConfig.network).toMatchObject({ ip: '10.20.4.60', prefix: 22 });
  });

  it('has no gateway for a blank input', () => {
    expect(parseDraft({ 'network.gateway': ' ' }).targetConfig.network.gateway).toBeNull();
  });

  it('omits blank and repeated list entries', () => {
    const { targetConfig } = parseDraft({ 'time.ntpServers': ['', 'NTP.example', 'ntp.example'] });

    expect(targetConfig.time.ntpServers).toEqual(['ntp.example']);
  });

  it('has the password as typed', () => {
    const { targetConfig } = parseDraft({ 'security.newPassword': SHELL_CHARACTER_PASSWORD });

    expect(targetConfig.security.newPassword).toBe(SHELL_CHARACTER_PASSWORD);
  });

  it('starts a switch to static from the leased values', () => {
    const { targetConfig } = parseDraft(
      { 'network.mode': 'static' },
      { network: { mode: 'dhcp' } },
    );

    expect(targetConfig).toEqual(createConfig());
  });
});

describe('edits', () => {
  it('omit an input that normalizes to the active value', () => {
    expect(parseDraft({ 'network.prefix': '255.255.255.0' }).edits).toEqual([]);
  });

  it('include an invalid input', () => {
    expect(parseDraft({ 'server.port': '99999' }).edits).toEqual([
      { section: 'server', field: 'server.port', oldValue: 8080, newValue: '99999' },
    ]);
  });
});

describe('edits and errors', () => {
  it('never hold an invalid password', () => {
    const { edits, errors } = parseDraft({ 'security.newPassword': `${NEW_PASSWORD}\n` });

    expect(edits).toHaveLength(1);
    expect(JSON.stringify([edits, errors])).not.toContain(NEW_PASSWORD);
  });

  it('ignore static inputs in DHCP mode', () => {
    const result = parseDraft({
      'network.mode': 'dhcp',
      'network.ip': '10.',
      'network.gateway': '10.9.9.9',
    });

    expect(result).toMatchObject({ edits: [{ field: 'network.mode' }], errors: [] });
  });
});

describe('errors', () => {
  it.each([
    ['network.ip', '', 'required'],
    ['network.ip', '127.0.0.1', 'loopbackAddress'],
    ['network.ip', '239.1.1.1', 'multicastAddress'],
    ['network.ip', '10.20.4.0', 'networkAddress'],
    ['network.ip', '10.20.4.255', 'broadcastAddress'],
    ['network.ip', '10.20.4.1', 'addressIsGateway'],
    ['network.prefix', '', 'required'],
    ['network.gateway', '10.20.4.255', 'broadcastAddress'],
    ['network.dns', ['10.20.4.0'], 'networkAddress'],
    ['network.dns', ['10.20.0.2', '10.20.0.3', '10.20.0.4'], 'tooManyEntries'],
    ['server.host', '', 'required'],
    ['server.host', '10.20.4.255', 'broadcastAddress'],
    ['time.ntpServers', ['10.0.0.300'], 'invalidAddress'],
    ['time.ntpServers', ['a.example', 'b.example', 'c.example', 'd.example'], 'tooManyEntries'],
    ['security.passwordConfirmation', NEW_PASSWORD, 'passwordMismatch'],
  ])('report %s = %j as %s', (field, input, code) => {
    expect(parseDraft({ [field]: input }).errors).toMatchObject([
      { field, severity: 'error', code },
    ]);
  });

  it('report the unedited gateway when the address moves to another subnet', () => {
    expect(parseDraft({ 'network.ip': '10.20.5.60' }).errors).toEqual([
      {
        field: 'network.gateway',
        severity: 'error',
        code: 'gatewayOutsideSubnet',
        params: { subnet: '10.20.5.0/24' },
      },
    ]);
  });

  it('report a new password without its confirmation', () => {
    expect(parseDraft({ 'security.newPassword': NEW_PASSWORD }).errors).toMatchObject([
      { code: 'passwordMismatch' },
    ]);
  });

  it('count blank entries in the index', () => {
    expect(parseDraft({ 'network.dns': ['', '10.20'] }).errors).toMatchObject([{ index: 1 }]);
  });

  it.each(['10.20.4.0/31', '10.20.4.255/31', '10.20.4.0/32'])('are empty for %s', (input) => {
    expect(parseDraft({ 'network.ip': input, 'network.gateway': '' }).errors).toEqual([]);
  });

  it('require an address and a prefix in a switch to static without a lease', () => {
    const network = { mode: 'dhcp', ip: null, prefix: null, gateway: null, dns: [] };

    expect(parseDraft({ 'network.mode': 'static' }, { network }).errors).toMatchObject([
      { field: 'network.ip', code: 'required' },
      { field: 'network.prefix', code: 'required' },
    ]);
  });
});

describe('an invalid value that the controller holds', () => {
  const FACTORY_VALUES = {
    network: { hostname: 'DC400_A13F', gateway: '192.168.1.1' },
    server: { host: '' },
    time: { ntpServers: ['Pool.NTP.org.', ''] },
  };

  it('blocks no unrelated edit', () => {
    expect(parseDraft({ 'time.timezone': 'UTC' }, FACTORY_VALUES).errors).toEqual([]);
  });

  it('is written back unchanged', () => {
    expect(parseDraft({ 'time.timezone': 'UTC' }, FACTORY_VALUES).targetConfig).toMatchObject(
      FACTORY_VALUES,
    );
  });

  it.each([
    [{ 'network.ip': '10.20.4.60' }, 'network.gateway'],
    [{ 'server.port': '8443' }, 'server.host'],
    [{ 'network.hostname': 'door_12' }, 'network.hostname'],
  ])('blocks the related edit %j', (draft, field) => {
    expect(parseDraft(draft, FACTORY_VALUES).errors).toMatchObject([{ field }]);
  });

  it('blocks every edit if it is the static address', () => {
    const { errors } = parseDraft({ 'time.timezone': 'UTC' }, { network: { ip: null } });

    expect(errors).toMatchObject([{ field: 'network.ip', code: 'required' }]);
  });
});

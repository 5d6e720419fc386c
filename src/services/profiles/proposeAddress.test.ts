import { createDiscovery } from '@controller/discovery/createDiscovery';
import { createSimulatedSite } from '@dev/simulator/simulatedSite';
import { createConfig } from '@test/fixtures/createConfig';
import { createProfileSettings } from '@test/fixtures/createProfileSettings';
import { createHistoryRecord } from '@test/fixtures/history';

import { findTypedAddressWarning, proposeAddress } from './proposeAddress';

const OWN_MAC = '024C57200001';
const OTHER_CONTROLLER = { name: 'lobby', mac: '024C5710B207', ip: '10.20.4.60' };
const REQUEST = {
  profile: { ...createProfileSettings(), id: 'own-profile' },
  mac: OWN_MAC,
  activeNetwork: createConfig({ network: { mode: 'dhcp', ip: '10.20.4.120' } }).network,
  activeServerHost: '',
  records: [],
};

let site;
let discovery;

async function runProposal(overrides = {}, signal = new AbortController().signal) {
  const proposal = proposeAddress(discovery, { ...REQUEST, ...overrides }, signal);
  await jest.advanceTimersByTimeAsync(5_000);
  return proposal;
}

function addOrdinaryHosts(kind, hostCount) {
  for (let index = 0; index < hostCount; index += 1) {
    site.addOrdinaryHost({ kind, ip: `10.20.4.${60 + index}` });
  }
}

beforeEach(() => {
  jest.useFakeTimers();
  site = createSimulatedSite({ controllers: [], latencyMs: 0 });
  discovery = createDiscovery(site.transports);
});

it('proposes the first address of an unused range', async () => {
  expect(await runProposal()).toEqual({
    status: 'proposed',
    address: '10.20.4.60',
    isProbed: true,
  });
});

it('proposes no address for a DHCP profile', async () => {
  const profile = { ...REQUEST.profile, network: { mode: 'dhcp' } };

  expect(await runProposal({ profile })).toEqual({ status: 'dhcp' });
});

describe('reserved addresses', () => {
  it.each([
    ['the network address and the gateway', { firstAddress: '10.20.4.0' }, '10.20.4.2'],
    ['the phone', { firstAddress: '10.20.4.17' }, '10.20.4.18'],
    ['a DNS server', { dns: ['10.20.4.60'] }, '10.20.4.61'],
  ])('skips %s', async (_title, network, address) => {
    expect(await runProposal({ profile: createProfileSettings(network) })).toMatchObject({
      address,
    });
  });

  it('reports a full range when only the broadcast address is left', async () => {
    const profile = createProfileSettings({
      firstAddress: '10.20.4.255',
      lastAddress: '10.20.4.255',
    });

    expect(await runProposal({ profile })).toEqual({ status: 'rangeFull' });
  });

  it('skips a discovered controller that no longer answers', async () => {
    const controller = site.addController(OTHER_CONTROLLER);
    await runProposal();
    controller.powerOff();

    expect(await runProposal()).toMatchObject({ address: '10.20.4.61' });
  });

  it.each([
    ['verified', '10.20.4.61'],
    ['notVerified', '10.20.4.62'],
    ['failed', '10.20.4.62'],
  ])('follows a %s move from .61 to .60 with %s', async (status, address) => {
    const records = [createHistoryRecord({ status, oldAddress: '10.20.4.61' })];

    expect(await runProposal({ records })).toMatchObject({ address });
  });

  it.each([
    ['other-profile', 'other-site.example', '10.20.4.60'],
    ['other-profile', REQUEST.profile.server.host, '10.20.4.61'],
    ['own-profile', 'former-server.example', '10.20.4.61'],
  ])('follows a record of .60 from %s with server %s with %s', async (id, host, address) => {
    const targetConfig = createConfig({ server: { host } });
    const records = [createHistoryRecord({ profile: { id, name: id }, targetConfig })];

    expect(await runProposal({ records })).toMatchObject({ address });
  });

  it('reuses an address that a later verified run has left', async () => {
    const records = [createHistoryRecord({ newAddress: '10.20.4.70' }), createHistoryRecord()];

    expect(await runProposal({ records })).toMatchObject({ address: '10.20.4.60' });
  });
});

describe('probes', () => {
  it.each(['sshServer', 'silentPort', 'endlessSender', 'refusing'])(
    'skips the address of a %s host',
    async (kind) => {
      addOrdinaryHosts(kind, 1);

      expect(await runProposal()).toMatchObject({ address: '10.20.4.61' });
    },
  );

  it('reports a full range when every address answers', async () => {
    addOrdinaryHosts('refusing', 40);

    expect(await runProposal()).toEqual({ status: 'rangeFull' });
  });

  it('skips several silent ports within one probe timeout', async () => {
    addOrdinaryHosts('silentPort', 5);
    const onProposal = jest.fn();

    void proposeAddress(discovery, REQUEST, new AbortController().signal).then(onProposal);
    await jest.advanceTimersByTimeAsync(800);

    expect(onProposal).toHaveBeenCalledWith(expect.objectContaining({ address: '10.20.4.65' }));
  });

  it.each([
    ['the range is outside the subnet of the phone', () => site.plugIntoController()],
    ['a VPN blocks probes', () => site.setConditions({ isBlockedByVpn: true })],
  ])('marks the address as not probed when %s', async (_title, arrangeSite) => {
    arrangeSite();

    expect(await runProposal()).toMatchObject({ address: '10.20.4.60', isProbed: false });
  });

  it('resolves with canceled when a probe is aborted', async () => {
    const abortController = new AbortController();
    setTimeout(() => abortController.abort(), 100);

    expect(await runProposal({}, abortController.signal)).toEqual({ status: 'canceled' });
  });
});

describe('a controller that is configured again', () => {
  const { network: activeNetwork } = createConfig({ network: { ip: '10.20.4.75' } });
  const activeServerHost = REQUEST.profile.server.host;
  const ownRecord = createHistoryRecord({
    mac: OWN_MAC,
    newAddress: '10.20.4.75',
    targetConfig: createConfig({ network: activeNetwork }),
  });

  it('keeps its static address without a record when it has the server of the profile', async () => {
    expect(await runProposal({ activeNetwork, activeServerHost })).toEqual({
      status: 'kept',
      address: '10.20.4.75',
    });
  });

  it('does not keep an address that the history has for another controller', async () => {
    const records = [createHistoryRecord({ newAddress: '10.20.4.75' })];

    expect(await runProposal({ activeNetwork, activeServerHost, records })).toMatchObject({
      address: '10.20.4.60',
    });
  });

  it('keeps its recorded address although a controller of another site has it too', async () => {
    const records = [createHistoryRecord({ newAddress: '10.20.4.75' }), ownRecord];

    expect(await runProposal({ activeNetwork, records })).toMatchObject({ status: 'kept' });
  });

  it('gets its recorded address back after a factory reset', async () => {
    expect(await runProposal({ records: [ownRecord] })).toMatchObject({ address: '10.20.4.75' });
  });
});

describe('a factory address in the range', () => {
  const FACTORY_IP = '10.20.4.60';

  it('is not kept by the first new controller', async () => {
    const { network: activeNetwork } = createConfig({ network: { ip: FACTORY_IP } });

    expect(await runProposal({ activeNetwork })).toMatchObject({ address: '10.20.4.61' });
  });

  it('is not proposed once two controllers have come from it', async () => {
    const records = [
      createHistoryRecord({ oldAddress: FACTORY_IP, newAddress: '10.20.4.62' }),
      createHistoryRecord({
        mac: OTHER_CONTROLLER.mac,
        oldAddress: FACTORY_IP,
        newAddress: '10.20.4.61',
      }),
    ];

    expect(await runProposal({ records })).toMatchObject({ address: '10.20.4.63' });
  });
});

describe('findTypedAddressWarning', () => {
  it.each([
    ['10.20.4.61', null],
    ['10.20.4.', null],
    ['10.20.4.60', 'reserved'],
    [' 10,20,4,060 ', 'reserved'],
    ['10.20.4.100', 'outsideRange'],
  ])('for %j returns %j', (input, expectedWarning) => {
    const request = { ...REQUEST, records: [createHistoryRecord()] };

    expect(findTypedAddressWarning(discovery.getSnapshot(), request, input)).toBe(expectedWarning);
  });
});

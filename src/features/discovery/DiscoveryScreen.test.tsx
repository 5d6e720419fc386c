import { setStringAsync } from 'expo-clipboard';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { Linking, RefreshControl } from 'react-native';

import * as endpointModule from '@controller/discovery/getControllerEndpoint';
import type { DiscoveredController, DiscoverySnapshot } from '@controller/discovery/types';
import { FRONT_ENTRANCE, LOADING_DOCK, PARKING_GATE } from '@dev/simulator/defaultControllers';
import { createFakeController } from '@test/fakes/fakeController';
import { type FakeServices, launchFakeServices } from '@test/fakes/launchFakeServices';
import { createHistoryRecord } from '@test/fixtures/history';
import { SITE_LINK } from '@test/fixtures/links';
import { advanceTime, renderApp } from '@test/screens/renderApp';
import { pressButtons, typeText } from '@test/screens/userActions';

import { nowMsAtom } from './discoveryAtoms';

const RUNNING_SCAN = { status: 'running', probedCount: 192, totalCount: 254 } as const;

let services: FakeServices;

beforeEach(async () => {
  const controllers = [PARKING_GATE, LOADING_DOCK, FRONT_ENTRANCE].map(createFakeController);
  services = await launchFakeServices({ controllers });
});

function updateSnapshot(changes: Partial<DiscoverySnapshot>) {
  act(() => services.discovery.updateSnapshot(changes));
}

function updateController(mac: string, changes: Partial<DiscoveredController>) {
  const controllers = services.discovery
    .getSnapshot()
    .controllers.map((controller) =>
      controller.mac === mac ? { ...controller, ...changes } : controller,
    );
  updateSnapshot({ controllers });
}

function listRowNames() {
  return screen
    .queryAllByText(/^(front-entrance|loading-dock|parking-gate)$/)
    .map((text) => text.props.children);
}

/** A row calls `getControllerEndpoint` once per render. */
function recordRowRenders() {
  const spy = jest.spyOn(endpointModule, 'getControllerEndpoint').mockClear();
  return () => spy.mock.calls.map(([controller]) => controller.name);
}

describe('the status', () => {
  it.each<[string, Partial<DiscoverySnapshot>]>([
    ['Wired: 10.20.4.17/24', {}],
    ['Tethering active', { link: { ...SITE_LINK, status: 'tethering' } }],
    ['No wired network', { link: { status: 'disconnected' } }],
    [
      'Waiting for an address',
      { link: { status: 'waitingForAddress', linkId: 'link-2', interfaceName: 'eth0' } },
    ],
    ['Scanning · 192 of 254 addresses', { subnetScan: RUNNING_SCAN }],
    ['Looking for controllers', { controllers: [] }],
    ['No controllers found', { controllers: [], hasSearchTimedOut: true }],
    ['Network too large to scan', { subnetScan: { status: 'subnetTooLarge' } }],
    ['A VPN blocks the cable', { blockedBy: 'vpn' }],
    ['It holds 1,024 controllers. The rest are not shown.', { isListFull: true }],
  ])('reads "%s"', async (expectedText, changes) => {
    await renderApp(services);

    updateSnapshot(changes);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it.each<Partial<DiscoverySnapshot>>([
    { link: { status: 'disconnected' } },
    { controllers: [], hasSearchTimedOut: true },
  ])('gives no tethering advice for %j on a phone without tethering', async (changes) => {
    const wiredNetwork = { ...services.wiredNetwork, supportsTethering: false };
    await renderApp({ ...services, wiredNetwork });

    updateSnapshot(changes);

    expect(screen.queryByText(/tethering/i)).toBeNull();
  });

  it('opens the tethering settings when there is no link', async () => {
    const openTetheringSettings = jest.spyOn(services.wiredNetwork, 'openTetheringSettings');
    await renderApp(services);
    updateSnapshot({ link: { status: 'disconnected' } });

    await pressButtons('Open tethering settings');

    expect(openTetheringSettings).toHaveBeenCalledTimes(1);
  });

  it('opens the system settings when the permission is denied', async () => {
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    await renderApp(services);
    updateSnapshot({ blockedBy: 'permission' });

    await pressButtons('Open phone settings');

    expect(openSettings).toHaveBeenCalledTimes(1);
  });
});

describe('the list', () => {
  beforeEach(() => renderApp(services));

  it('has the supported models in order of appearance, then the others', () => {
    expect(listRowNames()).toEqual(['loading-dock', 'front-entrance', 'parking-gate']);
  });

  it('is hidden without a wired network', () => {
    updateSnapshot({ link: { status: 'disconnected' } });

    expect(listRowNames()).toEqual([]);
  });

  it('does not open an unsupported model', () => {
    fireEvent.press(screen.getByText('Use the desktop configuration tool for this model'));

    expect(screen).toHavePathname('/');
  });

  it('opens one Login screen on a double tap', async () => {
    const row = screen.getByRole('button', { name: /front-entrance/ });

    fireEvent.press(row);
    fireEvent.press(row);
    await pressButtons('Back');

    expect(screen).toHavePathname('/');
  });

  it('copies the address on press and hold', async () => {
    fireEvent(screen.getByText('front-entrance'), 'longPress');
    await advanceTime(0);

    expect(setStringAsync).toHaveBeenCalledWith('10.20.4.50');
  });

  it.each(['Front ', 'a13f', 'A1:3F'])('keeps only the match for the search "%s"', (query) => {
    typeText('Search by name or MAC', query);

    expect(listRowNames()).toEqual(['front-entrance']);
  });

  it('returns from a search without a match', async () => {
    typeText('Search by name or MAC', 'kitchen');

    await pressButtons('Show all controllers');

    expect(listRowNames()).toHaveLength(3);
  });

  it('marks a controller outside the subnet of the phone', () => {
    updateController(LOADING_DOCK.mac, { ipv4: '192.168.1.50' });

    expect(screen.getByRole('button', { name: /Other subnet/ })).toHaveTextContent(/loading-dock/);
  });

  it('counts the time since a stale controller was seen', async () => {
    updateController(LOADING_DOCK.mac, { isStale: true, lastSeenMs: Date.now() - 40_000 });

    await advanceTime(2000);

    expect(screen.getByText('Not seen for 42 s')).toBeOnTheScreen();
  });

  it('renders exactly one row when one controller changes', () => {
    const listRenderedNames = recordRowRenders();

    updateController(LOADING_DOCK.mac, { ipv4: '10.20.4.61' });

    expect(listRenderedNames()).toEqual(['loading-dock']);
  });

  it('renders no row for scan progress', () => {
    const listRenderedNames = recordRowRenders();

    updateSnapshot({ subnetScan: RUNNING_SCAN });

    expect(listRenderedNames()).toEqual([]);
  });

  it('renders no row when the clock advances', async () => {
    const listRenderedNames = recordRowRenders();

    await advanceTime(20_000);

    expect(listRenderedNames()).toEqual([]);
  });
});

describe('the scan', () => {
  beforeEach(() => renderApp(services));

  it('stops while another screen is open', async () => {
    await pressButtons(/front-entrance/);

    expect(services.discovery.scanSubscriptionCount).toBe(0);
  });

  it('resumes on return', async () => {
    await pressButtons(/front-entrance/, 'Back');

    expect(services.discovery.scanSubscriptionCount).toBe(1);
  });

  it('restarts on a pull', () => {
    fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');

    expect(services.discovery.restartScan).toHaveBeenCalledTimes(1);
  });

  it('restarts from its button', async () => {
    await pressButtons('Scan again');

    expect(services.discovery.restartScan).toHaveBeenCalledTimes(1);
  });
});

it('stops the last-seen clock while another screen is open', async () => {
  const store = await renderApp(services);
  await pressButtons(/front-entrance/);
  const blurTimeMs = store.get(nowMsAtom);

  await advanceTime(5000);

  expect(store.get(nowMsAtom)).toBe(blurTimeMs);
});

it.each([
  ['verified', /Configured/],
  ['notVerified', /Not verified/],
] as const)('marks a controller whose last run is %s', async (status, expectedMark) => {
  const newAddress = createFakeController(LOADING_DOCK).config.network.ip;
  const record = createHistoryRecord({ mac: LOADING_DOCK.mac, newAddress, status });
  jest.spyOn(services.history, 'getSnapshot').mockReturnValue([record]);

  await renderApp(services);

  expect(screen.getByRole('button', { name: /loading-dock/ })).toHaveTextContent(expectedMark);
});

it('does not call a controller configured that has left its verified static address', async () => {
  const record = createHistoryRecord({ mac: LOADING_DOCK.mac, newAddress: '10.20.4.99' });
  jest.spyOn(services.history, 'getSnapshot').mockReturnValue([record]);

  await renderApp(services);

  expect(screen.getByRole('button', { name: /loading-dock/ })).not.toHaveTextContent(/Configured/);
});

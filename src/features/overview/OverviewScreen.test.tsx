import { act, screen } from 'expo-router/testing-library';

import type { ConfigDraft } from '@controller/config/types';
import { enterBackgroundAtom } from '@state/appLifecycle';
import { configDraftAtom } from '@state/configDraft';
import { createFakeController } from '@test/fakes/fakeController';
import { launchFakeServices } from '@test/fakes/launchFakeServices';
import { DRAFTS } from '@test/fixtures/applyFixture';
import { startTestSession } from '@test/fixtures/startTestSession';
import { mockBackButton } from '@test/screens/mockBackButton';
import { advanceTime, openRoute, renderApp } from '@test/screens/renderApp';
import { renderOverview } from '@test/screens/renderOverview';
import { pressButtons, submitLogin } from '@test/screens/userActions';

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;
const PENDING_REPLY = new Promise<never>(() => undefined);

async function openOverview({ draft = {} as ConfigDraft, clockOffsetMs = 0 } = {}) {
  const services = await launchFakeServices({
    controllers: [createFakeController({ clockOffsetMs })],
  });
  const store = await renderOverview(services, draft);
  return { ...services, store };
}

async function openLostOverview() {
  const overview = await openOverview({ draft: DRAFTS.server });
  await act(async () => overview.controllerLink.dropConnections());
  return overview;
}

describe('reading the config', () => {
  it('shows a loading state until the controller answers', async () => {
    const services = await launchFakeServices();
    services.controllerLink.queueReply('readConfig', PENDING_REPLY);

    await renderOverview(services);

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it('reads again on Retry after a failure', async () => {
    const services = await launchFakeServices();
    services.controllerLink.queueReply('readConfig', { status: 'commandFailed' });
    await renderOverview(services);

    await pressButtons('Retry');

    expect(screen.getByText('10.20.4.50/24')).toBeOnTheScreen();
  });
});

describe('pending edits', () => {
  it('counts them on a tile that still shows the active value', async () => {
    await openOverview({ draft: DRAFTS.address });

    expect(screen.getByRole('button', { name: 'Network' })).toHaveAccessibilityValue({
      text: '10.20.4.50/24, Static, 1 change',
    });
  });

  it('discards them after a confirmation', async () => {
    await openOverview({ draft: DRAFTS.address });

    await pressButtons('Discard changes', 'Discard');

    expect(screen.queryByRole('button', { name: 'Review & apply' })).toBeNull();
  });
});

describe('the clock', () => {
  it.each([
    [-8 * MINUTE_MS, 'Clock is 8 minutes behind'],
    [3 * DAY_MS, 'Clock is 3 days ahead'],
    [-57 * 365 * DAY_MS, 'Clock is 57 years behind'],
  ])('formats an offset of %d ms as "%s"', async (clockOffsetMs, expectedTitle) => {
    await openOverview({ clockOffsetMs });

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });

  it('has no banner for a drift of exactly 5 minutes', async () => {
    await openOverview({ clockOffsetMs: 5 * MINUTE_MS });

    expect(screen.getByLabelText('Clock drift, 5 minutes ahead')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Set to phone time' })).toBeNull();
  });

  it('keeps the controller time running', async () => {
    await openOverview({ clockOffsetMs: -8 * MINUTE_MS });
    jest.setSystemTime(new Date(2027, 0, 8, 9, 41, 0));

    await advanceTime(3000);

    expect(screen.getByLabelText('Controller time, 09:33:03')).toBeOnTheScreen();
  });

  it('is in sync after "Set to phone time"', async () => {
    await openOverview({ clockOffsetMs: -8 * MINUTE_MS });

    await pressButtons('Set to phone time');

    expect(screen.getByLabelText('Clock drift, In sync')).toBeOnTheScreen();
  });

  it('shows an error when the controller does not keep the time', async () => {
    const { controllerLink } = await openOverview({ clockOffsetMs: -8 * MINUTE_MS });
    controllerLink.queueReply('setClock', { status: 'ok', value: null });

    await pressButtons('Set to phone time');

    expect(screen.getByText('Could not set the clock')).toBeOnTheScreen();
  });

  it('sends a diagnostics event when the controller does not keep the time', async () => {
    const { controllerLink, diagnostics } = await openOverview({ clockOffsetMs: -8 * MINUTE_MS });
    const reportEvent = jest.spyOn(diagnostics, 'reportEvent');
    controllerLink.queueReply('setClock', { status: 'ok', value: null });

    await pressButtons('Set to phone time');

    expect(reportEvent).toHaveBeenCalledWith('clockSetFailed', 'stillDrifting');
  });
});

describe('a lost connection', () => {
  it('says that the edits are kept', async () => {
    await openLostOverview();

    expect(screen.getByText('Connection lost')).toBeOnTheScreen();
    expect(screen.getByText(/kept for 30 minutes/)).toBeOnTheScreen();
  });

  it('is restored by Reconnect, with the edits', async () => {
    await openLostOverview();

    await pressButtons('Reconnect');

    expect(screen.getByText('Connected')).toBeOnTheScreen();
    expect(screen.getByText('1 change')).toBeOnTheScreen();
  });

  it('names the cause when Reconnect fails', async () => {
    const { controllerLink } = await openLostOverview();
    controllerLink.queueReply('openConnection', { status: 'noAnswer' });

    await pressButtons('Reconnect');

    expect(screen.getByRole('alert')).toHaveTextContent(/Nothing answers at 10\.20\.4\.50/);
  });

  it.each(['hostKeyMismatch', 'authenticationFailed'] as const)(
    'leads to Login when Reconnect ends with %s',
    async (status) => {
      const { controllerLink } = await openLostOverview();
      controllerLink.queueReply('openConnection', { status });

      await pressButtons('Reconnect', 'Log in again');

      expect(screen).toHavePathname('/login');
    },
  );

  it('aborts a pending Reconnect when the user leaves', async () => {
    const { controllerLink } = await openLostOverview();
    const openConnection = jest.spyOn(controllerLink, 'openConnection');
    controllerLink.queueReply('openConnection', PENDING_REPLY);

    await pressButtons('Reconnect', 'Close');

    expect(openConnection).toHaveBeenCalledWith(
      expect.anything(),
      expect.objectContaining({ aborted: true }),
    );
  });

  it('keeps the edits for the next login when the user leaves', async () => {
    const { store } = await openLostOverview();

    await pressButtons('Close');
    await act(() => startTestSession(store));

    expect(store.get(configDraftAtom)).toEqual(DRAFTS.server);
  });
});

it('returns to the edits through Login after the background timeout', async () => {
  const { store } = await openOverview({ draft: DRAFTS.server });
  store.set(enterBackgroundAtom);
  await advanceTime(3 * MINUTE_MS);

  await pressButtons('Log in again');
  await submitLogin();
  await pressButtons('Trust');

  expect(screen.getByText('Connected')).toBeOnTheScreen();
  expect(screen.getByText('1 change')).toBeOnTheScreen();
});

describe('leaving', () => {
  it('closes the connection on Disconnect', async () => {
    const { controllerLink } = await openOverview();

    await pressButtons('Disconnect');

    expect(screen).toHavePathname('/');
    expect(controllerLink.openConnections.size).toBe(0);
  });

  it("asks first when Android's back button is pressed with pending edits", async () => {
    const pressBackButton = mockBackButton();
    await openOverview({ draft: DRAFTS.server });

    pressBackButton();

    expect(screen.getByText('Disconnect without applying?')).toBeOnTheScreen();
  });

  it('stays connected when the disconnect confirmation is canceled', async () => {
    await openOverview({ draft: DRAFTS.server });

    await pressButtons('Disconnect', 'Cancel');

    expect(screen.getByText('Connected')).toBeOnTheScreen();
  });

  it('discards the edits when the disconnect is confirmed', async () => {
    const { store } = await openOverview({ draft: DRAFTS.server });

    await pressButtons('Disconnect', 'Discard and disconnect');
    await act(() => startTestSession(store));

    expect(screen).toHavePathname('/');
    expect(store.get(configDraftAtom)).toEqual({});
  });

  it('closes the connection when a link opens another screen', async () => {
    const { controllerLink } = await openOverview();

    await openRoute('/settings');

    expect(controllerLink.openConnections.size).toBe(0);
  });

  it('closes the connection when a screen crashes', async () => {
    const consoleError = jest.spyOn(console, 'error').mockImplementation();
    const controller = createFakeController();
    // The overview cannot render a config without this section.
    Reflect.deleteProperty(controller.config, 'time');
    const services = await launchFakeServices({ controllers: [controller] });

    await renderOverview(services);
    consoleError.mockRestore();

    expect(services.controllerLink.openConnections.size).toBe(0);
  });
});

it.each(['/controller', '/controller/network', '/controller/review', '/controller/apply'])(
  'opens Discovery for %s without a session',
  async (initialUrl) => {
    await renderApp(await launchFakeServices(), { initialUrl });

    expect(screen).toHavePathname('/');
  },
);

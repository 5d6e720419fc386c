import { FRONT_ENTRANCE } from '@dev/simulator/defaultControllers';
import { createSessionStore } from '@test/fixtures/createSessionStore';
import { resolveWithTimers } from '@test/setup/advanceTimers';

import { enterBackgroundAtom, enterForegroundAtom } from './appLifecycle';
import { applySnapshotAtom, leaveApplyAtom, retryApplyAtom, startApplyAtom } from './apply';
import { configDraftAtom, parsedDraftAtom, updateDraftAtom } from './configDraft';
import { sessionAtom } from './session';

const BACKGROUND_TIMEOUT_MS = 180_000;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

/** No timer runs meanwhile, as when the system suspends the app. */
function suspendApp(store, durationMs) {
  store.set(enterBackgroundAtom);
  jest.setSystemTime(Date.now() + durationMs);
  store.set(enterForegroundAtom);
}

it.each([
  [BACKGROUND_TIMEOUT_MS - 1, 'connected'],
  [BACKGROUND_TIMEOUT_MS, 'expired'],
])('after a suspension of %i ms the session is %s', async (durationMs, expectedStatus) => {
  const { store } = await createSessionStore();

  suspendApp(store, durationMs);

  expect(store.get(sessionAtom).status).toBe(expectedStatus);
});

it('closes the connection in the background when timers keep running', async () => {
  const { site, store } = await createSessionStore();

  store.set(enterBackgroundAtom);
  await jest.advanceTimersByTimeAsync(BACKGROUND_TIMEOUT_MS);

  expect(site.countOpenResources().sshConnectionCount).toBe(0);
});

it('sends no command from the background', async () => {
  const { site, store } = await createSessionStore();
  site.traffic.clear();

  store.set(enterBackgroundAtom);
  await jest.advanceTimersByTimeAsync(60_000);

  expect(site.traffic.commands).toEqual([]);
});

it('discards the credentials of an expired session', async () => {
  const { store } = await createSessionStore();

  suspendApp(store, BACKGROUND_TIMEOUT_MS);

  expect(store.get(sessionAtom)).not.toHaveProperty('credentials');
});

it('keeps the draft of an expired session', async () => {
  const { store } = await createSessionStore();
  store.set(updateDraftAtom, { 'server.port': '8443' });

  suspendApp(store, BACKGROUND_TIMEOUT_MS);

  expect(store.get(configDraftAtom)).toEqual({ 'server.port': '8443' });
});

it('notices on return that the cable was pulled', async () => {
  const { site, store } = await createSessionStore();

  store.set(enterBackgroundAtom);
  site.unplugCable();
  store.set(enterForegroundAtom);

  expect(store.get(sessionAtom).status).toBe('lost');
});

it('monitors the connection again after the return', async () => {
  const { site, store } = await createSessionStore();
  suspendApp(store, 1_000);

  site.getController(FRONT_ENTRANCE.mac).powerOff();
  await jest.advanceTimersByTimeAsync(15_000);

  expect(store.get(sessionAtom).status).toBe('lost');
});

describe('an apply run that outlasts the background timeout', () => {
  async function finishRunInBackground() {
    const { site, store } = await createSessionStore();
    store.set(updateDraftAtom, { 'network.ip': '10.20.9.60', 'network.gateway': '10.20.9.1' });
    void store.set(startApplyAtom, store.get(parsedDraftAtom).warnings);
    store.set(enterBackgroundAtom);
    await jest.advanceTimersByTimeAsync(BACKGROUND_TIMEOUT_MS + 10_000);
    site.setPhoneAddress({ ip: '10.20.9.17', prefix: 24 });
    await jest.advanceTimersByTimeAsync(10_000);
    return { site, store };
  }

  it('is not aborted', async () => {
    const { store } = await finishRunInBackground();

    expect(store.get(applySnapshotAtom).outcome.status).toBe('verified');
  });

  it('leaves an expired session', async () => {
    const { store } = await finishRunInBackground();
    store.set(enterForegroundAtom);

    store.set(leaveApplyAtom);

    expect(store.get(sessionAtom).status).toBe('expired');
  });

  it('has its connection closed when it ends', async () => {
    const { site } = await finishRunInBackground();

    expect(site.countOpenResources().sshConnectionCount).toBe(0);
  });
});

describe('a failed run whose result stays open past the background timeout', () => {
  async function suspendOnResult() {
    const { site, store } = await createSessionStore();
    site.failNextCall('upload');
    store.set(updateDraftAtom, { 'server.port': '8443' });
    await store.set(startApplyAtom, []);
    suspendApp(store, BACKGROUND_TIMEOUT_MS);
    return store;
  }

  it('leaves an expired session', async () => {
    const store = await suspendOnResult();

    store.set(leaveApplyAtom);

    expect(store.get(sessionAtom).status).toBe('expired');
  });

  it('leaves a connected session after a retry', async () => {
    const store = await suspendOnResult();
    await resolveWithTimers(store.set(retryApplyAtom));

    store.set(leaveApplyAtom);

    expect(store.get(sessionAtom).status).toBe('connected');
  });
});

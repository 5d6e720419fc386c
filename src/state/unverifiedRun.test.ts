/** What the session does after the user has left the result of a run that is not verified. */

import { toPasswordInputs } from '@controller/config/configInputs';
import { TEMPORARY_CONFIG_PATH } from '@controller/protocol/commands';
import { NEW_PASSWORD, TEST_LOGIN } from '@dev/simulator/credentials';
import { FRONT_ENTRANCE } from '@dev/simulator/defaultControllers';
import { DRAFTS, OLD_IP } from '@test/fixtures/applyFixture';
import { createSessionStore } from '@test/fixtures/createSessionStore';
import { startTestSession } from '@test/fixtures/startTestSession';
import { resolveWithTimers } from '@test/setup/advanceTimers';

import { applySnapshotAtom, leaveApplyAtom, startApplyAtom } from './apply';
import { configDraftAtom, discardDraftAtom, parsedDraftAtom, updateDraftAtom } from './configDraft';
import { sessionAtom } from './session';
import { reconnectSessionAtom } from './sessionActions';
import { historyAtom } from './snapshots';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

async function applyAndLeave(store, draft) {
  store.set(updateDraftAtom, draft);
  await resolveWithTimers(store.set(startApplyAtom, store.get(parsedDraftAtom).warnings));
  store.set(leaveApplyAtom);
  return store.get(applySnapshotAtom).outcome;
}

describe('with a new address that is stored and not active', () => {
  async function createStoreWithStoredAddress() {
    const { site, store } = await createSessionStore();
    site.failNextCall('apply');
    site.injectFault({ kind: 'error', callKind: 'upload', callIndex: 1 });
    await applyAndLeave(store, DRAFTS.address);
    store.set(discardDraftAtom);
    return { site, store };
  }

  it('a run whose write fails says that a restart may still activate it', async () => {
    const { site, store } = await createStoreWithStoredAddress();
    site.failNextCall('upload');

    const outcome = await applyAndLeave(store, DRAFTS.server);

    expect(outcome.controllerState).toBe('earlierRunUnverified');
    expect(store.get(historyAtom)).toMatchObject([{ status: 'failed' }, { status: 'notVerified' }]);
  });

  it('a run that writes the active config back reports an unchanged controller', async () => {
    const { site, store } = await createStoreWithStoredAddress();
    site.failNextCall('apply');

    const outcome = await applyAndLeave(store, DRAFTS.server);

    expect(outcome.controllerState).toBe('unchanged');
  });

  it('a run whose target is active already replaces the stored config', async () => {
    const { site, store } = await createStoreWithStoredAddress();

    await applyAndLeave(store, toPasswordInputs(TEST_LOGIN.password));

    const storedConfig = JSON.parse(site.getController(FRONT_ENTRANCE.mac).readConfigFile());
    expect(storedConfig.network.ip).toBe(OLD_IP);
    expect(store.get(historyAtom)[0].status).toBe('verified');
  });
});

describe('reconnectSessionAtom', () => {
  /** Another host key answers during the run, so the run cannot verify what it activated. */
  async function createLostStore(draft) {
    const { site, store } = await createSessionStore();
    site.injectFault({ kind: 'otherHostKey', callKind: 'openConnection' });
    await applyAndLeave(store, draft);
    return { site, store, controller: site.getController(FRONT_ENTRANCE.mac) };
  }

  function reconnectSession(store) {
    return resolveWithTimers(store.set(reconnectSessionAtom, new AbortController().signal));
  }

  it.each([
    ['a new address', DRAFTS.address],
    ['an address from DHCP', DRAFTS.dhcp],
    ['a new password', DRAFTS.password],
    ['a new address and password', { ...DRAFTS.address, ...DRAFTS.password }],
  ])('reaches a controller that took %s', async (_title, draft) => {
    const { site, store, controller } = await createLostStore(draft);
    site.clearFaults();

    await reconnectSession(store);

    expect(store.get(sessionAtom)).toMatchObject({
      status: 'connected',
      endpoint: { host: controller.address.ip },
      credentials: { password: controller.password },
    });
  });

  it('falls back to the old password', async () => {
    const { site, store, controller } = await createLostStore(DRAFTS.password);
    site.clearFaults();
    controller.setPassword(TEST_LOGIN.password);

    expect(await reconnectSession(store)).toBe('connected');
    expect(store.get(configDraftAtom)['security.newPassword']).toBe(NEW_PASSWORD);
  });

  it('removes the password that the controller accepts from the draft', async () => {
    const { site, store } = await createLostStore(DRAFTS.password);
    site.clearFaults();

    await reconnectSession(store);

    expect(store.get(configDraftAtom)).toEqual({});
  });

  it('keeps the host key pinned at the new address', async () => {
    const { store } = await createLostStore(DRAFTS.address);

    expect(await reconnectSession(store)).toBe('hostKeyMismatch');
  });
});

it('removes the temporary file of an interrupted write at the next login', async () => {
  const { site, store } = await createSessionStore();
  const { files } = site.getController(FRONT_ENTRANCE.mac);
  site.injectFault({ kind: 'dropAfterEffect', callKind: 'upload' });
  site.injectFault({ kind: 'silence', callKind: 'openConnection', isPersistent: true });
  await applyAndLeave(store, DRAFTS.password);
  site.clearFaults();
  expect(files.has(TEMPORARY_CONFIG_PATH)).toBe(true);

  await startTestSession(store);
  await jest.advanceTimersByTimeAsync(0);

  expect(files.has(TEMPORARY_CONFIG_PATH)).toBe(false);
});

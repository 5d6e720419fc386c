import { NEW_PASSWORD, SITE_PROFILE_PASSWORD } from '@dev/simulator/credentials';
import { LOADING_DOCK } from '@dev/simulator/defaultControllers';
import { createSessionStore } from '@test/fixtures/createSessionStore';
import { startTestSession } from '@test/fixtures/startTestSession';

import {
  configDraftAtom,
  discardDraftAtom,
  draftProfileAtom,
  mergeProfileDraftAtom,
  revertFieldsAtom,
  updateDraftAtom,
} from './configDraft';
import { endSessionAtom, handleConnectionLossAtom } from './sessionActions';

const DRAFT = { 'server.port': '8443' };
const MINUTE_MS = 60_000;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

async function createStoreWithDraft() {
  const { store } = await createSessionStore();
  store.set(updateDraftAtom, DRAFT);
  return store;
}

it('reverts only the given fields', async () => {
  const store = await createStoreWithDraft();
  store.set(updateDraftAtom, { 'server.useTls': true });

  store.set(revertFieldsAtom, ['server.useTls']);

  expect(store.get(configDraftAtom)).toEqual(DRAFT);
});

it('does not restore a discarded draft', async () => {
  const store = await createStoreWithDraft();

  store.set(discardDraftAtom);
  await startTestSession(store);

  expect(store.get(configDraftAtom)).toEqual({});
});

describe('after a lost connection', () => {
  let store;

  beforeEach(async () => {
    store = await createStoreWithDraft();
    store.set(handleConnectionLossAtom);
  });

  it.each([
    [29, DRAFT],
    [30, {}],
  ])('a login %i minutes later has the draft %j', async (minuteCount, expectedDraft) => {
    await jest.advanceTimersByTimeAsync(minuteCount * MINUTE_MS);
    await startTestSession(store);

    expect(store.get(configDraftAtom)).toEqual(expectedDraft);
  });

  it('the draft expires also while timers are suspended', async () => {
    jest.setSystemTime(Date.now() + 30 * MINUTE_MS);
    await startTestSession(store);

    expect(store.get(configDraftAtom)).toEqual({});
  });

  it('a restored draft no longer expires', async () => {
    await startTestSession(store);
    await jest.advanceTimersByTimeAsync(31 * MINUTE_MS);

    expect(store.get(configDraftAtom)).toEqual(DRAFT);
  });

  it('another controller does not get the draft', async () => {
    await startTestSession(store, LOADING_DOCK);

    expect(store.get(configDraftAtom)).toEqual({});
  });

  it('the draft outlives a session with another controller', async () => {
    await startTestSession(store, LOADING_DOCK);
    store.set(endSessionAtom);
    await startTestSession(store);

    expect(store.get(configDraftAtom)).toEqual(DRAFT);
  });
});

describe('a draft from a profile', () => {
  it.each([
    [{ 'server.port': '9000' }, 'password-1'],
    [{ 'security.newPassword': NEW_PASSWORD }, null],
  ])('after the edit %j has the passwordId %j', async (patch, expectedPasswordId) => {
    const { store } = await createSessionStore();
    const profile = { id: 'profile-1', name: 'Head office', passwordId: 'password-1' };
    store.set(mergeProfileDraftAtom, { 'security.newPassword': SITE_PROFILE_PASSWORD }, profile);

    store.set(updateDraftAtom, patch);

    expect(store.get(draftProfileAtom).passwordId).toBe(expectedPasswordId);
  });
});

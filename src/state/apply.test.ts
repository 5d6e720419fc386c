import { DRAFTS } from '@test/fixtures/applyFixture';
import { createSessionStore } from '@test/fixtures/createSessionStore';
import { launchServices } from '@test/fixtures/launchServices';
import { advanceTimersUntil, resolveWithTimers } from '@test/setup/advanceTimers';

import {
  applySnapshotAtom,
  hasRecordUpdateFailedAtom,
  leaveApplyAtom,
  retryApplyAtom,
  startApplyAtom,
} from './apply';
import { configDraftAtom, updateDraftAtom } from './configDraft';
import { sessionAtom } from './session';
import { historyAtom } from './snapshots';

const MAX_RUN_DURATION_MS = 180_000;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

async function applyDraft(store, draft, confirmedWarnings = []) {
  store.set(updateDraftAtom, draft);
  void store.set(startApplyAtom, confirmedWarnings);
  await jest.advanceTimersByTimeAsync(MAX_RUN_DURATION_MS);
}

it('starts no second run on a second call', async () => {
  const { site, store } = await createSessionStore();
  store.set(updateDraftAtom, DRAFTS.server);

  await Promise.all([store.set(startApplyAtom, []), store.set(startApplyAtom, [])]);

  expect(site.traffic.uploads).toHaveLength(1);
});

it('returns a session that is connected at the new address', async () => {
  const { store } = await createSessionStore();
  await applyDraft(store, DRAFTS.address);

  store.set(leaveApplyAtom);

  expect(store.get(sessionAtom)).toMatchObject({
    status: 'connected',
    endpoint: { host: '10.20.4.60' },
  });
});

describe('the draft', () => {
  it('is discarded after a verified run', async () => {
    const { store } = await createSessionStore();

    await applyDraft(store, DRAFTS.server);

    expect(store.get(configDraftAtom)).toEqual({});
  });

  it('is kept after a failed run', async () => {
    const { site, store } = await createSessionStore();
    site.failNextCall('upload');

    await applyDraft(store, DRAFTS.password);
    store.set(leaveApplyAtom);

    expect(store.get(configDraftAtom)).toEqual(DRAFTS.password);
  });

  it('keeps SSH off when only the second run failed', async () => {
    const { site, store } = await createSessionStore();
    site.injectFault({ kind: 'error', callKind: 'apply', callIndex: 1 });

    await applyDraft(store, { ...DRAFTS.server, 'security.sshEnabled': false }, [
      { field: 'security.sshEnabled', code: 'sshDisabled' },
    ]);

    expect(store.get(configDraftAtom)).toEqual({ 'security.sshEnabled': false });
  });

  it('loses a password that a partly applied run has set', async () => {
    const { site, store } = await createSessionStore();
    site.injectFault({ kind: 'ignoredField', field: 'server.port' });

    await applyDraft(store, { ...DRAFTS.server, ...DRAFTS.password });
    store.set(leaveApplyAtom);

    expect(store.get(configDraftAtom)).toEqual(DRAFTS.server);
  });
});

describe('the history', () => {
  it('gets a verified record with both addresses', async () => {
    const { store } = await createSessionStore();

    await applyDraft(store, DRAFTS.address);

    expect(store.get(historyAtom)).toMatchObject([
      { status: 'verified', oldAddress: '10.20.4.50', newAddress: '10.20.4.60' },
    ]);
  });

  it('keeps one record for a run that is retried', async () => {
    const { site, store } = await createSessionStore();
    site.failNextCall('upload');
    await applyDraft(store, DRAFTS.server);

    await store.set(retryApplyAtom);

    expect(store.get(historyAtom)).toMatchObject([{ status: 'verified' }]);
  });

  it('keeps the old address and the password change of an earlier attempt', async () => {
    const { site, store } = await createSessionStore();
    site.injectFault({ kind: 'ignoredField', field: 'server.port' });
    await applyDraft(store, { ...DRAFTS.server, ...DRAFTS.address, ...DRAFTS.password });

    await resolveWithTimers(store.set(retryApplyAtom));

    expect(store.get(historyAtom)).toMatchObject([
      { status: 'verified', oldAddress: '10.20.4.50', hasNewPassword: true },
    ]);
  });

  it('has an interrupted record when the app is killed during a retry', async () => {
    const { site, phone, store } = await createSessionStore();
    site.failNextCall('upload');
    await applyDraft(store, DRAFTS.address);
    site.injectFault({ kind: 'silence', callKind: 'move' });
    void store.set(retryApplyAtom);
    await advanceTimersUntil(() => site.getPendingFaults().length === 0);

    const { history } = await launchServices({ phone });

    expect(history.getSnapshot()).toMatchObject([{ status: 'notVerified', isInterrupted: true }]);
  });

  it('has a failed run as not verified when a restart may still activate it', async () => {
    const { site, store } = await createSessionStore();
    site.failNextCall('apply');
    site.injectFault({ kind: 'error', callKind: 'upload', callIndex: 1 });

    await applyDraft(store, DRAFTS.address);

    expect(store.get(applySnapshotAtom).outcome.controllerState).toBe('mayApplyAtRestart');
    expect(store.get(historyAtom)).toMatchObject([{ status: 'notVerified' }]);
  });

  it('has a partly applied run as not verified, because a restart may move the controller', async () => {
    const { site, store } = await createSessionStore();
    site.injectFault({ kind: 'ignoredField', field: 'network.ip' });

    await applyDraft(store, { ...DRAFTS.server, ...DRAFTS.address });

    expect(store.get(historyAtom)).toMatchObject([{ status: 'notVerified' }]);
  });

  it('has a run that failed to turn SSH off as not verified', async () => {
    const { site, store } = await createSessionStore();
    site.failNextCall('apply');

    await applyDraft(store, { 'security.sshEnabled': false }, [
      { field: 'security.sshEnabled', code: 'sshDisabled' },
    ]);

    expect(store.get(historyAtom)).toMatchObject([{ status: 'notVerified' }]);
  });

  it('reports an outcome that it could not store', async () => {
    const { services, store } = await createSessionStore();
    jest
      .spyOn(services.history, 'recordRunOutcome')
      .mockRejectedValue(new Error('storage is full'));

    await applyDraft(store, DRAFTS.server);

    expect(store.get(hasRecordUpdateFailedAtom)).toBe(true);
  });
});

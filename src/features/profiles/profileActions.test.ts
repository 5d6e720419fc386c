import { NEW_PASSWORD, SITE_PROFILE_PASSWORD } from '@dev/simulator/credentials';
import {
  draftProfileAtom,
  mergeProfileDraftAtom,
  parsedDraftAtom,
  updateDraftAtom,
} from '@state/configDraft';
import { endSessionAtom, readActiveConfigAtom } from '@state/sessionActions';
import { createProfileSettings } from '@test/fixtures/createProfileSettings';
import { createSessionStore } from '@test/fixtures/createSessionStore';
import { startTestSession } from '@test/fixtures/startTestSession';

import { deleteProfileAtom, deleteProfilePasswordAtom, saveProfileAtom } from './profileActions';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

function saveProfile(store, profileId, newPassword) {
  const changes = { profileId, settings: createProfileSettings(), newPassword };
  return store.set(saveProfileAtom, changes, '');
}

/** Leaves a draft from a profile behind, with `laterEdits` on top of it. */
async function abandonProfileDraft(laterEdits = {}) {
  const { store } = await createSessionStore();
  const { profileId, passwordId } = await saveProfile(store, null, SITE_PROFILE_PASSWORD);
  const usage = { id: profileId, name: 'Head office', passwordId };
  store.set(mergeProfileDraftAtom, { 'security.newPassword': SITE_PROFILE_PASSWORD }, usage);
  store.set(updateDraftAtom, laterEdits);
  store.set(endSessionAtom);
  return { store, profileId, passwordId };
}

async function restoreDraftPassword(store) {
  await startTestSession(store);
  await store.set(readActiveConfigAtom);
  return {
    password: store.get(parsedDraftAtom).targetConfig.security.newPassword,
    passwordId: store.get(draftProfileAtom).passwordId,
  };
}

describe('an abandoned draft', () => {
  it('takes the password that replaced its own', async () => {
    const { store, profileId } = await abandonProfileDraft();

    const { passwordId } = await saveProfile(store, profileId, NEW_PASSWORD);

    expect(await restoreDraftPassword(store)).toEqual({ password: NEW_PASSWORD, passwordId });
  });

  it('keeps its password when only the settings are saved', async () => {
    const { store, profileId, passwordId } = await abandonProfileDraft();

    await saveProfile(store, profileId, null);

    expect(await restoreDraftPassword(store)).toEqual({
      password: SITE_PROFILE_PASSWORD,
      passwordId,
    });
  });

  it.each([
    ['the password', deleteProfilePasswordAtom],
    ['the profile', deleteProfileAtom],
  ])('sets no password once %s is deleted', async (_title, deletionAtom) => {
    const { store, profileId } = await abandonProfileDraft();

    await store.set(deletionAtom, profileId);

    expect(await restoreDraftPassword(store)).toEqual({ password: null, passwordId: null });
  });

  it('keeps a password that the user typed when the profile is deleted', async () => {
    const { store, profileId } = await abandonProfileDraft({
      'security.newPassword': NEW_PASSWORD,
    });

    await store.set(deleteProfileAtom, profileId);

    expect(await restoreDraftPassword(store)).toEqual({ password: NEW_PASSWORD, passwordId: null });
  });
});

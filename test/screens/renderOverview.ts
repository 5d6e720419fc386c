import { act } from 'expo-router/testing-library';

import type { ConfigDraft } from '@controller/config/types';
import type { Services } from '@services/createServices';
import { updateDraftAtom } from '@state/configDraft';
import type { StateStore } from '@state/store';

import { openRoute, renderApp } from './renderApp';
import { startTestSession } from '../fixtures/startTestSession';

/** Renders the overview of the front entrance, logged in, with `draft` as its pending edits. */
export async function renderOverview(
  services: Services,
  draft: ConfigDraft = {},
): Promise<StateStore> {
  const store = await renderApp(services);
  await act(async () => {
    await startTestSession(store);
    store.set(updateDraftAtom, draft);
  });
  await openRoute('/controller');
  return store;
}

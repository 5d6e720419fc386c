import { router, type Href } from 'expo-router';
import { act, renderRouter } from 'expo-router/testing-library';
import { useStore } from 'jotai';
import { createRef, useImperativeHandle, type Ref } from 'react';

import type { Services } from '@services/createServices';
import { AppProviders } from '@shell/AppProviders';
import type { StateStore } from '@state/store';

function StoreHandle({ ref }: { ref: Ref<StateStore> }) {
  const store = useStore();
  useImperativeHandle(ref, () => store);
  return null;
}

/** Advances the fake timers that `renderApp` turns on, and renders what changed. */
export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function openRoute(href: Href): Promise<void> {
  await act(async () => router.push(href));
  await advanceTime(0);
}

/** Renders the real routes over loaded `services`. Returns the app's store. */
export async function renderApp(
  services: Services,
  { initialUrl = '/', isFirstLaunch = false } = {},
): Promise<StateStore> {
  if (!isFirstLaunch) {
    await services.preferences.updatePreferences({ hasSeenGuide: true });
  }
  const storeRef = createRef<StateStore>();
  renderRouter('src/app', {
    initialUrl,
    wrapper: ({ children }) => (
      <AppProviders services={services}>
        <StoreHandle ref={storeRef} />
        {children}
      </AppProviders>
    ),
  });
  await advanceTime(0);
  return storeRef.current!;
}

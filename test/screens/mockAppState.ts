import { act } from '@testing-library/react-native';
import { AppState, type AppStateEvent, type AppStateStatus } from 'react-native';

/** Call it before rendering. The result delivers an `AppState` event to the current listeners. */
export function mockAppState() {
  const subscriptions = new Set<{ eventName: AppStateEvent; listener: (state) => void }>();
  jest.spyOn(AppState, 'addEventListener').mockImplementation((eventName, listener) => {
    const subscription = { eventName, listener, remove: () => subscriptions.delete(subscription) };
    subscriptions.add(subscription);
    return subscription;
  });

  return async function emitAppStateEvent(eventName: AppStateEvent, appState?: AppStateStatus) {
    await act(async () =>
      [...subscriptions]
        .filter((subscription) => subscription.eventName === eventName)
        .forEach(({ listener }) => listener(appState)),
    );
  };
}

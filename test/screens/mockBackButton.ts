import { act } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

/** Call it before rendering. The result presses Android's back button and says if it was handled. */
export function mockBackButton() {
  const listeners = new Set<() => boolean | null | undefined>();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });

  return function pressBackButton() {
    let isHandled = false;
    act(() => {
      isHandled = [...listeners].reverse().some((listener) => listener());
    });
    return isHandled;
  };
}

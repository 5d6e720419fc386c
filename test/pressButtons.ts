import { fireEvent, screen } from 'expo-router/testing-library';

import { advanceTime } from './renderApp';

/** Presses each named button in turn, and lets the promises that it starts settle. */
export async function pressButtons(...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) {
    fireEvent.press(screen.getByRole('button', { name }));
    await advanceTime(0);
  }
}

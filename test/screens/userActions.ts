import { act } from '@testing-library/react-native';
import { fireEvent, screen } from 'expo-router/testing-library';

import { TEST_LOGIN } from '@dev/simulator/credentials';

import { advanceTime } from './renderApp';

/** Presses each named button in turn, and lets the promises that it starts settle. */
export async function pressButtons(...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) {
    fireEvent.press(screen.getByRole('button', { name }));
    await advanceTime(0);
  }
}

export function typeText(label: string, text: string): void {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

export function fillFields(textsByLabel: Record<string, string>): void {
  Object.entries(textsByLabel).forEach(([label, text]) => typeText(label, text));
}

/** Both presses arrive before the first has caused a render. */
export async function doublePressButton(name: string): Promise<void> {
  const button = screen.getByRole('button', { name });
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
}

/** Starts on Login. */
export async function submitLogin(password = TEST_LOGIN.password): Promise<void> {
  typeText('Username', TEST_LOGIN.username);
  typeText('Password', password);
  await pressButtons('Log in');
}

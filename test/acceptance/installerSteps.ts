import { fireEvent, screen } from 'expo-router/testing-library';

import { TEST_LOGIN } from '@dev/simulator/credentials';

import { launchServices } from '../launchServices';
import { pressButtons } from '../pressButtons';
import { advanceTime, renderApp } from '../renderApp';

export const CONTROLLER_ROW = /^front-entrance/;

const MDNS_DELAY_MS = 1_000;
const APPLY_DURATION_MS = 15_000;

/** Starts the app on the simulator's transports, and waits until the controllers are listed. */
export async function launchApp(options?: Parameters<typeof launchServices>[0]): Promise<void> {
  await renderApp(await launchServices(options));
  await advanceTime(MDNS_DELAY_MS);
}

export function typeText(label: string, text: string): void {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

/** Starts on Login. */
export async function submitLogin(password = TEST_LOGIN.password): Promise<void> {
  typeText('Username', TEST_LOGIN.username);
  typeText('Password', password);
  await pressButtons('Log in');
}

/** Starts on Discovery and ends on the overview. */
export async function logInAndTrust(): Promise<void> {
  await pressButtons(CONTROLLER_ROW);
  await submitLogin();
  await pressButtons('Trust');
}

/** Starts and ends on the overview. */
export async function editSection(
  section: string,
  textsByLabel: Record<string, string>,
): Promise<void> {
  await pressButtons(section);
  Object.entries(textsByLabel).forEach(([label, text]) => typeText(label, text));
  await pressButtons('Done');
}

/** Starts on the overview and ends on the result screen. */
export async function applyEdits(): Promise<void> {
  await pressButtons('Review & apply', 'Write and activate');
  await advanceTime(APPLY_DURATION_MS);
}

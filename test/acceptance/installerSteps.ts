import { launchServices } from '../fixtures/launchServices';
import { advanceTime, renderApp } from '../screens/renderApp';
import { fillFields, pressButtons, submitLogin } from '../screens/userActions';

export const CONTROLLER_ROW = /^front-entrance/;

const MDNS_DELAY_MS = 1_000;
const APPLY_DURATION_MS = 15_000;

/** Starts the app on the simulator's transports, and waits until the controllers are listed. */
export async function launchApp(options?: Parameters<typeof launchServices>[0]): Promise<void> {
  await renderApp(await launchServices(options));
  await advanceTime(MDNS_DELAY_MS);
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
  fillFields(textsByLabel);
  await pressButtons('Done');
}

/** Starts on the overview and ends on the result screen. */
export async function applyEdits(): Promise<void> {
  await pressButtons('Review & apply', 'Write and activate');
  await advanceTime(APPLY_DURATION_MS);
}

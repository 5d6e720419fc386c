import { act, screen } from 'expo-router/testing-library';
import { TextInput } from 'react-native';

import type { ConfigDraft } from '@controller/config/types';
import { NEW_PASSWORD } from '@dev/simulator/credentials';
import { createFakeController } from '@test/fakes/fakeController';
import { launchFakeServices } from '@test/fakes/launchFakeServices';
import { DRAFTS } from '@test/fixtures/applyFixture';
import { createConfig } from '@test/fixtures/createConfig';
import { advanceTime } from '@test/screens/renderApp';
import { renderOverview } from '@test/screens/renderOverview';
import { doublePressButton, pressButtons } from '@test/screens/userActions';

async function openReview(draft: ConfigDraft) {
  const controller = createFakeController();
  const services = await launchFakeServices({ controllers: [controller] });
  await renderOverview(services, draft);
  await pressButtons('Review & apply');
  return { ...services, controller };
}

function getButton(name: string) {
  return screen.getByRole('button', { name });
}

it('shows the old and the normalized new value', async () => {
  await openReview({ 'network.ip': '10,20,4,060' });

  expect(getButton('IP address')).toHaveAccessibilityValue({
    text: 'from 10.20.4.50 to 10.20.4.60',
  });
});

it('lists a new password without its value', async () => {
  await openReview(DRAFTS.password);

  expect(getButton('New password')).toHaveAccessibilityValue({ text: 'Will be replaced' });
  expect(screen.queryByText(NEW_PASSWORD, { exact: false })).toBeNull();
});

it.each([
  [DRAFTS.address, /reconnects at 10\.20\.4\.60/],
  [DRAFTS.dhcp, /finds the controller by its MAC address/],
])('announces the address change of %j', async (draft, expectedNotice) => {
  await openReview(draft);

  expect(screen.getByText(expectedNotice)).toBeOnTheScreen();
});

describe('an error on a field that was not edited', () => {
  const DRAFT = { 'network.ip': '10.20.9.60' };

  it('disables "Write and activate"', async () => {
    await openReview(DRAFT);

    expect(getButton('Write and activate')).toBeDisabled();
  });

  it('is shown on the row of that field', async () => {
    await openReview(DRAFT);

    expect(getButton('Gateway')).toHaveTextContent(/The gateway must be inside 10\.20\.9\.0\/24/);
  });

  it('opens that field with the focus', async () => {
    await openReview(DRAFT);

    await pressButtons('Gateway');

    const focusedInput = jest.mocked(TextInput.prototype.focus).mock.contexts.at(-1);
    expect(focusedInput).toHaveProperty(['props', 'aria-label'], 'Gateway');
  });
});

describe('a warning', () => {
  it('prevents the write until it is confirmed', async () => {
    const { controller } = await openReview(DRAFTS.sshOff);

    await pressButtons('Write and activate', 'Cancel');

    expect(controller.config.security.sshEnabled).toBe(true);
  });

  it('allows the write once it is confirmed', async () => {
    const { controller } = await openReview(DRAFTS.sshOff);

    await pressButtons('Write and activate', 'Apply anyway');

    expect(controller.config.security.sshEnabled).toBe(false);
  });
});

it('starts one run on a double tap', async () => {
  const { history } = await openReview(DRAFTS.server);

  await doublePressButton('Write and activate');
  await advanceTime(0);

  expect(history.getSnapshot()).toHaveLength(1);
  expect(screen.getByText('Controller configured')).toBeOnTheScreen();
});

it('disables "Write and activate" while the connection is lost', async () => {
  const { controllerLink } = await openReview(DRAFTS.server);

  await act(async () => controllerLink.dropConnections());

  expect(screen.getByText('Connection lost')).toBeOnTheScreen();
  expect(getButton('Write and activate')).toBeDisabled();
});

describe('a field that changed on the controller meanwhile', () => {
  async function applyWithConflict() {
    const { controller } = await openReview(DRAFTS.server);
    controller.config = createConfig({ server: { port: 9000 } });
    await pressButtons('Write and activate');
  }

  it('is named and compared with its current value', async () => {
    await applyWithConflict();

    expect(screen.getByText(/^Server port\. This attempt wrote nothing/)).toBeOnTheScreen();
    expect(getButton('Server port')).toHaveAccessibilityValue({ text: 'from 9000 to 8443' });
  });

  it('can be applied on the second attempt', async () => {
    await applyWithConflict();

    await pressButtons('Write and activate');

    expect(screen.getByText('Controller configured')).toBeOnTheScreen();
  });
});

it('says that nothing is left after the last edit is undone', async () => {
  await openReview(DRAFTS.server);

  await pressButtons('Server port', 'Undo change to Server port', 'Done');

  expect(screen.getByText('Nothing to apply')).toBeOnTheScreen();
});

it('promises no reconnect while SSH is off', async () => {
  const config = createConfig({ security: { sshEnabled: false } });
  const services = await launchFakeServices({ controllers: [createFakeController({ config })] });
  await renderOverview(services, DRAFTS.address);

  await pressButtons('Review & apply');

  expect(screen.queryByText(/reconnects at/)).toBeNull();
});

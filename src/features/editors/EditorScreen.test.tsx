import { act, fireEvent, screen } from 'expo-router/testing-library';

import { NEW_PASSWORD, SHELL_CHARACTER_PASSWORD } from '@dev/simulator/credentials';
import { configDraftAtom } from '@state/configDraft';
import { createFakeController } from '@test/fakes/fakeController';
import { launchFakeServices } from '@test/fakes/launchFakeServices';
import { createConfig } from '@test/fixtures/createConfig';
import { renderOverview } from '@test/screens/renderOverview';
import { doublePressButton, pressButtons, typeText } from '@test/screens/userActions';

jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  useCalendars: () => [{ timeZone: 'Europe/Lisbon' }],
}));

async function openEditor(title: string, config = createConfig()) {
  const services = await launchFakeServices({ controllers: [createFakeController({ config })] });
  const store = await renderOverview(services);
  await pressButtons(title);
  return { ...services, store };
}

function focusAndTypeText(label: string, text: string) {
  fireEvent(screen.getByLabelText(label), 'focus');
  typeText(label, text);
}

function typeTextAndBlur(label: string, text: string) {
  focusAndTypeText(label, text);
  fireEvent(screen.getByLabelText(label), 'blur');
}

describe('a text field', () => {
  it('shows the old value once it is changed', async () => {
    await openEditor('Network');

    focusAndTypeText('IP address', '10.20.4.60');

    expect(screen.getByText('Was 10.20.4.50')).toBeOnTheScreen();
  });

  it('returns to the active value on undo', async () => {
    await openEditor('Network');
    focusAndTypeText('IP address', '10.20.4.60');

    await pressButtons('Undo change to IP address');

    expect(screen.getByLabelText('IP address')).toHaveDisplayValue('10.20.4.50');
  });

  it('shows no error while an address is only unfinished', async () => {
    await openEditor('Network');

    focusAndTypeText('IP address', '10.20.');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('shows an error at once when more characters cannot resolve it', async () => {
    await openEditor('Network');

    focusAndTypeText('IP address', '10.20.400');

    expect(screen.getByText('Invalid address')).toBeOnTheScreen();
  });

  it.each([
    ['IP address', '10.20.', 'Invalid address'],
    ['Gateway', '10.20.5.1', 'The gateway must be inside 10.20.4.0/24'],
    ['Hostname', 'door_12', /cannot contain “_”/],
    ['DNS server', '127.0.0.1', /loopback address/],
  ])('rejects the %s "%s" when it loses focus', async (label, text, expectedMessage) => {
    await openEditor('Network');

    typeTextAndBlur(label, text);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it.each([
    ['IP address', '10,20,004,60 ', '10.20.4.60'],
    ['Prefix or subnet mask', '255.255.0.0', '16'],
    ['DNS server', '010,020,0,9', '10.20.0.9'],
  ])('normalizes the %s "%s" to %s when it loses focus', async (label, text, expectedText) => {
    await openEditor('Network');

    typeTextAndBlur(label, text);

    expect(screen.getByLabelText(label)).toHaveDisplayValue(expectedText);
  });

  it('edits nothing through focus alone', async () => {
    const { store } = await openEditor('Network', createConfig({ network: { hostname: 'Lobby' } }));

    fireEvent(screen.getByLabelText('Hostname'), 'focus');
    fireEvent(screen.getByLabelText('Hostname'), 'blur');

    expect(store.get(configDraftAtom)).toEqual({});
  });
});

describe('leaving an editor', () => {
  it.each(['Done', 'Back'])('keeps the edits after %s', async (buttonName) => {
    await openEditor('Server');
    focusAndTypeText('Server port', '8443');

    await pressButtons(buttonName);

    expect(screen.getByText('1 change')).toBeOnTheScreen();
  });

  it('normalizes the field that still has the focus', async () => {
    await openEditor('Network');
    focusAndTypeText('IP address', '10.20.4.60/16');

    await pressButtons('Done', 'Network');

    expect(screen.getByLabelText('Prefix or subnet mask')).toHaveDisplayValue('16');
  });

  it('stops at the overview after a double tap on Done', async () => {
    await openEditor('Server');

    await doublePressButton('Done');

    expect(screen).toHavePathname('/controller');
  });
});

it('shows a lost connection', async () => {
  const { controllerLink } = await openEditor('Server');
  focusAndTypeText('Server host', 'access.hq');

  await act(async () => controllerLink.dropConnections());

  expect(screen.getByText('Connection lost')).toBeOnTheScreen();
});

it('keeps the typed text when the connection is lost', async () => {
  const { controllerLink } = await openEditor('Server');
  focusAndTypeText('Server host', 'access.hq');

  await act(async () => controllerLink.dropConnections());

  expect(screen.getByLabelText('Server host')).toHaveDisplayValue('access.hq');
});

describe('DHCP', () => {
  const DHCP_CONFIG = createConfig({ network: { mode: 'dhcp' } });

  it('shows the leased values as read-only rows', async () => {
    await openEditor('Network', DHCP_CONFIG);

    expect(screen.getByLabelText('IP address, 10.20.4.50')).toBeOnTheScreen();
    expect(screen.queryByDisplayValue('10.20.4.50')).toBeNull();
  });

  it('starts a switch to static from the leased values', async () => {
    await openEditor('Network', DHCP_CONFIG);

    await pressButtons('Static');

    expect(screen.getByLabelText('Gateway')).toHaveDisplayValue('10.20.4.1');
  });
});

describe('a list', () => {
  it('replaces the add button with its limit at the maximum', async () => {
    await openEditor('Network');

    await pressButtons('Add DNS server');

    expect(screen.getByText('A controller takes at most 2 DNS servers.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Add DNS server' })).toBeNull();
  });

  it('keeps the other entries when one is removed', async () => {
    await openEditor('Time', createConfig({ time: { ntpServers: ['a.example', 'b.example'] } }));

    await pressButtons('Remove Time server 1');

    expect(screen.getByLabelText('Time server')).toHaveDisplayValue('b.example');
  });
});

describe('the time zone picker', () => {
  it("lists the phone's zone first", async () => {
    await openEditor('Time');

    await pressButtons('Time zone');

    expect(screen.getAllByRole('radio')[0]).toHaveAccessibleName('Europe/Lisbon');
  });

  it('selects a search result', async () => {
    const { store } = await openEditor('Time');
    await pressButtons('Time zone');

    focusAndTypeText('Search city or region', 'new york');
    fireEvent.press(screen.getByRole('radio'));

    expect(store.get(configDraftAtom)).toEqual({ 'time.timezone': 'America/New_York' });
  });
});

describe('security', () => {
  it('updates the checklist as the password is typed', async () => {
    await openEditor('Security');

    focusAndTypeText('New password', NEW_PASSWORD.slice(0, 3));

    expect(screen.getByLabelText('At least one letter: met')).toBeOnTheScreen();
    expect(screen.getByLabelText('At least one digit: not met')).toBeOnTheScreen();
  });

  it('reports no mismatch before the password has been repeated', async () => {
    await openEditor('Security');

    focusAndTypeText('New password', NEW_PASSWORD);

    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('reports a missing confirmation when the focus leaves', async () => {
    await openEditor('Security');

    typeTextAndBlur('New password', NEW_PASSWORD);

    expect(screen.getByText('The two passwords are not the same')).toBeOnTheScreen();
  });

  it('does not trim a password', async () => {
    const { store } = await openEditor('Security');

    typeTextAndBlur('New password', SHELL_CHARACTER_PASSWORD);

    expect(store.get(configDraftAtom)['security.newPassword']).toBe(SHELL_CHARACTER_PASSWORD);
  });

  it('clears both password inputs on undo', async () => {
    const { store } = await openEditor('Security');
    focusAndTypeText('New password', NEW_PASSWORD);
    focusAndTypeText('Repeat new password', NEW_PASSWORD);

    await pressButtons('Undo change to New password');

    expect(store.get(configDraftAtom)).toEqual({});
  });

  it('warns when SSH is turned off', async () => {
    await openEditor('Security');

    fireEvent.press(screen.getByRole('switch', { name: 'SSH access' }));

    expect(screen.getByText(/you will lose access/)).toBeOnTheScreen();
  });
});

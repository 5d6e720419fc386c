import { fireEvent, screen } from 'expo-router/testing-library';

import { createSimulatedPhone, type SimulatedPhone } from '@dev/simulator/simulatedPhone';
import type { HistoryRecord } from '@services/history/historyRecord';
import { launchFakeServices } from '@test/fakes/launchFakeServices';
import { createConfig } from '@test/fixtures/createConfig';
import { createDoorRecords, toHistoryEntries } from '@test/fixtures/history';
import { openRoute, renderApp } from '@test/screens/renderApp';
import { pressButtons, typeText } from '@test/screens/userActions';

const [FIRST_RECORD, SECOND_RECORD] = createDoorRecords(2);
const PROFILE_RECORD = { ...SECOND_RECORD, profile: { id: 'profile-1', name: 'Head office' } };
const UNVERIFIED_RECORD = { ...SECOND_RECORD, status: 'notVerified' } as const;

async function renderHistory(records: HistoryRecord[] = [FIRST_RECORD, SECOND_RECORD]) {
  const phone = createSimulatedPhone();
  toHistoryEntries(records).forEach(([key, text]) => phone.storedValues.set(key, text));
  const services = await launchFakeServices({ phone });
  await renderApp(services, { initialUrl: '/history' });
  return { phone, history: services.history };
}

function listHostnames() {
  return screen.queryAllByText(/^door-\d+$/).map((element) => element.props.children);
}

function searchHistory(query: string) {
  typeText('Name, address or MAC', query);
}

function readSharedText(phone: SimulatedPhone) {
  return Buffer.from(phone.sharedFiles[0].content).toString('utf16le');
}

describe('the list', () => {
  it('starts with the newest record', async () => {
    await renderHistory();

    expect(listHostnames()).toEqual(['door-2', 'door-1']);
  });

  it('renders only the first rows of 2,000 records', async () => {
    await renderHistory(createDoorRecords(2000));

    expect(listHostnames()).toHaveLength(8);
  });

  it('finds a record among 2,000', async () => {
    await renderHistory(createDoorRecords(2000));

    searchHistory('Door 777');

    expect(listHostnames()).toEqual(['door-777']);
  });

  it('says when nothing matches', async () => {
    await renderHistory();

    searchHistory('lobby');

    expect(screen.getByText('No matching record')).toBeOnTheScreen();
  });

  it('filters the records that need a check', async () => {
    await renderHistory([FIRST_RECORD, UNVERIFIED_RECORD]);

    await pressButtons('To check');

    expect(listHostnames()).toEqual(['door-2']);
  });
});

describe('a record', () => {
  it.each([
    'Old address, 10.20.4.50',
    'New address, 10.20.4.101',
    'Server, 10.20.0.10:8080',
    'Profile, Head office',
    'MAC address, 02:4C:57:20:00:02',
    'Model, DC-400',
    'Firmware, 3.8.2',
  ])('shows the row "%s"', async (label) => {
    await renderHistory([PROFILE_RECORD]);

    await pressButtons('door-2');

    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  });

  it('offers no check after a later verified run of its controller', async () => {
    await renderHistory([
      UNVERIFIED_RECORD,
      { ...SECOND_RECORD, id: 'record-3', sequenceNumber: 3 },
    ]);

    await openRoute(`/history/${UNVERIFIED_RECORD.id}`);

    expect(screen.getByText(/needs no check/)).toBeOnTheScreen();
    expect(screen.queryByText('Check now')).not.toBeOnTheScreen();
  });

  it('shows no server for a controller without a server host', async () => {
    await renderHistory([
      { ...FIRST_RECORD, targetConfig: createConfig({ server: { host: '' } }) },
    ]);

    await openRoute(`/history/${FIRST_RECORD.id}`);

    expect(screen.getByText('New address')).toBeOnTheScreen();
    expect(screen.queryByText('Server')).toBeNull();
  });

  it('redirects to the list if its id is unknown', async () => {
    await renderHistory();

    await openRoute('/history/unknown');

    expect(screen).toHavePathname('/history');
  });
});

describe('deleting', () => {
  it('removes a record through its swipe action', async () => {
    await renderHistory();

    fireEvent(screen.getByRole('button', { name: 'door-2' }), 'accessibilityAction');
    await pressButtons('Delete');

    expect(listHostnames()).toEqual(['door-1']);
  });

  it('returns to the updated list from the detail screen', async () => {
    await renderHistory();

    await pressButtons('door-2', 'Delete record', 'Delete');

    expect(listHostnames()).toEqual(['door-1']);
  });

  it('clears the history after confirmation', async () => {
    await renderHistory();

    await pressButtons('Clear history', 'Clear history');

    expect(screen.getByText('No history yet')).toBeOnTheScreen();
  });

  it('keeps the history after Cancel', async () => {
    const { history } = await renderHistory();

    await pressButtons('Clear history', 'Cancel');

    expect(history.getSnapshot()).toHaveLength(2);
  });

  it('warns before clearing a run that needs a check', async () => {
    await renderHistory([UNVERIFIED_RECORD]);

    await pressButtons('Clear history');

    expect(screen.getByText('1 change is not verified')).toBeOnTheScreen();
  });
});

describe('exporting', () => {
  it('opens the share sheet at once when no record has a profile', async () => {
    const { phone } = await renderHistory();

    await pressButtons('Export');

    expect(readSharedText(phone)).toMatch(/"Old address".*"door-1".*"Verified"/s);
  });

  it.each([
    ['All records', ['door-1', 'door-2']],
    ['Head office', ['door-2']],
  ])('shares the records of the choice "%s"', async (choice, expected) => {
    const { phone } = await renderHistory([FIRST_RECORD, PROFILE_RECORD]);

    await pressButtons('Export', choice);

    expect(readSharedText(phone).match(/door-\d/g)).toEqual(expected);
  });

  it('reports a failure of the share sheet', async () => {
    const { phone } = await renderHistory();
    phone.failNextOperation('share');

    await pressButtons('Export');

    expect(screen.getByText(/^The export failed/)).toBeOnTheScreen();
  });
});

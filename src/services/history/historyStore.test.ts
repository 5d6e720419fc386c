import { NEW_PASSWORD } from '@dev/simulator/credentials';
import { createSimulatedPhone } from '@dev/simulator/simulatedPhone';
import { createConfig } from '@test/fixtures/createConfig';
import { createRunStart } from '@test/fixtures/history';
import { launchServices } from '@test/fixtures/launchServices';

let phone;
let history;

async function readRecordsAfterRelaunch() {
  const relaunched = await launchServices({ phone });
  return relaunched.history.getSnapshot();
}

beforeEach(async () => {
  jest.useFakeTimers({ now: 5_000 });
  phone = createSimulatedPhone();
  ({ history } = await launchServices({ phone }));
});

describe('recordRunStart', () => {
  it('lists a running apply as not verified, but not as interrupted', async () => {
    await history.recordRunStart(createRunStart());

    expect(history.getSnapshot()).toMatchObject([{ status: 'notVerified', isInterrupted: false }]);
  });

  it('leaves no record when the password assignment cannot be stored', async () => {
    const { keyValueStorage } = phone.adapters;
    jest
      .spyOn(keyValueStorage, 'setItem')
      .mockResolvedValueOnce(undefined)
      .mockRejectedValueOnce(new Error('storage is full'));
    const profile = { id: 'profile-1', name: 'Head office', passwordId: 'password-1' };

    const recordId = history.recordRunStart(createRunStart({ profile, hasNewPassword: true }));

    await expect(recordId).rejects.toThrow('storage is full');
    expect(history.getSnapshot()).toEqual([]);
  });

  it('leaves an interrupted record with both addresses when the app is killed', async () => {
    await history.recordRunStart(createRunStart());

    expect(await readRecordsAfterRelaunch()).toMatchObject([
      {
        status: 'notVerified',
        isInterrupted: true,
        oldAddress: '10.20.4.50',
        newAddress: '10.20.4.60',
        port: 22,
      },
    ]);
  });

  it.each([
    ['the new password', createConfig({ security: { newPassword: NEW_PASSWORD } })],
    ['an unknown section', { ...createConfig(), vpn: { key: NEW_PASSWORD } }],
    ['an unknown network property', createConfig({ network: { eapSecret: NEW_PASSWORD } })],
    ['an unknown server property', createConfig({ server: { apiKey: NEW_PASSWORD } })],
    ['an unknown time property', createConfig({ time: { ntpKey: NEW_PASSWORD } })],
  ])('keeps %s out of the storage and the snapshot', async (_title, targetConfig) => {
    await history.recordRunStart(createRunStart({ targetConfig }));

    const recordedText = JSON.stringify([...phone.storedValues, history.getSnapshot()]);
    expect(recordedText).not.toContain(NEW_PASSWORD);
  });

  it('keeps the order of the runs when the clock is set back', async () => {
    const firstId = await history.recordRunStart(createRunStart());
    jest.setSystemTime(1_000);

    const secondId = await history.recordRunStart(createRunStart());

    expect(await readRecordsAfterRelaunch()).toMatchObject([{ id: secondId }, { id: firstId }]);
  });
});

describe('recordRunOutcome', () => {
  it.each(['verified', 'notVerified', 'failed'])('stores the status %s', async (status) => {
    const recordId = await history.recordRunStart(createRunStart());

    await history.recordRunOutcome(recordId, { status });

    expect(await readRecordsAfterRelaunch()).toMatchObject([{ status, isInterrupted: false }]);
  });

  it('resolves an interrupted record', async () => {
    const recordId = await history.recordRunStart(createRunStart());
    ({ history } = await launchServices({ phone }));

    await history.recordRunOutcome(recordId, { status: 'verified' });

    expect(history.getSnapshot()).toMatchObject([{ status: 'verified', isInterrupted: false }]);
  });

  it('adds the leased address to a DHCP record', async () => {
    const targetConfig = createConfig({ network: { mode: 'dhcp', ip: null } });
    const recordId = await history.recordRunStart(createRunStart({ targetConfig }));

    await history.recordRunOutcome(recordId, { status: 'verified', newAddress: '10.20.4.113' });

    expect(history.getSnapshot()).toMatchObject([{ newAddress: '10.20.4.113' }]);
  });

  it('does not restore a deleted record', async () => {
    const recordId = await history.recordRunStart(createRunStart());
    await history.deleteRecord(recordId);

    await history.recordRunOutcome(recordId, { status: 'verified' });

    expect(await readRecordsAfterRelaunch()).toEqual([]);
  });
});

it('clears the history and no other key', async () => {
  await history.recordRunStart(createRunStart());
  phone.storedValues.set('otherKey', 'value');

  await history.clearHistory();

  expect([...phone.storedValues.keys()]).toEqual(['otherKey']);
});

import axios from 'axios';

import { createSimulatedPhone } from '@dev/simulator/simulatedPhone';
import { createTestAdapters } from '@test/fixtures/createTestAdapters';
import { launchServices } from '@test/fixtures/launchServices';

import { createServices } from './createServices';

const diagnosticsEndpoint = 'https://diagnostics.invalid/events';
const postSpy = jest.spyOn(axios, 'post');

beforeEach(() => {
  postSpy.mockReset().mockResolvedValue({});
});

it('posts only the name, the app version and the error code, with a timeout', async () => {
  const { diagnostics } = await launchServices({ diagnosticsEndpoint });

  diagnostics.reportEvent('loginFailed', 'refused');

  expect(postSpy.mock.calls).toEqual([
    [
      diagnosticsEndpoint,
      { name: 'loginFailed', appVersion: '1.0.0', errorCode: 'refused' },
      { timeout: 5_000, withCredentials: false },
    ],
  ]);
});

it.each([null, '', 'http://diagnostics.invalid/events'])(
  'sends nothing to the endpoint %p',
  async (endpoint) => {
    const { diagnostics } = await launchServices({ diagnosticsEndpoint: endpoint });

    diagnostics.reportEvent('connectionLost');

    expect(postSpy).not.toHaveBeenCalled();
  },
);

it('sends nothing while the toggle is off', async () => {
  const { diagnostics, preferences } = await launchServices({ diagnosticsEndpoint });
  await preferences.updatePreferences({ isDiagnosticsEnabled: false });

  diagnostics.reportEvent('connectionLost');

  expect(postSpy).not.toHaveBeenCalled();
});

it('sends nothing before the preferences are loaded', () => {
  const { diagnostics } = createServices(createTestAdapters({ diagnosticsEndpoint }));

  diagnostics.reportEvent('connectionLost');

  expect(postSpy).not.toHaveBeenCalled();
});

it.each([
  ['history.record-1', ['storageUnreadable']],
  ['preferences', []],
])('with a corrupt value at key %s sends the events %j', async (key, expected) => {
  const phone = createSimulatedPhone();
  phone.storedValues.set(key, 'corrupt');

  await launchServices({ phone, diagnosticsEndpoint });

  expect(postSpy.mock.calls.map(([, event]) => event.name)).toEqual(expected);
});

it('does not retry a failed request', async () => {
  jest.useFakeTimers();
  const { diagnostics } = await launchServices({ diagnosticsEndpoint });
  postSpy.mockRejectedValue(new Error('Network Error'));

  diagnostics.reportEvent('connectionLost');
  await jest.runAllTimersAsync();

  expect(postSpy).toHaveBeenCalledTimes(1);
});

import { NativeModules, PermissionsAndroid, Platform } from 'react-native';

import { requestLocalNetworkPermission } from './localNetworkPermission';
import appConfig from '../../app.config';

jest.mock('react-native-zeroconf', () => {
  const { NativeModules } = jest.requireActual('react-native');
  NativeModules.RNZeroconf = { checkLocalNetworkAccess: jest.fn() };
  return jest.requireActual('react-native-zeroconf');
});

const { checkLocalNetworkAccess } = NativeModules.RNZeroconf;
const requestPermission = jest.spyOn(PermissionsAndroid, 'request');

describe('on Android', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
    requestPermission.mockClear();
  });

  it('does not prompt when there is nothing to grant', async () => {
    checkLocalNetworkAccess.mockResolvedValue('granted');

    await requestLocalNetworkPermission();

    expect(requestPermission).not.toHaveBeenCalled();
  });

  it.each([
    ['granted', 'granted'],
    ['denied', 'denied'],
    ['never_ask_again', 'denied'],
  ])('maps the answer %s to %s', async (answer, expectedPermission) => {
    checkLocalNetworkAccess.mockResolvedValue('denied');
    requestPermission.mockResolvedValue(answer);

    await expect(requestLocalNetworkPermission()).resolves.toBe(expectedPermission);
  });
});

describe('on iOS', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'ios');
  });

  it.each([
    ['granted', 'granted'],
    ['denied', 'denied'],
    ['unknown', 'granted'],
  ])('maps the status %s to %s', async (status, expectedPermission) => {
    checkLocalNetworkAccess.mockResolvedValue(status);

    await expect(requestLocalNetworkPermission()).resolves.toBe(expectedPermission);
  });

  it('checks with a Bonjour type that the app declares', async () => {
    await requestLocalNetworkPermission();

    const [serviceType] = checkLocalNetworkAccess.mock.lastCall;
    expect(appConfig.ios.infoPlist.NSBonjourServices).toContain(serviceType);
  });
});

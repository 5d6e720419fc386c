import { DeviceEventEmitter, NativeModules } from 'react-native';

import { mdnsBrowser } from './mdnsBrowser';

jest.mock('react-native-zeroconf', () => {
  const { NativeModules } = jest.requireActual('react-native');
  NativeModules.RNZeroconf = { scan: jest.fn(), stop: jest.fn() };
  return jest.requireActual('react-native-zeroconf');
});

const { scan, stop } = NativeModules.RNZeroconf;

const NATIVE_SERVICE = {
  name: 'front-entrance',
  host: 'front-entrance.local.',
  addresses: ['fe80::4c:57ff:fe10:a13f', '10.20.4.50'],
  port: 22,
  txt: { Model: 'DC-400' },
};

function startBrowse() {
  const listener = { onServiceResolved: jest.fn(), onPermissionDenied: jest.fn() };
  const subscription = mdnsBrowser.browseServices('doorctl', listener);
  const [scanId] = scan.mock.lastCall;
  const emitEvent = (name, body) => DeviceEventEmitter.emit(name, { ...body, scanId });
  return { ...listener, subscription, scanId, emitEvent };
}

afterEach(() => DeviceEventEmitter.removeAllListeners());

it('browses with NSD on all interfaces', () => {
  const { scanId } = startBrowse();

  expect(scan).toHaveBeenLastCalledWith(scanId, 'doorctl', 'tcp', 'local.', 'NSD', {
    resolveTimeout: expect.any(Number),
  });
});

it('reports a resolved service', () => {
  const { emitEvent, onServiceResolved } = startBrowse();

  emitEvent('RNZeroconfResolved', NATIVE_SERVICE);

  expect(onServiceResolved).toHaveBeenCalledWith({
    addresses: ['10.20.4.50', 'fe80::4c:57ff:fe10:a13f'],
    port: 22,
    txt: { Model: 'DC-400' },
  });
});

it.each([
  ['DNSSD', -65570, 1],
  ['NsdManager', 7, 1],
  ['NsdManager', 3, 0],
  ['RNZeroconf', 'TIMEOUT', 0],
])('counts the %s error %s as %i denials', (domain, code, expectedCount) => {
  const { emitEvent, onPermissionDenied } = startBrowse();

  emitEvent('RNZeroconfError', { domain, code, message: 'Browse failed' });

  expect(onPermissionDenied).toHaveBeenCalledTimes(expectedCount);
});

it('stops the native scan when the subscription is removed', () => {
  const { subscription, scanId } = startBrowse();

  subscription.remove();

  expect(stop).toHaveBeenLastCalledWith(scanId, 'NSD');
});

it('leaves no event listener when the subscription is removed', () => {
  startBrowse().subscription.remove();

  expect(DeviceEventEmitter.listenerCount('RNZeroconfResolved')).toBe(0);
});

it('ignores a late result of an earlier browse', () => {
  const earlierBrowse = startBrowse();
  earlierBrowse.subscription.remove();
  const { onServiceResolved } = startBrowse();

  earlierBrowse.emitEvent('RNZeroconfResolved', NATIVE_SERVICE);

  expect(onServiceResolved).not.toHaveBeenCalled();
});

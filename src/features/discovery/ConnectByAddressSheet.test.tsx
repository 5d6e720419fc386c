import { fireEvent, screen } from 'expo-router/testing-library';

import type { EndpointProbeResult } from '@controller/discovery/types';
import { FRONT_ENTRANCE, PARKING_GATE } from '@dev/simulator/defaultControllers';
import { type FakeServices, launchFakeServices } from '@test/fakes/launchFakeServices';
import { advanceTime, renderApp } from '@test/screens/renderApp';
import { pressButtons, typeText } from '@test/screens/userActions';

let services: FakeServices;

beforeEach(async () => {
  services = await launchFakeServices();
  await renderApp(services);
  await pressButtons('Connect by address');
});

function typeAddress(address: string) {
  typeText('Address', address);
}

it('opens Login for the controller that answers', async () => {
  typeAddress(FRONT_ENTRANCE.ip);

  await pressButtons('Connect');

  expect(screen).toHavePathname('/login');
  expect(screen.getByText(FRONT_ENTRANCE.name)).toBeOnTheScreen();
});

it.each([
  [' 010,020,004,060 ', { host: '10.20.4.60', port: 22 }],
  ['10.20.4.60:2222', { host: '10.20.4.60', port: 2222 }],
  ['[2001:db8::5]', { host: '2001:db8::5', port: 22 }],
  ['fe80::1', { host: 'fe80::1%eth0', port: 22 }],
])('probes "%s" for 5 s', async (address, expectedEndpoint) => {
  const probeEndpoint = jest.spyOn(services.discovery, 'probeEndpoint');
  typeAddress(address);

  await pressButtons('Connect');

  expect(probeEndpoint).toHaveBeenCalledWith(expectedEndpoint, 5000, expect.anything());
});

it('refuses an invalid address', () => {
  typeAddress('10.0.0.300');

  expect(screen.getByText('Invalid address')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Connect' })).toBeDisabled();
});

it('shows no error for an unfinished address while it is typed', () => {
  typeAddress('10.20.4');

  expect(screen.queryByRole('alert')).toBeNull();
});

it('shows the error for an unfinished address when the field loses focus', () => {
  typeAddress('10.20.4');

  fireEvent(screen.getByLabelText('Address'), 'blur');

  expect(screen.getByText('Invalid address')).toBeOnTheScreen();
});

it('shows the normalized address when the field loses focus', () => {
  typeAddress('10,20,4,060');

  fireEvent(screen.getByLabelText('Address'), 'blur');

  expect(screen.getByLabelText('Address')).toHaveDisplayValue('10.20.4.60');
});

it.each(['0', '65536'])('refuses port %s', (port) => {
  typeText('Port', port);

  expect(screen.getByText('Enter a port from 1 to 65535')).toBeOnTheScreen();
});

it.each<[string, EndpointProbeResult]>([
  ['No answer', { status: 'noAnswer' }],
  ['Connection refused', { status: 'refused' }],
  ['The device is busy', { status: 'busy' }],
  ['Not a door controller', { status: 'otherDevice' }],
  [
    'Model not supported',
    { status: 'controller', identity: { ...PARKING_GATE, isSupported: false } },
  ],
])('stays open with "%s"', async (expectedTitle, reply) => {
  services.discovery.queueReply('probeEndpoint', reply);
  typeAddress(FRONT_ENTRANCE.ip);

  await pressButtons('Connect');

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});

it('ignores a controller that answers after Cancel', async () => {
  const identity = { ...FRONT_ENTRANCE, model: 'DC-400', isSupported: true };
  services.discovery.queueReply(
    'probeEndpoint',
    new Promise((resolve) => setTimeout(() => resolve({ status: 'controller', identity }), 1000)),
  );
  typeAddress(FRONT_ENTRANCE.ip);

  await pressButtons('Connect', 'Cancel');
  await advanceTime(1000);

  expect(screen).toHavePathname('/');
});

it('keeps the typed address when it is closed and opened again', async () => {
  typeAddress('2001:db8::5');

  await pressButtons('Close');
  await advanceTime(1000);
  await pressButtons('Connect by address');

  expect(screen.getByLabelText('Address')).toHaveDisplayValue('2001:db8::5');
});

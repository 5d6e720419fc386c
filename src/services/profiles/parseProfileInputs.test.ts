import { NEW_PASSWORD } from '@dev/simulator/credentials';
import { createProfileSettings } from '@test/fixtures/createProfileSettings';

import {
  findDoorAddressError,
  isProfileInputUnfinished,
  parseProfileInputs,
} from './parseProfileInputs';
import { createInputsFromProfile } from './profileInputs';

const SETTINGS = createProfileSettings();
const INPUTS = createInputsFromProfile(SETTINGS);

function parseChangedInputs(changes) {
  return parseProfileInputs({ ...INPUTS, ...changes }, ['Warehouse']);
}

it.each([
  {},
  { 'profile.name': ' Head office\n' },
  { 'profile.hostnamePrefix': 'HQ-' },
  { 'profile.firstAddress': '10,20,4,60' },
  { 'profile.firstAddress': '10.20.4.60/24', 'network.prefix': '' },
  { 'profile.lastAddress': '010.020.004.099' },
  { 'network.prefix': '255.255.255.0' },
  { 'network.dns': ['', '10.20.0.2'] },
])('gives the clean settings for the inputs %j', (changes) => {
  expect(parseChangedInputs(changes).value).toEqual({ settings: SETTINGS, newPassword: null });
});

it.each([
  ['profile.name', ' ', 'required'],
  ['profile.name', 'a'.repeat(61), 'nameTooLong'],
  ['profile.name', 'warehouse ', 'duplicateName'],
  ['profile.hostnamePrefix', 'a'.repeat(62), 'hostnameTooLong'],
  ['profile.hostnamePrefix', '門', 'invalidCharacter'],
  ['profile.firstAddress', '10.20.4', 'invalidAddress'],
  ['profile.lastAddress', '', 'required'],
  ['profile.lastAddress', '10.20.4.59', 'rangeReversed'],
  ['profile.lastAddress', '10.20.5.99', 'rangeOutsideSubnet'],
  ['network.prefix', '33', 'invalidPrefix'],
  ['network.gateway', '10.20.5.1', 'gatewayOutsideSubnet'],
  ['server.host', 'https://access.example:8443/', 'hostOnly'],
  ['security.passwordConfirmation', NEW_PASSWORD, 'passwordMismatch'],
])('rejects %s %p with %s alone', (field, input, code) => {
  const { profileErrors, configErrors } = parseChangedInputs({ [field]: input }).error;

  expect([...profileErrors, ...configErrors]).toMatchObject([{ field, code }]);
});

it.each([
  ['10.20.4.0', '10.20.4.255'],
  ['10.20.4.1', '10.20.4.9'],
  ['10.20.4.60', '10.20.4.60'],
])('accepts the range from %s to %s', (firstAddress, lastAddress) => {
  const result = parseChangedInputs({
    'profile.firstAddress': firstAddress,
    'profile.lastAddress': lastAddress,
  });

  expect(result.value.settings.network).toMatchObject({ firstAddress, lastAddress });
});

it('ignores the range of a DHCP profile', () => {
  const result = parseChangedInputs({ 'network.mode': 'dhcp', 'profile.lastAddress': 'invalid' });

  expect(result.value.settings.network).toEqual({ mode: 'dhcp' });
});

it.each([
  ['10.20.', true],
  ['10.20.4.9', true],
  ['10.20.4.59', false],
  ['10.20.4.300', false],
])('treats the last address %p as unfinished: %s', (input, expected) => {
  const inputs = { ...INPUTS, 'profile.lastAddress': input };
  const [error] = parseProfileInputs(inputs, []).error.profileErrors;

  expect(isProfileInputUnfinished(error, inputs)).toBe(expected);
});

describe('findDoorAddressError', () => {
  it.each([
    ['10,20,4,061', undefined],
    ['', 'required'],
    ['10.20.4.1', 'addressIsGateway'],
    ['10.20.4.255', 'broadcastAddress'],
  ])('for %j returns the code %j', (address, expectedCode) => {
    expect(findDoorAddressError(SETTINGS, address)?.code).toBe(expectedCode);
  });
});

import { SHELL_CHARACTER_PASSWORD } from '@dev/simulator/credentials';

import { normalizeInput } from './configInputs';

it.each([
  ['network.ip', '010,020,004,060', '10.20.4.60'],
  ['network.ip', ' 10.20.4.60/33 ', '10.20.4.60/33'],
  ['network.prefix', '255.255.255.0', '24'],
  ['network.gateway', ' ', ''],
  ['network.dns', ['', '10,20,0,2', '10.20 '], ['', '10.20.0.2', '10.20']],
  ['network.hostname', ' Door_12 ', 'Door_12'],
  ['server.host', 'Access.Example.\n', 'access.example'],
  ['server.port', '0443', '443'],
  ['time.timezone', 'utc', 'UTC'],
])('normalizes %s from %j to %j', (field, input, expected) => {
  expect(normalizeInput({ [field]: input }, field)).toEqual({ [field]: expected });
});

it('fills the prefix from the IP input', () => {
  expect(normalizeInput({ 'network.ip': '10.20.4.60/24' }, 'network.ip')).toEqual({
    'network.ip': '10.20.4.60',
    'network.prefix': '24',
  });
});

it.each(['security.newPassword', 'security.passwordConfirmation'])('never patches %s', (field) => {
  expect(normalizeInput({ [field]: SHELL_CHARACTER_PASSWORD }, field)).toEqual({});
});

it('never patches an unedited field', () => {
  expect(normalizeInput({}, 'network.hostname')).toEqual({});
});

import { NEW_PASSWORD, WRONG_PASSWORD } from '@dev/simulator/credentials';
import { createConfig } from '@test/fixtures/createConfig';

import { toConfigInputs } from './configInputs';
import { isInputUnfinished } from './isInputUnfinished';
import { validateInputs } from './validateInputs';

function findVisibleErrors(field, input, otherInputs = {}) {
  const inputs = {
    ...toConfigInputs(createConfig()),
    'security.newPassword': NEW_PASSWORD,
    ...otherInputs,
    [field]: input,
  };
  return validateInputs(inputs).filter(
    (error) => error.field === field && !isInputUnfinished(error, inputs),
  );
}

function listPrefixes(text) {
  return Array.from({ length: text.length + 1 }, (_, length) => text.slice(0, length));
}

it.each([
  ['network.ip', '10.20.4.100'],
  ['network.ip', '010,020,004,060'],
  ['network.ip', '10.20.4.60/255.255.255.128'],
  ['network.ip', '10.20.4.60/24'],
  ['network.prefix', '/24'],
  ['network.prefix', '255.255.255.192'],
  ['network.gateway', '10.20.4.254'],
  ['network.hostname', '12-east.site'],
  ['server.host', 'access-1.2nd.example'],
  ['server.host', '2001:db8::5'],
  ['server.port', '8443'],
  ['security.newPassword', NEW_PASSWORD],
  ['security.passwordConfirmation', NEW_PASSWORD],
])('shows no error in %s at any keystroke of %s', (field, text) => {
  expect(listPrefixes(text).filter((input) => findVisibleErrors(field, input).length > 0)).toEqual(
    [],
  );
});

it('shows no error at any keystroke of a list entry', () => {
  const errors = listPrefixes('0.pool.ntp.org').flatMap((entry) =>
    findVisibleErrors('time.ntpServers', ['10.20.0.2', entry]),
  );

  expect(errors).toEqual([]);
});

it('shows no error for a gateway whose next digit can put it in the subnet', () => {
  const upperSubnet = { 'network.ip': '10.20.4.200', 'network.prefix': '25' };

  expect(findVisibleErrors('network.gateway', '10.20.4.12', upperSubnet)).toEqual([]);
});

it.each([
  ['network.ip', '10.300'],
  ['network.ip', '10.20.4.255'],
  ['network.ip', '127.0.0.1'],
  ['network.prefix', '33'],
  ['network.prefix', '255.0.255.0'],
  ['network.gateway', '10.20.5.1'],
  ['network.hostname', 'door_'],
  ['network.hostname', '-door'],
  ['server.host', '10.0.0.300'],
  ['server.host', 'https://'],
  ['server.port', '65536'],
  ['security.newPassword', `${NEW_PASSWORD}\n`],
  ['security.passwordConfirmation', WRONG_PASSWORD],
])('shows the error in %s for %j at once', (field, input) => {
  expect(findVisibleErrors(field, input)).toHaveLength(1);
});

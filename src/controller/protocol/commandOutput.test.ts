import { NEW_PASSWORD } from '@dev/simulator/credentials';
import { createConfig } from '@test/fixtures/createConfig';

import {
  parseClockOutput,
  parseConfigOutput,
  parseIdentifyOutput,
  parseRejectionReason,
} from './commandOutput';

function parseIdentity(overrides) {
  const identity = {
    mac: '024C5710A13F',
    model: 'DC-400',
    firmware: '3.8.2',
    name: 'front-entrance',
  };
  return parseIdentifyOutput(JSON.stringify({ ...identity, ...overrides }));
}

it('normalizes the MAC of an identity', () => {
  expect(parseIdentity({ mac: '02:4c:57:10:a1:3f' })).toMatchObject({ mac: '024C5710A13F' });
});

it('rejects an identity with an invalid MAC', () => {
  expect(parseIdentity({ mac: '024C5710' })).toBeNull();
});

it('truncates a name to 63 characters', () => {
  expect(parseIdentity({ name: 'a'.repeat(100) })).toMatchObject({ name: 'a'.repeat(63) });
});

it('removes the control characters of a name before it truncates', () => {
  expect(parseIdentity({ name: `\u001b${'a'.repeat(63)}` })).toMatchObject({
    name: 'a'.repeat(63),
  });
});

it('drops a password that a config output contains', () => {
  const stdout = JSON.stringify(createConfig({ security: { newPassword: NEW_PASSWORD } }));

  expect(parseConfigOutput(stdout)).toEqual(createConfig());
});

it.each([
  ['0\n', 0],
  ['1800000000000\r\n', 1_800_000_000_000],
  ['', null],
  ['-1', null],
  ['1e3', null],
  ['9000000000000000', null],
])('parses the clock output %j as %j', (stdout, expected) => {
  expect(parseClockOutput(stdout)).toBe(expected);
});

it('joins the lines of a rejection reason', () => {
  expect(parseRejectionReason('invalid config:\n\tgateway\n')).toBe('invalid config: gateway');
});

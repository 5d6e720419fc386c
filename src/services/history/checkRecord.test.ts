import { createConfig } from '@test/fixtures/createConfig';
import { createHistoryRecord, createRunStart } from '@test/fixtures/history';

import { checkRecord } from './checkRecord';

const { previousConfig, targetConfig } = createRunStart();

it('verifies a record whose target is active', () => {
  expect(checkRecord(createHistoryRecord(), targetConfig, 'either')).toEqual({
    status: 'verified',
  });
});

it('names the fields that differ', () => {
  expect(checkRecord(createHistoryRecord(), previousConfig, 'either')).toEqual({
    status: 'mismatch',
    differingFields: ['network.ip'],
  });
});

it.each([
  ['10.20.4.113', 'verified'],
  [null, 'mismatch'],
])('gives a DHCP target with the lease %p the status %s', (ip, expected) => {
  const record = createHistoryRecord({
    targetConfig: createConfig({ network: { mode: 'dhcp', ip: null } }),
  });

  const result = checkRecord(record, createConfig({ network: { mode: 'dhcp', ip } }), 'either');

  expect(result.status).toBe(expected);
});

it.each([
  ['new', { status: 'verified' }],
  ['either', { status: 'passwordUnconfirmed' }],
  ['old', { status: 'mismatch', differingFields: ['security.newPassword'] }],
] as const)(
  'gives a password change with loginPassword %s the result %j',
  (loginPassword, expected) => {
    const record = createHistoryRecord({ hasNewPassword: true });

    expect(checkRecord(record, targetConfig, loginPassword)).toEqual(expected);
  },
);

import { createConfig } from '@test/fixtures/createConfig';
import { createHistoryRecord } from '@test/fixtures/history';

import {
  countRecordsByProfile,
  hasLeftVerifiedAddress,
  indexLatestRecordsByMac,
  listUnresolvedRecords,
} from './historyQueries';

const VERIFIED = createHistoryRecord({ status: 'verified' });
const NOT_VERIFIED = createHistoryRecord({ status: 'notVerified' });
const FAILED = createHistoryRecord({ status: 'failed' });

describe('listUnresolvedRecords', () => {
  it.each([
    ['an earlier verified run', [NOT_VERIFIED, VERIFIED]],
    ['a later failed run', [FAILED, NOT_VERIFIED]],
    ['a later run of another controller', [{ ...VERIFIED, mac: '024C5710B207' }, NOT_VERIFIED]],
  ])('lists an unverified run despite %s', (_title, records) => {
    expect(listUnresolvedRecords(records)).toEqual([NOT_VERIFIED]);
  });

  it('omits a run that a later verified run supersedes', () => {
    expect(listUnresolvedRecords([VERIFIED, NOT_VERIFIED])).toEqual([]);
  });
});

describe('indexLatestRecordsByMac', () => {
  it('takes the newest record of a controller', () => {
    expect(indexLatestRecordsByMac([NOT_VERIFIED, VERIFIED]).get(VERIFIED.mac)).toBe(NOT_VERIFIED);
  });

  it('skips a failed run', () => {
    expect(indexLatestRecordsByMac([FAILED, VERIFIED]).get(VERIFIED.mac)).toBe(VERIFIED);
  });
});

describe('hasLeftVerifiedAddress', () => {
  const dhcpRecord = { ...VERIFIED, targetConfig: createConfig({ network: { mode: 'dhcp' } }) };

  it.each([
    ['another static address', true, VERIFIED, '10.20.4.50'],
    ['the verified address', false, VERIFIED, '10.20.4.60'],
    ['an unknown address', false, VERIFIED, null],
    ['another lease', false, dhcpRecord, '10.20.4.50'],
    ['the old address of an unverified run', false, NOT_VERIFIED, '10.20.4.50'],
  ])('for %s is %s', (_title, expected, record, ipv4) => {
    expect(hasLeftVerifiedAddress(record, ipv4)).toBe(expected);
  });
});

describe('countRecordsByProfile', () => {
  it('counts the records of a renamed profile under its newest name', () => {
    const profile = { id: 'profile-1', name: 'Head office' };
    const records = [profile, null, { ...profile, name: 'Office' }].map((recordProfile) =>
      createHistoryRecord({ profile: recordProfile }),
    );

    expect(countRecordsByProfile(records)).toEqual([{ profile, recordCount: 2 }]);
  });
});

import { createConfig } from '@test/fixtures/createConfig';
import { createHistoryRecord } from '@test/fixtures/history';

import { searchRecords } from './searchRecords';

const ENTRANCE_RECORD = createHistoryRecord({ profile: { id: 'profile-1', name: 'Café Noord' } });
const DOCK_RECORD = createHistoryRecord({
  mac: '024C5710B207',
  oldAddress: '10.20.4.51',
  newAddress: null,
  targetConfig: createConfig({ network: { hostname: 'loading-dock' } }),
});
const RECORDS = [ENTRANCE_RECORD, DOCK_RECORD];

it.each([
  ' Front Entrance ',
  'a13f',
  'A1:3F',
  'a1-3f',
  '024c.5710.a13f',
  '10.20.4.50',
  '010.020.004.060',
  '4,60',
  'cafe',
])('finds one record for the query %p', (query) => {
  expect(searchRecords(RECORDS, query)).toEqual([ENTRANCE_RECORD]);
});

it('keeps every record for a blank query', () => {
  expect(searchRecords(RECORDS, ' ')).toEqual(RECORDS);
});

it.each(['stairwell', 'null', '.*'])('finds no record for the query %p', (query) => {
  expect(searchRecords(RECORDS, query)).toEqual([]);
});

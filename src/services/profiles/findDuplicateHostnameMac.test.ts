import { createConfig } from '@test/fixtures/createConfig';
import { createHistoryRecord } from '@test/fixtures/history';

import { findDuplicateHostnameMac } from './findDuplicateHostnameMac';

describe('findDuplicateHostnameMac', () => {
  const ownMac = '024C5710B207';
  const record = createHistoryRecord();
  const renamedRecord = {
    ...record,
    targetConfig: createConfig({ network: { hostname: 'lobby' } }),
  };

  it.each([
    ['a discovered controller', [{ mac: record.mac, name: 'Front-Entrance' }], []],
    ['a recorded controller', [], [record]],
  ])('finds %s', (_title, controllers, records) => {
    const mac = findDuplicateHostnameMac('front-entrance', ownMac, { controllers, records });

    expect(mac).toBe(record.mac);
  });

  it.each([
    ['the controller itself', [{ ...record, mac: ownMac }]],
    ['a failed run', [{ ...record, status: 'failed' }]],
    ['a controller that was renamed since', [renamedRecord, record]],
  ])('ignores %s', (_title, records) => {
    const mac = findDuplicateHostnameMac('front-entrance', ownMac, { controllers: [], records });

    expect(mac).toBeNull();
  });
});

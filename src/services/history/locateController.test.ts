import { FRONT_ENTRANCE, LOADING_DOCK } from '@dev/simulator/defaultControllers';
import type { SiteOptions } from '@dev/simulator/simulatedSite';
import {
  createDiscoveryFixture,
  registerDiscoveryHooks,
} from '@test/fixtures/createDiscoveryFixture';
import { createHistoryRecord } from '@test/fixtures/history';
import { resolveWithTimers } from '@test/setup/advanceTimers';

import { locateController } from './locateController';

const RECORD = createHistoryRecord({ oldAddress: '10.20.4.50', newAddress: '10.20.4.60' });

registerDiscoveryHooks();

function startSearch(siteOptions: SiteOptions) {
  const { site, discovery } = createDiscoveryFixture(siteOptions);
  const abortController = new AbortController();
  const pendingResult = locateController(discovery, RECORD, abortController.signal);
  return { site, abortController, waitForResult: () => resolveWithTimers(pendingResult) };
}

it.each([
  ['the new address, with no mDNS or subnet scan', '10.20.4.60', false, 16],
  ['the old address, with no mDNS or subnet scan', '10.20.4.50', false, 16],
  ['an address that only mDNS reports', '10.20.4.200', true, 16],
  ['an address that only the subnet scan reports', '10.20.4.254', false, 24],
])('finds the controller at %s', async (_description, ip, hasMdns, sitePrefix) => {
  const { waitForResult } = startSearch({
    sitePrefix,
    controllers: [{ ...FRONT_ENTRANCE, ip, hasMdns }],
  });

  expect(await waitForResult()).toEqual({
    status: 'found',
    name: FRONT_ENTRANCE.name,
    endpoint: { host: ip, port: 22 },
  });
});

it('does not wait for a silent new address when the old one answers', async () => {
  const startTimeMs = Date.now();

  await startSearch({ controllers: [FRONT_ENTRANCE] }).waitForResult();

  expect(Date.now() - startTimeMs).toBeLessThan(100);
});

it('ignores another controller at the new address', async () => {
  const { waitForResult } = startSearch({ controllers: [{ ...LOADING_DOCK, ip: '10.20.4.60' }] });

  expect(await waitForResult()).toEqual({ status: 'notFound' });
});

it('reports a missing wired link', async () => {
  const { waitForResult } = startSearch({ linkStatus: 'disconnected' });

  expect(await waitForResult()).toEqual({ status: 'noLink' });
});

it('resolves with canceled when the signal aborts', async () => {
  const { abortController, waitForResult } = startSearch({ controllers: [FRONT_ENTRANCE] });

  abortController.abort();

  expect(await waitForResult()).toEqual({ status: 'canceled' });
});

it.each([
  ['finds the controller', [FRONT_ENTRANCE]],
  ['times out', []],
])('leaves no probe or mDNS browse open after it %s', async (_description, controllers) => {
  const { site, waitForResult } = startSearch({ controllers });

  await waitForResult();

  expect(site.countOpenResources()).toMatchObject({ probeSocketCount: 0, mdnsBrowseCount: 0 });
});

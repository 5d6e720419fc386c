import {
  FRONT_ENTRANCE,
  LOADING_DOCK,
  PARKING_GATE,
  SERVER_ROOM,
  STAIRWELL_B,
} from '@dev/simulator/defaultControllers';
import type { SiteOptions } from '@dev/simulator/simulatedSite';
import { createHistoryRecord } from '@test/fixtures/history';

import { launchWithHistory } from '../flows/history';
import type { AppDriver } from '../harness/AppDriver';
import type { ScreenState } from '../harness/stateCatalog';

const LONG_NAME = 'building-c-second-floor-east-wing-emergency-exit';

/** A state that a launch on `site` reaches with no further step. */
function createLaunchState(
  name: string,
  site: SiteOptions,
  getExpectedText: (app: AppDriver) => string,
): ScreenState {
  return {
    name,
    async open(app) {
      await app.launch({ site });
      await app.getText(getExpectedText(app)).waitFor();
    },
  };
}

export const states: ScreenState[] = [
  createLaunchState('no-link', { linkStatus: 'disconnected' }, ({ t }) =>
    t('discovery.link.disconnected'),
  ),
  createLaunchState(
    'no-link-no-tethering',
    { linkStatus: 'disconnected', supportsTethering: false },
    ({ t }) => t('discovery.link.disconnected'),
  ),
  createLaunchState('waiting-for-address', { linkStatus: 'waitingForAddress' }, ({ t }) =>
    t('discovery.link.waitingForAddress'),
  ),
  createLaunchState('permission-denied', { isPermissionDenied: true }, ({ t }) =>
    t('discovery.empty.permissionDenied.title'),
  ),
  createLaunchState('vpn', { isBlockedByVpn: true, controllers: [] }, ({ t }) =>
    t('discovery.empty.blockedByVpn.title'),
  ),
  createLaunchState('vpn-with-list', { isBlockedByVpn: true }, () => FRONT_ENTRANCE.name),
  createLaunchState('first-scan', { controllers: [] }, ({ t }) =>
    t('discovery.empty.searching.title'),
  ),
  createLaunchState('none-found', { controllers: [] }, ({ t }) =>
    t('discovery.empty.notFound.title'),
  ),
  createLaunchState('list', {}, () => SERVER_ROOM.name),
  createLaunchState('tethering', { linkStatus: 'tethering' }, () => STAIRWELL_B.name),
  createLaunchState('unsupported', { controllers: [FRONT_ENTRANCE, PARKING_GATE] }, ({ t }) =>
    t('discovery.row.unsupported'),
  ),
  createLaunchState('subnet-too-large', { sitePrefix: 16 }, () => FRONT_ENTRANCE.name),
  createLaunchState('subnet-too-large-empty', { sitePrefix: 16, controllers: [] }, ({ t }) =>
    t('discovery.subnetTooLarge.title'),
  ),
  createLaunchState(
    'outside-subnet',
    {
      controllers: [
        { ...FRONT_ENTRANCE, ip: '192.168.1.50', gateway: null },
        { ...LOADING_DOCK, name: LONG_NAME },
      ],
    },
    ({ t }) => t('discovery.row.outsideSubnet'),
  ),
  {
    name: 'list-full',
    async open(app) {
      await app.launch({
        site: { sitePrefix: 16 },
        beforeStart: () => app.runInPage(({ site }) => void site.addFactoryControllers(1024)),
      });
      await app.getText(app.t('discovery.listFull.title')).waitFor();
    },
  },
  {
    name: 'stale',
    async open(app) {
      await app.page.clock.install();
      await app.launch({ site: { controllers: [FRONT_ENTRANCE, STAIRWELL_B] } });
      await app.getText(STAIRWELL_B.name).waitFor();
      await app.runInPage(({ site }, mac) => site.getController(mac).powerOff(), STAIRWELL_B.mac);
      await app.page.clock.fastForward(40_000);
      await app
        .getText(new RegExp(app.t('discovery.row.notSeenFor', { duration: '.+' })))
        .waitFor();
    },
  },
  {
    name: 'history-marks',
    async open(app) {
      await launchWithHistory(app, [
        createHistoryRecord({ status: 'notVerified' }),
        createHistoryRecord({ id: 'record-2', mac: LOADING_DOCK.mac, newAddress: LOADING_DOCK.ip }),
      ]);
      await app.getText(app.t('discovery.row.configured')).waitFor();
    },
  },
  {
    name: 'no-match',
    async open(app) {
      await app.launch();
      await app.getField(app.t('discovery.search')).fill('kitchen');
      await app.getHeading(app.t('discovery.noMatch.title')).waitFor();
    },
  },
];

import { createFactoryControllers, LOADING_DOCK } from '@dev/simulator/defaultControllers';
import type { Fault } from '@dev/simulator/faults';

import {
  editAddressAndServer,
  editSection,
  injectFault,
  launchIntoOverview,
  unplugCable,
} from '../flows/controller';
import { logIn } from '../flows/login';
import type { AppDriver } from '../harness/AppDriver';
import type { ScreenState } from '../harness/stateCatalog';

async function logInWithFault(app: AppDriver, fault: Fault) {
  await app.launch({ beforeStart: () => injectFault(app, fault) });
  await logIn(app);
}

async function setClockWithFault(app: AppDriver, kind: Fault['kind']) {
  await logInWithFault(app, { kind, callKind: 'setClock' });
  await app.pressButton(app.t('overview.clock.set'));
}

async function openPendingEdits(app: AppDriver) {
  await launchIntoOverview(app);
  await editAddressAndServer(app);
  await app.getButton(app.t('review.title')).waitFor();
}

/** The browser's `AppState` follows the visibility of the page. */
async function setPageVisibility(app: AppDriver, visibilityState: DocumentVisibilityState) {
  await app.page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, visibilityState);
}

export const states: ScreenState[] = [
  {
    name: 'loading',
    async open(app) {
      await logInWithFault(app, { kind: 'silence', callKind: 'readConfig' });
      await app.page.getByRole('progressbar').waitFor();
    },
  },
  {
    name: 'read-failed',
    async open(app) {
      await logInWithFault(app, { kind: 'error', callKind: 'readConfig' });
      await app.getHeading(app.t('overview.readFailed.title')).waitFor();
    },
  },
  { name: 'no-edits', open: (app) => launchIntoOverview(app, { controllers: [LOADING_DOCK] }) },
  { name: 'pending-edits', open: openPendingEdits },
  {
    name: 'invalid-edit',
    async open(app) {
      await launchIntoOverview(app, { controllers: [LOADING_DOCK] });
      await editSection(app, 'network', { 'network.gateway': '10.20.5.1' });
      await app.getText(app.t('overview.tiles.errorCount', { count: 1 })).waitFor();
    },
  },
  {
    name: 'discard-edits',
    async open(app) {
      await openPendingEdits(app);
      await app.pressButton(app.t('overview.discard.action'));
      await app.getButton(app.t('overview.discard.confirm')).waitFor();
    },
  },
  {
    name: 'disconnect-with-edits',
    async open(app) {
      await openPendingEdits(app);
      await app.pressButton(app.t('overview.disconnect'));
      await app.getHeading(app.t('overview.disconnectWithEdits.title')).waitFor();
    },
  },
  { name: 'clock-banner', open: (app) => launchIntoOverview(app) },
  {
    name: 'clock-at-1970',
    open: (app) => launchIntoOverview(app, { controllers: createFactoryControllers(1) }),
  },
  {
    name: 'setting-clock',
    async open(app) {
      await setClockWithFault(app, 'silence');
      await app.getButton(app.t('overview.clock.setting')).waitFor();
    },
  },
  {
    name: 'clock-failed',
    async open(app) {
      await setClockWithFault(app, 'error');
      await app.getText(app.t('overview.clock.setFailed.title')).waitFor();
    },
  },
  {
    name: 'clock-unreadable',
    async open(app) {
      await logInWithFault(app, { kind: 'error', callKind: 'readClock' });
      await app.getText(app.t('overview.clock.readFailed.title')).waitFor();
    },
  },
  {
    name: 'connection-lost',
    async open(app) {
      await openPendingEdits(app);
      await unplugCable(app);
    },
  },
  {
    name: 'reconnect-failed',
    async open(app) {
      await launchIntoOverview(app);
      await unplugCable(app);
      await app.pressButton(app.t('overview.lost.reconnect'));
      await app.getText(new RegExp(app.t('login.failure.disconnected.message'))).waitFor();
    },
  },
  {
    name: 'reconnect-key-changed',
    async open(app) {
      await launchIntoOverview(app);
      await unplugCable(app);
      await app.runInPage(({ site }) => {
        site.getControllers()[0].regenerateHostKey();
        site.plugIntoSite();
      });
      await app.pressButton(app.t('overview.lost.reconnect'));
      await app.getButton(app.t('common.logInAgain')).waitFor();
    },
  },
  {
    name: 'expired',
    async open(app) {
      await app.page.clock.install();
      await launchIntoOverview(app);
      await setPageVisibility(app, 'hidden');
      await app.page.clock.fastForward('03:01');
      await setPageVisibility(app, 'visible');
      await app.getText(app.t('overview.expired.title')).waitFor();
    },
  },
];

import { FRONT_ENTRANCE } from '@dev/simulator/defaultControllers';
import type { HistoryRecord } from '@services/history/historyRecord';
import { createConfig } from '@test/fixtures/createConfig';
import { createDoorRecords, createHistoryRecord } from '@test/fixtures/history';

import { checkUnverifiedRun, launchWithHistory } from '../flows/history';
import { swipeRow } from '../flows/swipeRow';
import type { AppDriver } from '../harness/AppDriver';
import type { ScreenState } from '../harness/stateCatalog';

const HEAD_OFFICE = { id: 'profile-1', name: 'Head office' };
const WAREHOUSE = { id: 'profile-2', name: 'Distribution center Waalwijk' };
const MOVED_SITE = { controllers: [{ ...FRONT_ENTRANCE, ip: '10.20.4.60' }] };

/** Its target is the config of the controller in `MOVED_SITE`. */
const INTERRUPTED_RECORD = createHistoryRecord({
  id: 'interrupted',
  sequenceNumber: 100,
  status: 'notVerified',
  finishedAtMs: null,
  profile: HEAD_OFFICE,
  targetConfig: createConfig({
    network: { ip: '10.20.4.60' },
    time: { ntpServers: ['10.20.0.2', '10.20.0.3'] },
  }),
});

const DOORS = [
  { hostname: 'warehouse-north-emergency-exit-12', profile: WAREHOUSE, status: 'verified' },
  { hostname: 'bike-shed', profile: null, status: 'notVerified' },
  { hostname: 'stairwell-b', profile: HEAD_OFFICE, status: 'verified' },
  { hostname: 'server-room', profile: null, status: 'failed' },
  { hostname: 'loading-dock', profile: HEAD_OFFICE, status: 'verified' },
] as const;

const RECORDS = [
  INTERRUPTED_RECORD,
  ...createDoorRecords(DOORS.length).map((record, index) => {
    const { hostname, ...overrides } = DOORS[index];
    const startedAtMs = Date.UTC(2027, 0, index < 3 ? 7 : 8, 8, index * 13);
    return {
      ...record,
      ...overrides,
      startedAtMs,
      targetConfig: createConfig({ network: { hostname } }),
    };
  }),
];

async function openList(app: AppDriver, records = RECORDS) {
  await launchWithHistory(app, records, { path: '/history' });
  await app.getHeading(app.t('history.title')).waitFor();
}

async function openRecord(app: AppDriver, hostname: string) {
  await openList(app);
  await app.pressButton(hostname);
  await app.getHeading(hostname).waitFor();
}

async function openBanner(app: AppDriver, records: HistoryRecord[], actionLabel: string) {
  await launchWithHistory(app, records);
  await app.getButton(actionLabel).waitFor();
}

async function openSearch(app: AppDriver) {
  await launchWithHistory(app, [INTERRUPTED_RECORD], { site: { controllers: [] } });
  await app.pressButton(app.t('history.unresolved.checkNow'));
  await app.getText(app.t('history.locate.searching')).waitFor();
}

function createCheckState(
  name: string,
  status: 'reading' | 'verified' | 'mismatch' | 'passwordUnconfirmed' | 'readFailed' | 'saveFailed',
  {
    record,
    arrange,
  }: { record?: Partial<HistoryRecord>; arrange?: Parameters<AppDriver['runInPage']>[0] } = {},
): ScreenState {
  return {
    name: `check-${name}`,
    async open(app) {
      await launchWithHistory(app, [{ ...INTERRUPTED_RECORD, ...record }], { site: MOVED_SITE });
      if (arrange) {
        await app.runInPage(arrange);
      }
      await checkUnverifiedRun(app);
      await app.getHeading(app.t(`history.check.${status}.title`)).waitFor();
    },
  };
}

export const states: ScreenState[] = [
  { name: 'empty', open: (app) => openList(app, []) },
  { name: 'list', open: (app) => openList(app) },
  {
    name: 'list-unresolved',
    async open(app) {
      await launchWithHistory(app, RECORDS);
      await app.pressButton(app.t('history.unresolved.show'));
      await app.getHeading(app.t('history.title')).waitFor();
    },
  },
  {
    name: 'no-match',
    async open(app) {
      await openList(app);
      await app.getField(app.t('history.search')).fill('lobby');
      await app.getHeading(app.t('history.noMatch.title')).waitFor();
    },
  },
  {
    name: 'delete',
    async open(app) {
      await openList(app);
      await swipeRow(app, FRONT_ENTRANCE.name);
      await app.pressButton(app.t('common.delete'));
      await app.getHeading(app.t('history.record.deleteTitle')).waitFor();
    },
  },
  {
    name: 'clear',
    async open(app) {
      await openList(app);
      await app.pressButton(app.t('history.clear.action'));
      await app.getHeading(app.t('history.clear.title')).waitFor();
    },
  },
  {
    name: 'export',
    async open(app) {
      await openList(app);
      await app.pressButton(app.t('history.export.action'));
      await app.getHeading(app.t('history.export.title')).waitFor();
    },
  },
  {
    name: 'export-failed',
    async open(app) {
      await openList(app, createDoorRecords(40));
      await app.runInPage(({ phone }) => phone.failNextOperation('share'));
      await app.pressButton(app.t('history.export.action'));
      await app.getText(app.t('history.export.failed')).waitFor();
    },
  },
  { name: 'record-verified', open: (app) => openRecord(app, DOORS[0].hostname) },
  { name: 'record-interrupted', open: (app) => openRecord(app, FRONT_ENTRANCE.name) },
  { name: 'record-failed', open: (app) => openRecord(app, 'server-room') },
  {
    name: 'banner',
    open: (app) => openBanner(app, [INTERRUPTED_RECORD], app.t('history.unresolved.checkNow')),
  },
  {
    name: 'banner-several',
    open: (app) => openBanner(app, RECORDS, app.t('history.unresolved.show')),
  },
  { name: 'locate-searching', open: openSearch },
  {
    name: 'locate-not-found',
    async open(app) {
      await openSearch(app);
      await app.getHeading(app.t('history.locate.title')).waitFor();
    },
  },
  createCheckState('reading', 'reading', {
    arrange: ({ site }) => site.injectFault({ kind: 'silence', callKind: 'readConfig' }),
  }),
  createCheckState('verified', 'verified'),
  createCheckState('mismatch', 'mismatch', {
    record: { targetConfig: createConfig({ network: { ip: '10.20.4.61' } }) },
  }),
  createCheckState('password-unconfirmed', 'passwordUnconfirmed', {
    record: { hasNewPassword: true },
  }),
  createCheckState('read-failed', 'readFailed', {
    arrange: ({ site }) => site.failNextCall('readConfig'),
  }),
  createCheckState('save-failed', 'saveFailed', {
    arrange: ({ services }) => {
      services.history.recordRunOutcome = () => Promise.reject(new Error('injected write failure'));
    },
  }),
];

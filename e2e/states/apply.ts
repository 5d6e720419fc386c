import type { ApplyStepName } from '@controller/apply/types';
import { toPasswordInputs } from '@controller/config/configInputs';
import { NEW_PASSWORD } from '@dev/simulator/credentials';
import type { Fault } from '@dev/simulator/faults';
import { PHONE_SITE_IP } from '@dev/simulator/linkControls';

import {
  editAddressAndServer,
  editSection,
  injectFault,
  launchIntoOverview,
  openEditor,
  openReview,
  startApply,
  turnSshOff,
} from '../flows/controller';
import type { AppDriver } from '../harness/AppDriver';
import type { ScreenState } from '../harness/stateCatalog';

const SLOW_RESTART = { restartDelayMs: 600_000 };

/** Verify gives a controller 20 s to switch over before it reports a mismatch. */
const FAILURE_TIMEOUT_MS = 60_000;

const RUNNING_STEP_FAULTS: [ApplyStepName, Fault][] = [
  ['validate', { kind: 'silence', callKind: 'readConfig' }],
  ['write', { kind: 'silence', callKind: 'upload' }],
  ['activate', { kind: 'silence', callKind: 'apply' }],
  ['verify', { kind: 'silence', callKind: 'readConfig', callIndex: 1 }],
];

const FAILED_STEP_FAULTS: [ApplyStepName, Fault][] = [
  ['write', { kind: 'error', callKind: 'upload' }],
  ['activate', { kind: 'error', callKind: 'apply' }],
  ['verify', { kind: 'ignoredField', field: 'server.port' }],
];

const SSH_STATE_FAULTS: [name: string, 'off' | 'stillOn' | 'unconfirmed', Fault[]][] = [
  ['ssh-off', 'off', []],
  ['ssh-still-on', 'stillOn', [{ kind: 'error', callKind: 'apply' }]],
  [
    'ssh-unconfirmed',
    'unconfirmed',
    [
      { kind: 'error', callKind: 'apply' },
      { kind: 'error', callKind: 'upload', callIndex: 1 },
    ],
  ],
];

async function injectFaults(app: AppDriver, faults: Fault[]) {
  await Promise.all(faults.map((fault) => injectFault(app, fault)));
}

async function applyServerChange(app: AppDriver, faults: Fault[]) {
  await launchIntoOverview(app);
  await editSection(app, 'server', { 'server.host': 'access.hq.example', 'server.port': '8443' });
  await injectFaults(app, faults);
  await startApply(app);
}

async function applySshOff(app: AppDriver, faults: Fault[]) {
  await launchIntoOverview(app);
  await turnSshOff(app);
  await injectFaults(app, faults);
  await startApply(app, { hasWarnings: true });
}

/** Starts on the overview, and ends while the run waits for the new address. */
async function applyAddressChange(app: AppDriver) {
  await editSection(app, 'network', { 'network.ip': '10.20.4.60' });
  await startApply(app);
  await app.getButton(app.t('apply.stopWaiting')).waitFor();
}

export const states: ScreenState[] = [
  ...RUNNING_STEP_FAULTS.map(([step, fault]) => ({
    name: `running-${step}`,
    async open(app: AppDriver) {
      await applyServerChange(app, [fault]);
      await app.getText(app.t(`apply.steps.${step}.running`)).waitFor();
    },
  })),
  {
    name: 'running-reconnect',
    async open(app) {
      await launchIntoOverview(app, SLOW_RESTART);
      await applyAddressChange(app);
    },
  },
  {
    name: 'running-reconnect-dhcp',
    async open(app) {
      await launchIntoOverview(app, SLOW_RESTART);
      await openEditor(app, 'network');
      await app.getText(app.t('editors.modes.dhcp')).click();
      await app.pressButton(app.t('common.done'));
      await startApply(app, { hasWarnings: true });
      await app.getText(app.t('apply.searchingByMac')).waitFor();
    },
  },
  {
    name: 'running-disable-ssh',
    async open(app) {
      await applySshOff(app, [{ kind: 'silence', callKind: 'apply' }]);
      await app.getText(app.t('apply.steps.disableSsh.running')).waitFor();
    },
  },
  {
    name: 'replug-hint',
    async open(app) {
      await launchIntoOverview(app);
      await editSection(app, 'network', {
        'network.ip': '10.30.1.60',
        'network.gateway': '10.30.1.1',
      });
      await startApply(app, { hasWarnings: true });
      await app.getText(app.t('apply.replug.title')).waitFor();
    },
  },
  {
    name: 'other-device',
    async open(app) {
      await launchIntoOverview(app, SLOW_RESTART);
      await applyAddressChange(app);
      await app.runInPage(
        ({ site }) =>
          void site.addController({ name: 'side-door', mac: '024C5710F001', ip: '10.20.4.60' }),
      );
      await app.getText(app.t('apply.otherDevice.message')).waitFor();
    },
  },
  {
    name: 'success',
    async open(app) {
      await launchIntoOverview(app);
      await editAddressAndServer(app);
      await startApply(app);
      await app.getHeading(app.t('apply.verified.title')).waitFor();
    },
  },
  ...SSH_STATE_FAULTS.map(([name, sshState, faults]) => ({
    name,
    async open(app: AppDriver) {
      await applySshOff(app, faults);
      await app.getText(app.t(`apply.ssh.${sshState}.message`)).waitFor();
    },
  })),
  {
    name: 'history-not-updated',
    async open(app) {
      await launchIntoOverview(app, { restartDelayMs: 4000 });
      await applyAddressChange(app);
      await app.runInPage(({ phone }) => phone.failNextOperation('storageWrite'));
      await app.getText(app.t('apply.recordUpdateFailed.title')).waitFor();
    },
  },
  {
    name: 'failed-validate',
    async open(app) {
      await launchIntoOverview(app);
      await editSection(app, 'network', { 'network.ip': PHONE_SITE_IP });
      await startApply(app);
      await app.getText(app.t('apply.failures.addressInUse')).waitFor();
    },
  },
  ...FAILED_STEP_FAULTS.map(([step, fault]) => ({
    name: `failed-${step}`,
    async open(app: AppDriver) {
      await applyServerChange(app, [fault]);
      await app
        .getHeading(app.t(`apply.steps.${step}.failedTitle`))
        .waitFor({ timeout: FAILURE_TIMEOUT_MS });
    },
  })),
  {
    name: 'failed-disable-ssh',
    async open(app) {
      await applySshOff(app, [{ kind: 'ignoredField', field: 'security.sshEnabled' }]);
      await app.page.waitForFunction(() => window.preview.site.getPendingFaults().length === 0);
      await app.runInPage(({ site }) =>
        site.getControllers()[0].changeConfig(({ server }) => (server.port = 9000)),
      );
      await app
        .getHeading(app.t('apply.steps.disableSsh.failedTitle'))
        .waitFor({ timeout: FAILURE_TIMEOUT_MS });
    },
  },
  {
    name: 'failed-may-apply-at-restart',
    async open(app) {
      await applyServerChange(app, [
        { kind: 'error', callKind: 'apply' },
        { kind: 'error', callKind: 'upload', callIndex: 1 },
      ]);
      await app.getText(app.t('apply.controllerState.mayApplyAtRestart.title')).waitFor();
    },
  },
  {
    name: 'failed-after-unverified-run',
    async open(app) {
      await applyServerChange(app, [
        { kind: 'error', callKind: 'apply' },
        { kind: 'error', callKind: 'upload', callIndex: 1, isPersistent: true },
      ]);
      await app.getText(app.t('apply.controllerState.mayApplyAtRestart.title')).waitFor();
      await app.pressButton(app.t('common.back'));
      await startApply(app);
      await app.getText(app.t('apply.controllerState.earlierRunUnverified.title')).waitFor();
    },
  },
  {
    name: 'review-while-ssh-off',
    async open(app) {
      await applySshOff(app, []);
      await app.pressButton(app.t('apply.backToOverview'));
      await editSection(app, 'network', { 'network.ip': '10.20.4.60' });
      await openReview(app);
      await app.getText(app.t('editors.issues.reconnectWithoutSsh')).waitFor();
    },
  },
  {
    name: 'not-verified',
    async open(app) {
      await launchIntoOverview(app, SLOW_RESTART);
      await editSection(app, 'security', toPasswordInputs(NEW_PASSWORD));
      await applyAddressChange(app);
      await app.pressButton(app.t('apply.stopWaiting'));
      await app.getHeading(app.t('apply.notVerified.title')).waitFor();
    },
  },
];

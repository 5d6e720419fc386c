import { toPasswordInputs } from '@controller/config/configInputs';
import { NEW_PASSWORD } from '@dev/simulator/credentials';

import {
  editAddressAndServer,
  editSection,
  launchIntoOverview,
  openReview,
  turnSshOff,
  unplugCable,
} from '../flows/controller';
import type { AppDriver } from '../harness/AppDriver';
import type { ScreenState } from '../harness/stateCatalog';

async function reviewPortChange(app: AppDriver) {
  await launchIntoOverview(app);
  await editSection(app, 'server', { 'server.port': '8443' });
  await openReview(app);
}

async function reviewWarnings(app: AppDriver) {
  await launchIntoOverview(app);
  await editSection(app, 'network', { 'network.ip': '10.30.1.60', 'network.gateway': '10.30.1.1' });
  await editSection(app, 'security', toPasswordInputs(NEW_PASSWORD));
  await turnSshOff(app);
  await openReview(app);
}

export const states: ScreenState[] = [
  {
    name: 'diff',
    async open(app) {
      await launchIntoOverview(app);
      await editAddressAndServer(app);
      await openReview(app);
    },
  },
  {
    name: 'error',
    async open(app) {
      await launchIntoOverview(app);
      await editSection(app, 'network', { 'network.gateway': '10.20.5.1' });
      await openReview(app);
    },
  },
  { name: 'warnings', open: reviewWarnings },
  {
    name: 'confirm-warnings',
    async open(app) {
      await reviewWarnings(app);
      await app.pressButton(app.t('review.apply'));
      await app.getButton(app.t('review.confirmWarnings.confirm')).waitFor();
    },
  },
  {
    name: 'changed-meanwhile',
    async open(app) {
      await reviewPortChange(app);
      await app.runInPage(({ site }) =>
        site.getControllers()[0].changeConfig(({ server }) => (server.port = 9000)),
      );
      await app.pressButton(app.t('review.apply'));
      await app.getText(app.t('review.returned.conflictTitle')).waitFor();
    },
  },
  {
    name: 'connection-lost',
    async open(app) {
      await reviewPortChange(app);
      await unplugCable(app);
    },
  },
  {
    name: 'no-edits',
    async open(app) {
      const label = app.t('editors.fields.server.port');
      await reviewPortChange(app);
      await app.pressButton(label);
      await app.pressButton(app.t('common.field.undo', { label }));
      await app.pressButton(app.t('common.done'));
      await app.getHeading(app.t('review.empty.title')).waitFor();
    },
  },
];

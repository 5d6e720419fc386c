import type { ConfigSection } from '@controller/config/types';
import { NEW_PASSWORD } from '@dev/simulator/credentials';
import { STAIRWELL_B } from '@dev/simulator/defaultControllers';

import {
  fillFields,
  launchIntoOverview,
  openEditor,
  toggleSwitch,
  unplugCable,
} from '../flows/controller';
import type { AppDriver } from '../harness/AppDriver';
import type { ScreenState } from '../harness/stateCatalog';

async function launchIntoEditor(app: AppDriver, section: ConfigSection) {
  await launchIntoOverview(app);
  await openEditor(app, section);
}

async function openTimeZonePicker(app: AppDriver) {
  await launchIntoEditor(app, 'time');
  await app.pressButton(app.t('editors.fields.time.timezone'));
  await app.getText(app.t('editors.timeZonePicker.phoneZone')).waitFor();
}

export const states: ScreenState[] = [
  ...(['network', 'server', 'time', 'security'] as const).map((section) => ({
    name: section,
    open: (app: AppDriver) => launchIntoEditor(app, section),
  })),
  {
    name: 'network-changed-and-error',
    async open(app) {
      await launchIntoEditor(app, 'network');
      await fillFields(app, { 'network.ip': '10.20.4.60', 'network.gateway': '10.20.5.1' });
      await app.page.getByRole('alert').waitFor();
    },
  },
  {
    name: 'network-dhcp-warning',
    async open(app) {
      await launchIntoEditor(app, 'network');
      await app.getText(app.t('editors.modes.dhcp')).click();
      await app.page.getByRole('alert').waitFor();
    },
  },
  {
    name: 'network-dhcp-lease',
    async open(app) {
      await launchIntoOverview(app, { controllers: [STAIRWELL_B] });
      await openEditor(app, 'network');
    },
  },
  {
    name: 'server-changed',
    async open(app) {
      await launchIntoEditor(app, 'server');
      await fillFields(app, { 'server.host': 'https://access.example', 'server.port': '8443' });
      await toggleSwitch(app, 'server.useTls');
    },
  },
  {
    name: 'server-connection-lost',
    async open(app) {
      await launchIntoEditor(app, 'server');
      await unplugCable(app);
    },
  },
  {
    name: 'time-list-full',
    async open(app) {
      await launchIntoEditor(app, 'time');
      await app.pressButton(app.t('editors.lists.time.ntpServers.add'));
      await app.page.keyboard.insertText('pool.ntp.org');
      await app.getText(app.t('common.field.changed')).waitFor();
    },
  },
  { name: 'time-zone-picker', open: openTimeZonePicker },
  {
    name: 'time-zone-no-match',
    async open(app) {
      await openTimeZonePicker(app);
      await app.getField(app.t('editors.timeZonePicker.search')).fill('Utrecht');
      await app.getHeading(app.t('editors.timeZonePicker.noMatchTitle')).waitFor();
    },
  },
  {
    name: 'security-checklist',
    async open(app) {
      await launchIntoEditor(app, 'security');
      await app.getField(app.t('editors.fields.security.newPassword')).fill(NEW_PASSWORD);
    },
  },
  {
    name: 'security-ssh-warning',
    async open(app) {
      await launchIntoEditor(app, 'security');
      await toggleSwitch(app, 'security.sshEnabled');
      await app.page.getByRole('alert').waitFor();
    },
  },
];

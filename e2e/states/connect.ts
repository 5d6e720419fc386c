import { FRONT_ENTRANCE, PARKING_GATE } from '@dev/simulator/defaultControllers';

import { connectByAddress, openAddressSheet } from '../flows/connectByAddress';
import type { AppDriver } from '../harness/AppDriver';
import type { ScreenState } from '../harness/stateCatalog';

const ADDRESS_BY_FAILURE = {
  noAnswer: '10.20.4.99',
  refused: `${FRONT_ENTRANCE.ip}:2222`,
  notController: '10.20.4.9',
  unsupportedModel: PARKING_GATE.ip,
};

async function openEmptySheet(app: AppDriver) {
  await app.launch();
  await openAddressSheet(app);
}

async function openFailure(app: AppDriver, failure: keyof typeof ADDRESS_BY_FAILURE) {
  await app.launch();
  await app.runInPage(
    ({ site }, ip) => void site.addOrdinaryHost({ kind: 'sshServer', ip }),
    ADDRESS_BY_FAILURE.notController,
  );
  await connectByAddress(app, ADDRESS_BY_FAILURE[failure]);
  await app.getText(app.t(`login.failure.${failure}.title`)).waitFor();
}

export const states: ScreenState[] = [
  { name: 'empty', open: openEmptySheet },
  {
    name: 'invalid-address',
    async open(app) {
      await openEmptySheet(app);
      await app.getField(app.t('discovery.connect.host')).fill('10.0.0.300');
      await app.getText(app.t('discovery.connect.hostError.invalidAddress')).waitFor();
    },
  },
  {
    name: 'invalid-port',
    async open(app) {
      await openEmptySheet(app);
      await app.getField(app.t('discovery.connect.host')).fill('2001:db8::5');
      await app.getField(app.t('discovery.connect.port')).fill('70000');
      await app.getText(app.t('discovery.connect.invalidPort')).waitFor();
    },
  },
  {
    name: 'probing',
    async open(app) {
      await app.launch();
      await app.runInPage(({ services }) => {
        services.discovery.probeEndpoint = () => new Promise(() => undefined);
      });
      await connectByAddress(app, FRONT_ENTRANCE.ip);
      await app.getText(app.t('discovery.connect.probing')).waitFor();
    },
  },
  { name: 'no-answer', open: (app) => openFailure(app, 'noAnswer') },
  { name: 'refused', open: (app) => openFailure(app, 'refused') },
  { name: 'not-controller', open: (app) => openFailure(app, 'notController') },
  { name: 'unsupported-model', open: (app) => openFailure(app, 'unsupportedModel') },
];

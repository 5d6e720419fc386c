import type { AppDriver } from '../harness/AppDriver';

/** Starts on Discovery, whose toolbar has the first button with this name. */
export async function openAddressSheet(app: AppDriver) {
  await app.getButton(app.t('discovery.connect.title')).first().click();
  await app.getHeading(app.t('discovery.connect.title')).waitFor();
}

export async function connectByAddress(app: AppDriver, address: string) {
  await openAddressSheet(app);
  await app.getField(app.t('discovery.connect.host')).fill(address);
  await app.pressButton(app.t('discovery.connect.submit'));
}

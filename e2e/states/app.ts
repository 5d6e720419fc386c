import type { AppDriver } from '../harness/AppDriver';
import type { ScreenState } from '../harness/stateCatalog';

async function openUnreadableData(app: AppDriver) {
  await app.launch({
    beforeStart: () =>
      app.runInPage(({ phone }) => {
        phone.storedValues.set('trustedHost.024C5710A13F', '{');
        phone.storedValues.set('defaultCredential', '{');
      }),
  });
  await app.getHeading(app.t('shell.unreadableData.title')).waitFor();
}

export const states: ScreenState[] = [
  {
    name: 'unknown-route',
    async open(app) {
      await app.launch({ path: '/no/such/screen' });
      await app.getHeading(app.t('shell.unknownRoute.title')).waitFor();
    },
  },
  {
    name: 'crash',
    async open(app) {
      app.expectConsoleMessage(/injected render failure/);
      await app.launch({
        path: '/guide',
        beforeStart: () =>
          app.runInPage(({ services }) => {
            Object.defineProperty(services.wiredNetwork, 'supportsTethering', {
              get() {
                throw new Error('injected render failure');
              },
            });
          }),
      });
      await app.getHeading(app.t('shell.crash.title')).waitFor();
    },
  },
  { name: 'unreadable-data', open: openUnreadableData },
  {
    name: 'unreadable-data-retried',
    async open(app) {
      await openUnreadableData(app);
      await app.pressButton(app.t('common.retry'));
      await app.getText(app.t('shell.unreadableData.stillUnreadable')).waitFor();
    },
  },
  {
    name: 'unreadable-data-reset',
    async open(app) {
      await openUnreadableData(app);
      await app.pressButton(app.t('shell.unreadableData.reset'));
      await app.getHeading(app.t('shell.unreadableData.confirmTitle')).waitFor();
    },
  },
];

import type { HistoryRecord } from '@services/history/historyRecord';
import { toHistoryEntries } from '@test/fixtures/history';

import { submitLogin, trustController } from './login';
import type { AppDriver } from '../harness/AppDriver';

export async function launchWithHistory(
  app: AppDriver,
  records: readonly HistoryRecord[],
  options?: Parameters<AppDriver['launch']>[0],
) {
  await app.launch({
    ...options,
    beforeStart: () =>
      app.runInPage(
        ({ phone }, entries) => entries.forEach(([key, text]) => phone.storedValues.set(key, text)),
        toHistoryEntries(records),
      ),
  });
}

/** "Check now" with a first login, up to the result screen. */
export async function checkUnverifiedRun(app: AppDriver) {
  await app.pressButton(app.t('history.unresolved.checkNow'));
  await submitLogin(app);
  await trustController(app);
  await app.page.waitForURL('**/history/check');
}

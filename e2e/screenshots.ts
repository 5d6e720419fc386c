import type { AppDriver } from './harness/AppDriver';
import { test } from './harness/fixtures';
import { listScreenStates } from './harness/stateCatalog';
import { SMALL_PHONE_VIEWPORT } from './harness/viewports';

const OUTPUT_DIRECTORY = 'artifacts/screenshots';
const MAX_UNSCROLLED_HEIGHT = 1600;

async function saveScreenshot(app: AppDriver, fileStem: string) {
  await app.waitForStableLayout();
  await app.page.screenshot({ path: `${OUTPUT_DIRECTORY}/${fileStem}.png` });
}

function measureScrollRange() {
  const scrollRanges = [...document.querySelectorAll('div')]
    .filter((element) => getComputedStyle(element).overflowY === 'auto')
    .filter((element) => !element.closest('[aria-hidden="true"]'))
    .map((element) => element.scrollHeight - element.clientHeight);
  return Math.max(0, ...scrollRanges);
}

for (const locale of ['en', 'nl']) {
  test.describe(() => {
    test.use({ locale });

    for (const { name, open } of listScreenStates()) {
      const title = `${name}.${locale}`;

      test(title, async ({ app, page }) => {
        await open(app);
        await saveScreenshot(app, `${title}.390.light`);

        await page.emulateMedia({ colorScheme: 'dark' });
        await saveScreenshot(app, `${title}.390.dark`);

        await page.emulateMedia({ colorScheme: 'light' });
        await page.setViewportSize(SMALL_PHONE_VIEWPORT);
        await saveScreenshot(app, `${title}.320.light`);

        const scrollRange = await page.evaluate(measureScrollRange);
        if (scrollRange > 0) {
          const height = Math.min(SMALL_PHONE_VIEWPORT.height + scrollRange, MAX_UNSCROLLED_HEIGHT);
          await page.setViewportSize({ ...SMALL_PHONE_VIEWPORT, height });
          await saveScreenshot(app, `${title}.320.full`);
        }
      });
    }
  });
}

import { expect } from '@playwright/test';

import { findLayoutDefects } from '../harness/findLayoutDefects';
import { test } from '../harness/fixtures';
import { listScreenStates } from '../harness/stateCatalog';
import { SMALL_PHONE_VIEWPORT } from '../harness/viewports';

test.use({ locale: 'nl', viewport: SMALL_PHONE_VIEWPORT });

for (const { name, open } of listScreenStates()) {
  test(`${name} fits a small phone in Dutch`, async ({ app, page }) => {
    await open(app);
    await app.waitForStableLayout();

    expect(await page.evaluate(findLayoutDefects)).toEqual([]);
  });
}

const DEFECT_EXAMPLES = {
  'touch target "OK" is 48x40': '<button style="width: 48px; height: 40px">OK</button>',
  'text "Netwerk" overflows horizontally': '<p style="width: 20px">Netwerk</p>',
  'text "Netwerk" is clipped': '<p style="width: 20px; overflow: hidden">Netwerk</p>',
  'word "Netwerk" breaks across lines': '<p style="width: 30px; word-wrap: break-word">Netwerk</p>',
};

for (const [expectedDefect, html] of Object.entries(DEFECT_EXAMPLES)) {
  test(`the layout check reports that ${expectedDefect}`, async ({ page }) => {
    await page.setContent(html);

    expect(await page.evaluate(findLayoutDefects)).toEqual([expectedDefect]);
  });
}

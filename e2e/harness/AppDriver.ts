import { expect, type Page } from '@playwright/test';

import type { Preview } from '@dev/preview/createPreview';
import type { SiteOptions } from '@dev/simulator/simulatedSite';
import { type Preferences, PREFERENCES_DEFINITION } from '@services/preferences';
import { createTranslate, type Locale, type Translate } from '@shared/i18n/translate';

interface LaunchOptions {
  path?: string;
  site?: SiteOptions;
  /** Defaults to a phone on which the setup guide has been seen. */
  preferences?: Partial<Preferences>;
  /** Runs before the app starts. Use `runInPage` in it to seed storage or arrange the site. */
  beforeStart?: () => Promise<unknown>;
}

/** Drives the preview in one page. */
export class AppDriver {
  readonly t: Translate;
  private readonly consoleMessages: string[] = [];
  // The tests turn on reduced motion, which Reanimated reports in a development bundle.
  private readonly expectedConsolePatterns = [/Reduced motion setting is enabled/];

  constructor(
    readonly page: Page,
    readonly locale: Locale,
  ) {
    this.t = createTranslate(locale);
    page.on('pageerror', (error) => this.consoleMessages.push(error.stack ?? error.message));
    page.on('console', (message) => {
      if (['error', 'warning'].includes(message.type())) {
        this.consoleMessages.push(message.text());
      }
    });
  }

  async launch({ path = '/', site = {}, preferences, beforeStart }: LaunchOptions = {}) {
    const { key, initialValue, migrations } = PREFERENCES_DEFINITION;
    const data = { ...initialValue, hasSeenGuide: true, ...preferences };
    const text = JSON.stringify({ version: migrations.length + 1, data });

    await this.page.addInitScript((options) => (window.testSiteOptions = options), site);
    await this.page.goto(path);
    await this.runInPage(({ phone }, entry) => void phone.storedValues.set(entry.key, entry.text), {
      key,
      text,
    });
    await beforeStart?.();
    await this.page.evaluate(() => window.startApp());
  }

  /** Restarts the app. The phone keeps its storage, and the site returns to its launch options. */
  async relaunch(path = '/') {
    await this.page.goto(path);
    await this.page.evaluate(() => window.startApp());
  }

  /** Runs `action` in the page. It cannot close over variables: pass them as `argument`. */
  async runInPage<Result, Argument = undefined>(
    action: (preview: Preview, argument: Argument) => Result | Promise<Result>,
    argument?: Argument,
  ): Promise<Result> {
    const preview = await this.page.evaluateHandle(() => window.preview);
    return preview.evaluate(action, argument);
  }

  getButton(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true });
  }

  getHeading(name: string | RegExp) {
    return this.page.getByRole('heading', { name, exact: true });
  }

  getField(name: string | RegExp) {
    const options = { name, exact: true };
    return this.page.getByRole('textbox', options).or(this.page.getByRole('searchbox', options));
  }

  /** Skips the screens under the current one, which stay in the document. */
  getText(text: string | RegExp) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  async pressButton(name: string | RegExp) {
    await this.getButton(name).click();
  }

  async waitForStableLayout() {
    let previousPositions = '';
    const isLayoutUnchanged = async () => {
      const positions = await this.page.evaluate(() =>
        [...document.querySelectorAll('[dir="auto"], input')]
          .map((element) => Math.round(element.getBoundingClientRect().top))
          .join(),
      );
      const isUnchanged = positions === previousPositions;
      previousPositions = positions;
      return isUnchanged;
    };
    await expect.poll(isLayoutUnchanged, { intervals: [120] }).toBe(true);
  }

  expectConsoleMessage(pattern: RegExp) {
    this.expectedConsolePatterns.push(pattern);
  }

  listUnexpectedConsoleMessages() {
    return this.consoleMessages.filter(
      (message) => !this.expectedConsolePatterns.some((pattern) => pattern.test(message)),
    );
  }
}

import { expect } from '@playwright/test';

import { scaleText } from './scaleText';

/** Playwright's fake Date ignores `new.target`, which would turn a UTCDate into a local Date. */
function restoreDateSubclassing() {
  window.Date = new Proxy(Date, {
    construct: (FakeDate, args, newTarget) =>
      Object.setPrototypeOf(new FakeDate(...args), newTarget.prototype),
  });
}

/** Drives the browser preview. Its locators skip the screens that are mounted but not shown. */
export class AppDriver {
  constructor(page, backend, previewUrl) {
    this.page = page;
    this.backend = backend;
    this.previewUrl = previewUrl;
  }

  /**
   * Starts the app on a tab or detail screen, signed in as `member` (from `insertMember`) if given.
   * `now` sets the clock of both the app and the server; `device` overrides FakeDeviceState.
   */
  async open(screen, { params, member, device, now } = {}) {
    if (now) {
      this.backend.clock.setNow(now);
      await this.page.clock.install({ time: new Date(now) });
      await this.page.addInitScript(restoreDateSubclassing);
    }
    if (member) {
      const { token, ...memberFields } = member;
      await this.page.goto(`${this.previewUrl}/metadata.json`);
      await this.page.evaluate(
        (session) => {
          for (const key of Object.keys(localStorage)) {
            if (key.startsWith('atiya.query.')) localStorage.removeItem(key);
          }
          localStorage.setItem('atiya.session', JSON.stringify(session));
        },
        { token, member: memberFields },
      );
    }
    await this.page.addInitScript(
      (options) => {
        window.previewOptions = options;
      },
      { apiUrl: this.backend.apiUrl, screen, params, device },
    );
    await this.page.goto(this.previewUrl);
    await this.page.getByRole('button').first().waitFor();
  }

  getText(text) {
    const shownElements = this.page.locator(':not([aria-hidden="true"] *):visible');
    return this.page.getByText(text, { exact: true }).and(shownElements);
  }

  getControl(role, name) {
    return this.page.getByRole(role, { name, exact: true });
  }

  getButton(name) {
    return this.getControl('button', name);
  }

  getField(label) {
    return this.getControl('textbox', label);
  }

  async openTab(name) {
    await this.page.getByRole('tab', { name }).click();
  }

  async pressDialogButton(name) {
    await this.page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
  }

  /** Sets a date (`YYYY-MM-DD`) or time (`HH:mm`) picker, such as "Starts date". */
  async pickValue(label, value) {
    await this.getButton(new RegExp(`^${label}: `)).click();
    await this.getField('Picker value').fill(value);
    await this.pressDialogButton('OK');
  }

  async setOffline(isOffline) {
    await this.page.context().setOffline(isOffline);
  }

  getDeviceState() {
    return this.page.evaluate(() => window.fakeDevice);
  }

  async setDeviceState(changes) {
    await this.page.evaluate((values) => Object.assign(window.fakeDevice, values), changes);
  }

  async waitForRendering() {
    await this.page.waitForFunction(() =>
      [...document.images].every((image) => image.complete || !image.checkVisibility()),
    );
    // Dialogs and toasts fade in by script, which `animations: 'disabled'` does not finish.
    await this.page.waitForTimeout(400);
  }

  /** Saves screenshots/<size>/<name>.png, extended to the height of the screen's content. */
  async saveScreenshot(name) {
    await expect(this.page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
    if (process.env.TEXT_SCALE) await this.page.evaluate(scaleText, Number(process.env.TEXT_SCALE));
    const { width, height } = this.page.viewportSize();
    const overflowHeight = await this.page
      .locator('[data-testid="screen-scroll-view"]:not([aria-hidden="true"] *):visible')
      .evaluateAll(([view]) => (view ? view.scrollHeight - view.clientHeight : 0));
    await this.page.setViewportSize({ width, height: Math.min(height + overflowHeight, 2400) });
    await this.waitForRendering();
    await this.page.screenshot({ path: `screenshots/${width}x${height}/${name}.png` });
    await this.page.setViewportSize({ width, height });
  }
}

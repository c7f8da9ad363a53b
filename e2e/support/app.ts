import {test as base, expect} from '@playwright/test';

import {SAMPLE_LOGINS} from '../../dev/sample/logins';
import {TEST_PASSWORD} from '../../dev/support/ApiClient';
import {sizes} from '../../src/constants/theme';
import {auditScreen} from './auditScreen';
import {scaleText} from './scaleText';

const FIRST_SYNC_TIMEOUT_MS = 60_000;

/** Drives the preview as a user does. Screens stay mounted behind the front one, so locators match only what is visible. */
export class AppDriver {
  constructor(page, projectName, fontScale = 1) {
    this.page = page;
    this.projectName = projectName;
    const {width, height} = page.viewportSize();
    this.isWide = width >= sizes.wideLayout * fontScale && height >= 500;
  }

  /** The top dialog or menu if one is open, and otherwise the front screen. */
  get front() {
    return this.page.locator('[aria-modal="true"], body:not(:has([aria-modal="true"])) #root');
  }

  filterVisible(locator) {
    return locator.filter({visible: true}).and(this.page.locator(':not([aria-hidden="true"] *)'));
  }

  getText(text, options = {}) {
    return this.filterVisible(this.front.getByText(text, {exact: true, ...options})).first();
  }

  getButton(name) {
    return this.front.getByRole('button', {name, exact: true});
  }

  /** A list row or tile whose text contains `text`. */
  getRow(text) {
    return this.front.getByRole('button').filter({hasText: text}).first();
  }

  getField(name) {
    return this.front.getByRole('textbox', {name, exact: true});
  }

  getTab(name) {
    return this.page.getByRole('tab', {name, exact: true});
  }

  async pressButton(name) {
    await this.getButton(name).click();
  }

  async chooseMenuItem(menuName, itemName) {
    await this.pressButton(menuName);
    await this.page.getByRole('menuitem', {name: itemName, exact: true}).click();
  }

  async openMore(title) {
    await this.getTab('More').click();
    await this.getRow(title).click();
  }

  async submitSignIn(email, password = TEST_PASSWORD) {
    if (this.page.url() === 'about:blank') {
      await this.page.goto('/');
    }
    await this.getField('Email').fill(email);
    await this.getField('Password').fill(password);
    await this.pressButton('Sign in');
  }

  /** Signs in, picks `warehouseName` if the member has several, and waits for the tabs. */
  async signIn({email}, warehouseName) {
    await this.submitSignIn(email);
    if (warehouseName) {
      await this.getRow(warehouseName).click({timeout: FIRST_SYNC_TIMEOUT_MS});
    }
    await expect(this.getButton('Account')).toBeVisible({timeout: FIRST_SYNC_TIMEOUT_MS});
  }

  signInToSample(role) {
    return this.signIn(SAMPLE_LOGINS[role], role === 'cashier' ? undefined : 'Main depot');
  }

  async signOut() {
    await this.chooseMenuItem('Account', 'Sign out');
  }

  /** Types into whatever has the focus and presses Enter, as a hardware scanner does. */
  async scanCode(code) {
    await expect(this.page.locator('input:focus')).toBeVisible();
    await this.page.keyboard.type(code);
    await this.page.keyboard.press('Enter');
  }

  /** Shows the cart, which a narrow window keeps behind a bar. */
  async openCart() {
    if (!this.isWide) {
      await this.getRow('View cart').click();
    }
  }

  async chooseCustomer(name) {
    await this.pressButton('Choose customer');
    await this.getRow(name).click();
  }

  /** Taps the revenue chart at `fraction` of its width. */
  async tapChart(fraction) {
    const chart = this.front.getByRole('slider');
    // Scrolling cancels a touch, so the chart is brought into view first.
    await chart.scrollIntoViewIfNeeded();
    await chart.hover();
    const {width, height} = await chart.boundingBox();
    await chart.click({position: {x: width * fraction, y: height / 2}});
  }

  async setOffline(isOffline) {
    await this.page.context().setOffline(isOffline);
    // Chromium fires no event on a machine that has only loopback.
    await this.page.evaluate(eventName => window.dispatchEvent(new Event(eventName)), isOffline ? 'offline' : 'online');
  }

  /** Lets the next operation post, and drops its response. */
  async loseNextResponse() {
    const dropResponse = async route => {
      await route.fetch();
      await route.abort();
    };
    await this.page.route('**/postOp', dropResponse, {times: 1});
  }

  /** Closes and reopens the app. With `isOffline`, it starts without reaching any emulator. */
  async restart({isOffline = false} = {}) {
    await this.page.evaluate(() => window.saveDatabases());
    await this.page.unrouteAll();
    if (isOffline) {
      await this.page.route(
        url => url.port !== new URL(this.page.url()).port,
        route => route.abort(),
      );
    }
    await this.setOffline(false);
    await this.page.reload();
  }

  /** Ends the outage that `restart({isOffline: true})` began. */
  async reconnect() {
    await this.setOffline(true);
    await this.page.unrouteAll();
    await this.setOffline(false);
  }

  /** Writes `screenshots/<size>/<name>.png` and audits the screen, once nothing is loading or at once with `isLoading`. */
  async takeScreenshot(name, {isLoading = false} = {}) {
    if (!isLoading) {
      await expect(this.front.getByRole('progressbar', {name: 'Loading'})).toHaveCount(0);
    }
    await this.page.mouse.move(0, 0);
    await this.page.waitForTimeout(400);
    await this.page.screenshot({path: `screenshots/${this.projectName.replace('screenshots-', '')}/${name}.png`});
    expect.soft(await auditScreen(this.front.last()), `Faults in ${name}`).toEqual([]);
  }
}

export const test = base.extend({
  fontScale: [1, {option: true}],
  async app({page, fontScale}, provide, testInfo) {
    if (fontScale !== 1) {
      await scaleText(page, fontScale);
    }
    const pageErrors = [];
    page.on('pageerror', error => pageErrors.push(error.stack));
    await provide(new AppDriver(page, testInfo.project.name, fontScale));
    expect(pageErrors).toEqual([]);
  },
});

export {expect};

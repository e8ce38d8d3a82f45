import { expect } from '@playwright/test';
import { createEmail } from '../support/apiDriver';

/** The app in one browser context, driven by roles and Hebrew labels. */
export class Phone {
  consoleLines = [];
  uncaughtErrors = [];

  constructor(page, appUrl, server) {
    Object.assign(this, { page, appUrl, server, context: page.context() });
    page.on('console', (message) => this.consoleLines.push(message.text()));
    page.on('pageerror', (error) => this.uncaughtErrors.push(error.message));
    // The stand-ins open a tab in place of each external app.
    this.context.on('page', (openedPage) => openedPage.close());
  }

  getControl = (role, name) => this.page.getByRole(role, { name, exact: true });
  getButton = (name) => this.getControl('button', name);
  getField = (name) => this.getControl('textbox', name);
  getText = (text) =>
    this.page.getByText(text).and(this.page.locator(':not([aria-hidden="true"] *)'));
  getCard = (placeName) => this.page.getByRole('article').filter({ hasText: placeName });

  selectOption = (name) => this.getControl('radio', name).click();
  selectTab = (name) => this.getControl('tab', name).click();
  openPlace = (placeName) => this.getCard(placeName).getByRole('link').last().click();
  pressCardButton = (placeName, name) =>
    this.getCard(placeName).getByRole('button', { name }).click();
  addHeart = (placeName) => this.pressCardButton(placeName, 'הוספה למועדפים');
  removeHeart = (placeName) => this.pressCardButton(placeName, 'הסרה מהמועדפים');

  listOpenedUrls = () => this.listLogged('open ');
  listSharedTexts = () => this.listLogged('share ');

  async pressButton(name) {
    await this.getButton(name).waitFor();
    await this.waitForSheetAnimation();
    await this.getButton(name).click();
    await this.waitForSheetAnimation();
  }

  /** A sheet that starts to slide between mouse-down and mouse-up loses the click. */
  async waitForSheetAnimation() {
    const movingSheet = '[role=dialog][style*="translateY"]:not([style*="translateY(0px)"])';
    await this.page.locator(movingSheet).first().waitFor({ state: 'detached' });
  }

  listLogged(prefix) {
    const lines = this.consoleLines.filter((line) => line.startsWith(prefix));
    return lines.map((line) => line.slice(prefix.length));
  }

  /** Applies from the next launch. */
  async setDevSetting(name, value) {
    await this.page.addInitScript(
      (entry) => localStorage.setItem(...entry),
      [`dev.${name}`, value],
    );
  }

  /** Kills the app if it is running, then starts it, optionally from a link's path. */
  async launchApp(linkPath = '/') {
    await this.page.goto(this.appUrl + linkPath);
  }

  async resumeApp() {
    await this.page.evaluate(() =>
      document.dispatchEvent(new Event('visibilitychange', { bubbles: true })),
    );
  }

  /** Publishes a place, starts the app and opens that place from Home. */
  async launchAtPlace(fields) {
    const place = await this.server.publishPlace(fields);
    await this.launchApp();
    await this.openPlace(place.name);
    return place;
  }

  /** Unlike context.setOffline, this still lets the app relaunch. */
  blockApi = () => this.context.route(`${this.server.url}/**`, (route) => route.abort());
  unblockApi = () => this.context.unrouteAll();

  async setLocation({ lat, lng }) {
    await this.context.grantPermissions(['geolocation']);
    await this.context.setGeolocation({ latitude: lat, longitude: lng });
  }

  async requestCode(email) {
    await this.getField('כתובת מייל').fill(email);
    await this.pressButton('שליחת קוד');
    await expect(this.getField('הקוד מהמייל')).toBeVisible();
    return this.server.readCode(email);
  }

  async completeSignInForm(email = createEmail()) {
    await this.getField('הקוד מהמייל').fill(await this.requestCode(email));
    await expect(this.getField('הקוד מהמייל')).toBeHidden();
  }

  async signIn(email) {
    await this.selectTab('חשבון');
    await this.completeSignInForm(email);
  }

  async signOut() {
    await this.selectTab('חשבון');
    await this.pressButton(/יציאה מהחשבון/);
  }

  /** Asserts that the current screen lists exactly these places, in order. */
  async expectPlaces(placeNames) {
    // The list recycles its rows, so their document order is not their order on screen.
    const readTextsFromTop = (cards) =>
      cards
        .sort((first, second) => first.getBoundingClientRect().y - second.getBoundingClientRect().y)
        .map((card) => card.textContent);
    await expect
      .poll(() => this.page.getByRole('article').evaluateAll(readTextsFromTop))
      .toEqual(placeNames.map((name) => expect.stringMatching(name)));
  }

  async expectFavorites(placeNames) {
    await this.selectTab('מועדפים');
    if (placeNames.length > 0) await this.expectPlaces(placeNames);
    else await expect(this.getText('לחצו על הלב ליד מקום שאהבתם כדי לשמור אותו')).toBeVisible();
  }

  async expectSyncedFavorites(placeNames) {
    await this.selectTab('מועדפים');
    await expect(this.getText('הרשימה מסונכרנת עם החשבון')).toBeVisible();
    await this.expectFavorites(placeNames);
  }
}

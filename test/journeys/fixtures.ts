import { test as base, expect } from '@playwright/test';
import { startStandIn } from '../standIn/startStandIn';
import { startTestServer } from '../support/testServer';
import { serveWebApp } from '../support/webApp';
import { Phone } from './Phone';

export const test = base.extend({
  usesStandIn: [false, { option: true }],

  appUrl: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires the destructuring
    async ({}, provide) => {
      const { url, stop } = await serveWebApp();
      await provide(url);
      await stop();
    },
    { scope: 'worker' },
  ],

  async server({ appUrl, usesStandIn }, provide) {
    const server = await (usesStandIn
      ? startStandIn()
      : startTestServer({ ALLOWED_ORIGINS: appUrl }));
    await provide(server);
    await server.stop();
  },

  /** Each phone is a browser context with its own storage. An uncaught error fails the test. */
  async createPhone({ browser, appUrl, server }, provide) {
    const phones = [];
    await provide(async (contextOptions) => {
      const context = await browser.newContext(contextOptions);
      const phone = new Phone(await context.newPage(), appUrl, server);
      await phone.setDevSetting('apiUrl', server.url);
      phones.push(phone);
      return phone;
    });
    await Promise.all(phones.map((phone) => phone.context.close()));
    expect(phones.flatMap((phone) => phone.uncaughtErrors)).toEqual([]);
  },

  phone: async ({ createPhone }, provide) => provide(await createPhone()),
});

export { expect };

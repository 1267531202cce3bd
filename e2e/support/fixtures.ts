import { test as base, expect, type BrowserContextOptions } from '@playwright/test';
import type { LaunchOptions } from '../../dev/phone/phoneUrl';
import { DevelopmentServer } from '../../dev/server/DevelopmentServer';
import { ApiCouple } from './ApiCouple';
import { ApiUser } from './ApiUser';
import { buildClientHeaders } from './identities';
import { Phone } from './Phone';
import { REGULAR_SCREEN } from './screenSizes';

interface PhoneOptions extends Omit<LaunchOptions, 'credentials'> {
  contextOptions?: BrowserContextOptions;
}

interface Fixtures {
  /** The couple's currency. Change it with `test.use({ currency })`. */
  currency: string;
  previewUrl: string;
  server: DevelopmentServer;
  /** Creates a signed-in user without a couple. */
  createUser(name: string): Promise<ApiUser>;
  /** An active couple without an approval limit. */
  couple: ApiCouple;
  alex: ApiUser;
  sam: ApiUser;
  /** Starts the app on a new phone, signed out unless `user` is given. */
  openPhone(user?: ApiUser, options?: PhoneOptions): Promise<Phone>;
}

export const test = base.extend<Fixtures>({
  currency: ['USD', { option: true }],

  previewUrl: ({ baseURL }, provide) => provide(String(baseURL)),

  server: ({ previewUrl }, provide) =>
    provide(new DevelopmentServer(previewUrl, buildClientHeaders())),

  createUser: ({ previewUrl }, provide) => provide(name => ApiUser.signUp(previewUrl, name)),

  couple: async ({ createUser, currency }, provide) => {
    const [alex, sam] = await Promise.all([createUser('Alex'), createUser('Sam')]);
    await provide(await ApiCouple.pairUsers(alex, sam, currency));
  },

  alex: ({ couple }, provide) => provide(couple.alex),

  sam: ({ couple }, provide) => provide(couple.sam),

  openPhone: async ({ browser }, provide) => {
    const phones: Phone[] = [];
    const uncaughtErrors: string[] = [];

    await provide(async (user, { contextOptions, deepLink, deviceState } = {}) => {
      const context = await browser.newContext({
        extraHTTPHeaders: buildClientHeaders(),
        viewport: REGULAR_SCREEN,
        ...contextOptions,
      });
      const phone = new Phone(await context.newPage());
      phones.push(phone);
      phone.page.on('pageerror', error => uncaughtErrors.push(error.stack || error.message));
      await phone.restartApp({
        credentials: user?.credentials,
        deepLink,
        deviceState: { notificationPermission: 'granted', ...deviceState },
      });
      return phone;
    });

    await Promise.all(phones.map(phone => phone.page.context().close()));
    expect(uncaughtErrors, 'uncaught errors in the app').toEqual([]);
  },
});

export { expect };

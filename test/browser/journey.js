import { test as base, expect } from '@playwright/test';
import { PHONE } from '../support/chromium.js';
import {
  accessibilityFaults,
  autoDismissCelebrations,
  photograph,
  signIn,
  watchForErrors,
} from '../support/pageChecks.js';
import { startTestServer } from '../support/testServer.js';
import { WEB_ROOT } from '../support/webBuild.js';

export { DESKTOP, PHONE } from '../support/chromium.js';
export { expect };

export const test = base.extend({
  server: [
    async ({ browserName: _ }, use) => {
      const server = await startTestServer({ live: true, webRoot: WEB_ROOT });
      await use(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],

  campus: async ({ server }, use) => {
    await use(await server.campus());
    server.clock.reset();
  },

  /** `open(person, path, viewport)` gives a page in a browser of its own, signed in unless `person` is null. */
  open: async ({ browser, server }, use) => {
    const [contexts, errors] = [[], []];
    await use(async (person, path = '/', viewport = PHONE, { showCelebration, ...options } = {}) => {
      const context = await browser.newContext({ baseURL: server.origin, viewport, ...options });
      contexts.push(context);
      context.on('page', page => watchForErrors(page, errors));
      const page = await context.newPage();
      if (!showCelebration) await autoDismissCelebrations(page);
      await (person ? signIn(page, person, path) : page.goto(path));
      return page;
    });
    await Promise.all(contexts.map(context => context.close()));
    expect(errors).toEqual([]);
  },
});

// Screens further down a stack stay in the page, hidden, so these look only at what a person can see.
export const text = (scope, words) => scope.getByText(words).filter({ visible: true }).first();
export const field = (scope, label) => scope.getByLabel(label, { exact: true }).filter({ visible: true });
export const button = (scope, name) => scope.getByRole('button', { name, exact: true }).last();
export const link = (scope, name) => scope.getByRole('link', { name }).first();

export const see = (scope, words) => expect(text(scope, words)).toBeVisible();
export const press = (scope, name) => button(scope, name).click();

const openPicker = (page, label) =>
  page
    .getByRole('button', { name: `${label}: ` })
    .filter({ hasText: /\w/ })
    .last()
    .click();

export async function select(page, label, option) {
  await openPicker(page, label);
  await page.getByRole('dialog').last().getByRole('button', { name: option }).first().click();
}

/** Picks a `YYYY-MM-DD` in a date field. */
export async function pickDate(page, label, day) {
  await openPicker(page, label);
  const [year, month, date] = day.split('-');
  await page.getByRole('button', { name: 'Type in date' }).click();
  await page.getByRole('dialog').last().getByRole('textbox').fill(`${month}/${date}/${year}`);
  await page.getByTestId('react-native-paper-dates-save').click();
}

/** Picks a time such as "7:30 PM" in a time field. */
export async function pickTime(page, label, time) {
  const [, hour, minute, half] = time.match(/(\d+)(:\d\d) (\w+)/);
  await openPicker(page, label);
  await page.getByRole('radio', { name: `${hour} ${half}`, exact: true }).click();
  await page.getByRole('radio', { name: minute, exact: true }).click();
  await press(page, 'Done');
}

/** Checks the screen with axe. With SCREENSHOTS set to a directory, it also saves a screenshot there. */
export async function review(page, name) {
  if (process.env.SCREENSHOTS)
    await photograph(page, `${process.env.SCREENSHOTS}/${name}-${page.viewportSize().width}.png`);
  // Polled, because a snackbar fails the contrast rule while it fades.
  await expect.poll(() => accessibilityFaults(page), { message: name, timeout: 30_000 }).toEqual([]);
}

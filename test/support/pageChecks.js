import AxeBuilder from '@axe-core/playwright';

/** Collects a page's uncaught errors and console errors. A refused or cut request is not one: screens handle those. */
export function watchForErrors(page, errors) {
  page.on('pageerror', error => errors.push(error.stack ?? String(error)));
  page.on('console', message => {
    if (message.type() === 'error' && !/^(Failed to load resource|WebSocket connection)/.test(message.text()))
      errors.push(message.text());
  });
}

/** Serious and critical WCAG 2.1 AA findings, one line each. */
export async function accessibilityFaults(page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'])
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(
      ({ id, nodes }) =>
        `${id} (${nodes.length}): ${nodes[0].failureSummary.split('\n')[1]} ${nodes[0].html.replace(/ class="[^"]*"/g, '').slice(0, 200)}`,
    );
}

/** Saves a picture of the screen, in a window grown until all of it shows, up to `maxHeight`. */
export async function photograph(page, path, maxHeight = 2200) {
  const size = page.viewportSize();
  const hidden = await page
    .locator('[role=main] > :first-child')
    .evaluateAll(views => Math.max(0, ...views.map(view => view.scrollHeight - view.clientHeight)));
  await page.setViewportSize({ ...size, height: Math.min(size.height + hidden, Math.max(maxHeight, size.height)) });
  await page.waitForTimeout(150);
  await page.screenshot({ path });
  await page.setViewportSize(size);
}

/** Opens `path` and signs in through the form, as someone who followed a link would. */
export async function signIn(page, { email, password }, path = '/') {
  await page.goto(path);
  await page.getByLabel('Email', { exact: true }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.keyboard.press('Enter');
  await page.getByLabel('Password', { exact: true }).waitFor({ state: 'detached' });
}

/** Closes the achievement celebration whenever it covers the page. */
export const autoDismissCelebrations = page =>
  page.addLocatorHandler(page.getByRole('button', { name: /^(Keep playing|Seguir jugando)$/ }), button =>
    button.click(),
  );

import { mkdirSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { chromium } from '@playwright/test';
import { sql } from 'kysely';
import { launchOptions } from '../test/support/chromium.js';
import { accessibilityFaults, photograph, signIn, watchForErrors } from '../test/support/pageChecks.js';
import { startTestServer } from '../test/support/testServer.js';
import buildWeb, { WEB_ROOT } from '../test/support/webBuild.js';
import { DEMO_PASSWORD, LOGINS } from './demo/logins.js';
import { seedOnce } from './demo/seed.js';

const USAGE = `Photographs screens of a fresh demo campus, and lists their console errors and accessibility faults.
Usage: node dev/screenshots.js [--widths 390,1440] [--language es] [--max-height PX] [--out DIR] SHOT...
A shot is LOGIN:PATH, then any number of ">LABEL" to press. In a path, {TABLE where CONDITION} stands for an id:
  "maya:/leagues/{leagues where name = 'Floor Hockey'}>Schedule"`;

const { values: options, positionals: shots } = parseArgs({
  allowPositionals: true,
  options: {
    widths: { type: 'string', default: '390,1440' },
    language: { type: 'string', default: 'en' },
    'max-height': { type: 'string', default: '1700' },
    out: { type: 'string', default: 'build/screenshots' },
  },
});

async function withIds(db, path) {
  let resolved = path;
  for (const [placeholder, source] of path.matchAll(/\{(.+?)\}/g)) {
    const { rows } = await sql.raw(`select id from ${source} limit 1`).execute(db);
    resolved = resolved.replace(placeholder, rows[0].id);
  }
  return resolved;
}

async function settle(page) {
  await page.getByRole('main').or(page.getByRole('dialog')).last().waitFor();
  await page.waitForTimeout(500);
  await page.getByTestId('skeleton').filter({ visible: true }).first().waitFor({ state: 'detached' });
}

async function shoot(page, db, shot, file) {
  const [path, ...presses] = (await withIds(db, shot)).split('>');
  await page.goto(path);
  await settle(page);
  for (const label of presses) {
    await page
      .getByLabel(label, { exact: true })
      .or(page.getByText(label, { exact: true }))
      .filter({ visible: true })
      .last()
      .click();
    await settle(page);
  }
  await photograph(page, file, Number(options['max-height']));
  return accessibilityFaults(page);
}

async function shootAll(server, browser) {
  await seedOnce(server.environment);
  await server.db.updateTable('users').set({ language: options.language }).execute();
  const pages = {};
  const errors = [];
  for (const [index, shot] of shots.entries()) {
    const [, key, rest] = shot.match(/^(\w+):(.*)$/s);
    if (!pages[key]) {
      pages[key] = await (
        await browser.newContext({ baseURL: server.origin, serviceWorkers: 'block', reducedMotion: 'reduce' })
      ).newPage();
      watchForErrors(pages[key], errors);
      const login = LOGINS.find(each => each.key === key);
      if (login) await signIn(pages[key], { ...login, password: DEMO_PASSWORD });
      pages[key].setDefaultTimeout(15_000);
    }
    for (const width of options.widths.split(',').map(Number)) {
      const file = `${options.out}/${index + 1}-${width}.png`;
      await pages[key].setViewportSize({ width, height: width < 1024 ? 844 : 900 });
      const faults = await shoot(pages[key], server.db, rest, file).catch(error => [error.message]);
      console.log([`${file}  ${shot}`, ...new Set([...errors.splice(0), ...faults])].join('\n    '));
    }
  }
}

if (shots.length) {
  mkdirSync(options.out, { recursive: true });
  buildWeb();
  const [server, browser] = await Promise.all([
    startTestServer({ live: true, webRoot: WEB_ROOT }),
    chromium.launch(launchOptions()),
  ]);
  await shootAll(server, browser).finally(() => browser.close().then(server.stop));
} else {
  console.log(USAGE);
}

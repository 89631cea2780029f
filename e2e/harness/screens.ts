import {LANGUAGES} from '@amps/core';
import AxeBuilder from '@axe-core/playwright';
import {expect, type Page} from '@playwright/test';
import {join} from 'node:path';
import {layoutFaults} from './layout';
import {RESULTS} from './server';
import {stringsOf} from './words';

// WCAG lets large text go down to 3, which would excuse most of a screen at the larger size.
const CONTRAST = {contrastRatio: {normal: {expected: 4.5}, large: {expected: 4.5}}};
const AXE_OPTIONS = {
  runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'],
  resultTypes: ['violations' as const],
  checks: {'color-contrast': {options: CONTRAST}},
};

/** Sheets and dialogs move in by script, and colours measured on the way would be wrong. */
async function dialogsAtRest(page: Page): Promise<void> {
  let before = '';
  await expect
    .poll(
      async () => {
        const now = await page.evaluate(() =>
          [...document.querySelectorAll('[aria-modal] [style]')]
            .map(part => (part as HTMLElement).style)
            .map(({opacity, transform}) => opacity + transform.replace(/translateX.*/, ''))
            .join(),
        );
        const still = now === before;
        before = now;
        return still;
      },
      {intervals: [150]},
    )
    .toBe(true);
}

async function inspect(page: Page, name: string): Promise<void> {
  await page.evaluate(() => document.fonts.ready);
  await dialogsAtRest(page);
  await page.screenshot({path: join(RESULTS, 'screens', `${name}.png`)});
  // The usual mode opens another page for each check, which only a frame needs.
  const {violations} = await new AxeBuilder({page})
    .options(AXE_OPTIONS)
    .setLegacyMode(page.frames().length === 1)
    .analyze();
  const faults = violations.flatMap(({id, nodes}) =>
    nodes.map(
      node =>
        `${id}: ${node.html.replace(/ class="[^"]*"/g, '').slice(0, 200)} ${node.failureSummary}`,
    ),
  );
  expect.soft(faults, `accessibility of ${name}`).toEqual([]);
  const layout = await page.evaluate(layoutFaults, LANGUAGES.flatMap(stringsOf));
  expect.soft(layout, `layout of ${name}`).toEqual([]);
}

/** Saves a picture of the screen, and checks its accessibility, its targets and that its text fits. */
export async function checkScreen(
  page: Page,
  name: string,
  also: {dark?: boolean; largeText?: boolean} = {},
): Promise<void> {
  await inspect(page, name);
  if (also.dark) {
    await page.emulateMedia({colorScheme: 'dark'});
    await inspect(page, `${name}-dark`);
    await page.emulateMedia({colorScheme: 'light'});
  }
  if (also.largeText) {
    await page.evaluate(() => (document.documentElement.style.fontSize = '150%'));
    await inspect(page, `${name}-large`);
    await page.evaluate(() => (document.documentElement.style.fontSize = ''));
  }
}

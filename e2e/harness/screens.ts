import AxeBuilder from '@axe-core/playwright';
import {expect, type Page} from '@playwright/test';
import {join} from 'node:path';
import {RESULTS} from './server';

/** Text that runs off the side, unless something around it scrolls or shortens it on purpose. */
function textOffScreen(): string[] {
  const excused = (element: Element | null): boolean => {
    if (!element) return false;
    const {overflowX, textOverflow} = getComputedStyle(element);
    const hidden = element.getAttribute('aria-hidden') === 'true';
    return (
      hidden ||
      /auto|scroll/.test(overflowX) ||
      textOverflow === 'ellipsis' ||
      excused(element.parentElement)
    );
  };
  return [...document.querySelectorAll('[dir="auto"]')]
    .filter(text => text.getBoundingClientRect().right > innerWidth + 1 && !excused(text))
    .map(text => text.textContent ?? '');
}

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
  const {violations} = await new AxeBuilder({page})
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'])
    .analyze();
  const faults = violations.flatMap(({id, nodes}) =>
    nodes.map(
      node =>
        `${id}: ${node.html.replace(/ class="[^"]*"/g, '').slice(0, 200)} ${node.failureSummary}`,
    ),
  );
  expect.soft(faults, `accessibility of ${name}`).toEqual([]);
  expect.soft(await page.evaluate(textOffScreen), `text off the side of ${name}`).toEqual([]);
}

/** Saves a picture of the screen, and checks its accessibility and that its text fits. */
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

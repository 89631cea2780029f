import type {Language} from '@amps/core';
import type {Locator, Page} from '@playwright/test';
import {execFileSync} from 'node:child_process';
import {join} from 'node:path';
import {checkScreen, expect, type Account, type SignedInUser} from '../../harness';
import type {AccountOptions} from '../../harness/accounts';
import {wordsOnPage} from '../../harness/layout';
import {RESULTS} from '../../harness/server';
import {filled, untranslated, WORDS, type Words} from '../../harness/words';

const TEXT_SIZE = '150%';

export interface Look {
  language: Language;
  country: string;
  colorScheme: 'light' | 'dark';
}

/** One walk through a part of the app, and the screens that it must stop at. */
export interface Leg {
  screens: string[];
  walk(tourist: Tourist, cast: Cast): Promise<void>;
}

interface Cast {
  /** Shows the tourist the Welcome screen. */
  visitor(): Promise<Page>;
  /** Signs the tourist in. */
  me(options?: AccountOptions): Promise<SignedInUser>;
  other(options?: AccountOptions): Promise<Account>;
}

/** Moves through the app in one look, and inspects each place that it stops at. */
export class Tourist {
  readonly visited = new Set<string>();
  readonly words: Words;
  page!: Page;

  constructor(readonly look: Look) {
    this.words = WORDS[look.language];
  }

  async enter(page: Page): Promise<void> {
    this.page = page;
    await page.emulateMedia({colorScheme: this.look.colorScheme});
    await page.addInitScript(size => {
      addEventListener('DOMContentLoaded', () => (document.documentElement.style.fontSize = size));
    }, TEXT_SIZE);
    await page.reload();
  }

  /** The button whose name is, or starts with, this string. */
  button(name: string): Locator {
    const pattern = new RegExp(`^${filled(name).source}(?!\\p{L})`, 'u');
    return this.page.getByRole('button', {name: pattern}).last();
  }

  text(template: string): Locator {
    return this.page.getByText(filled(template)).filter({visible: true}).last();
  }

  async tap(...names: string[]): Promise<void> {
    for (const name of names) await this.button(name).click();
  }

  async type(label: string, text: string): Promise<void> {
    await this.page.getByRole('textbox', {name: label, exact: true}).last().fill(text);
  }

  back(): Promise<void> {
    return this.tap(this.words.common.back);
  }

  async dismiss(name = this.words.common.close): Promise<void> {
    await this.page.getByRole('dialog').getByRole('button', {name, exact: true}).last().click();
    await expect(this.page.getByRole('dialog')).toHaveCount(0);
  }

  /** `ready` shows only once the place has drawn, with its data. */
  async stop(place: string, ready: string | Locator): Promise<void> {
    const {page, look} = this;
    await expect(typeof ready === 'string' ? this.text(ready) : ready.first()).toBeVisible();
    await checkScreen(page, `tour/${look.language}/${place}`);
    const texts = await page.evaluate(wordsOnPage);
    expect.soft(untranslated(texts, look.language), `words of ${place}`).toEqual([]);
    const screens = await page
      .locator('[data-testid^="screen-"]:not([aria-hidden="true"] *)')
      .filter({visible: true})
      .evaluateAll(all => all.map(screen => screen.dataset.testid!.replace('screen-', '')));
    for (const screen of screens) this.visited.add(screen);
  }

  /** Prints the document that this button shares, and gives the PDF's text. */
  async print(place: string, opener: string): Promise<string> {
    await this.tap(opener);
    const printer = await this.page.context().newPage();
    await printer.setContent((await this.page.locator('#print-frame').getAttribute('srcdoc'))!);
    const path = join(RESULTS, 'screens/tour', this.look.language, `${place}.pdf`);
    await printer.pdf({path, preferCSSPageSize: true});
    await printer.close();
    return execFileSync('pdftotext', [path, '-'], {encoding: 'utf8'});
  }

  /** Opens a sheet or a question, stops there, and closes it. */
  async peek(place: string, opener: string, closer?: string): Promise<void> {
    await this.tap(opener);
    await this.stop(place, this.page.getByRole('dialog'));
    await this.dismiss(closer);
  }
}

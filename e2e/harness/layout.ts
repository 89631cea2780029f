/**
 * Runs in the page, so it names nothing outside itself. `ownWords` are the app's own strings, which
 * may never be cut short as a user's name or note may.
 */
export function layoutFaults(ownWords: string[]): string[] {
  const SMALLEST_TARGET = 44;
  /** Longer runs are links and the like, which have to break somewhere. */
  const LONGEST_WORD = 20;
  const layer = [...document.querySelectorAll('[aria-modal]')].at(-1) ?? document.body;
  const shown = (selector: string) =>
    [...layer.querySelectorAll<HTMLElement>(selector)].filter(
      element => element.checkVisibility() && !element.closest('[aria-hidden="true"]'),
    );
  const faults: string[] = [];

  /** How far right text may go: no further than any box around it, unless one scrolls sideways. */
  function edgeFor(element: Element | null): number {
    if (!element) return innerWidth;
    const {overflowX, overflowY, display} = getComputedStyle(element);
    if (overflowX === 'auto' && overflowY === 'hidden') return Infinity;
    const outer = edgeFor(element.parentElement);
    const {right, width} = element.getBoundingClientRect();
    return outer === Infinity || display === 'inline' || !width ? outer : Math.min(right, outer);
  }

  // A switch is as large as its row, and a link within a sentence as its line.
  for (const target of shown(
    'button, a, input:not([role="switch"]), textarea, [role="button"], [role="tab"], [role="radio"], div[role="switch"]',
  )) {
    const {width, height} = target.getBoundingClientRect();
    if (getComputedStyle(target).display === 'inline') continue;
    if (Math.round(Math.min(width, height)) < SMALLEST_TARGET)
      faults.push(`small target, ${width} by ${height}: ${target.ariaLabel ?? target.innerText}`);
  }

  const pen = document.createElement('canvas').getContext('2d')!;
  for (const input of shown('input[placeholder]:placeholder-shown') as HTMLInputElement[]) {
    const {fontSize, fontFamily} = getComputedStyle(input);
    pen.font = `${fontSize} ${fontFamily}`;
    if (pen.measureText(input.placeholder).width > input.clientWidth + 1)
      faults.push(`placeholder cut short: ${input.placeholder}`);
  }

  for (const element of shown('*')) {
    const {overflowX, overflowY, textOverflow} = getComputedStyle(element);
    const texts = [...element.childNodes].filter(node => node instanceof Text && node.data.trim());
    if (texts.length === 0 || element.matches('textarea')) continue;
    const whole = element.textContent ?? '';
    const isCut =
      (overflowX !== 'visible' && element.scrollWidth > element.clientWidth + 1) ||
      (overflowY !== 'visible' && element.scrollHeight > element.clientHeight + 4);
    if (isCut && (textOverflow !== 'ellipsis' || ownWords.includes(whole)))
      faults.push(`cut short: ${whole}`);
    if (isCut) continue;
    const edge = edgeFor(element);

    for (const text of texts) {
      for (const {0: word, index} of text.textContent!.matchAll(/https?:\S+|[^ \n\t–-]+/g)) {
        const range = new Range();
        range.setStart(text, index);
        range.setEnd(text, index + word.length);
        const boxes = [...range.getClientRects()].filter(box => box.width > 0);
        if (boxes.some(box => box.right > edge + 1 || box.left < -1))
          faults.push(`spills out: ${word}`);
        if (word.length <= LONGEST_WORD && boxes.some(box => box.top >= boxes[0]!.bottom - 4))
          faults.push(`broken across lines: ${word}`);
      }
    }
  }

  for (const key of shown('[data-testid$="-pad"] [role="button"]')) {
    const {left, width, bottom} = key.getBoundingClientRect();
    if (!key.ariaDisabled && !key.contains(document.elementFromPoint(left + width / 2, bottom - 4)))
      faults.push(`key out of reach: ${key.ariaLabel}`);
  }
  return faults;
}

/** Runs in the page: what it says, to the eye and to a screen reader. */
export function wordsOnPage(): string[] {
  return [...document.body.querySelectorAll('*')]
    .filter(element => element.checkVisibility())
    .flatMap(element => [
      element.ariaLabel ?? '',
      element.getAttribute('placeholder') ?? '',
      ...[...element.childNodes].map(node => (node instanceof Text ? node.data : '')),
    ])
    .filter(text => text.trim());
}

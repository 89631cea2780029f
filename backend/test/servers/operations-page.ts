import {readFileSync} from 'node:fs';

export const page = readFileSync(new URL('../../../docs/operations.md', import.meta.url), 'utf8');

/** The page's code block that holds this text, with the example's values replaced by real ones. */
export function blockWith(text: string, values: Record<string, string> = {}) {
  const blocks = [...page.matchAll(/^```\w+\n([^]*?)^```$/gm)].map(match => match[1]!);
  let block = blocks.find(each => each.includes(text));
  if (!block) throw new Error(`No code block holds ${text}`);
  for (const [example, value] of Object.entries(values)) {
    if (!block.includes(example)) throw new Error(`The block no longer holds ${example}`);
    block = block.replaceAll(example, value);
  }
  return block;
}

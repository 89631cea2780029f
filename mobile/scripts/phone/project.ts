import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';

/** The app's files as the checks see them. A test swaps `read` to break one. */
export interface Project {
  root: string;
  read(file: string): string;
}

export function projectAt(root: string): Project {
  return {root, read: file => readFileSync(path.join(root, file), 'utf8')};
}

/** The text of every source file that ships to a phone. */
export function phoneSource(project: Project): string {
  return readdirSync(path.join(project.root, 'src'), {recursive: true, encoding: 'utf8'})
    .filter(file => /\.tsx?$/.test(file) && !/\.(test|web)\.tsx?$/.test(file))
    .map(file => project.read(`src/${file}`))
    .join('\n');
}

export function captures(text: string, pattern: RegExp): string[] {
  return [...new Set(Array.from(text.matchAll(pattern), match => match[1] ?? ''))];
}

import {createHash} from 'node:crypto';

/** Random choices that depend only on the seed and on how many came before. */
export class Dice {
  private throws = 0;

  constructor(private readonly seed: string) {}

  private next() {
    return createHash('sha256').update(`${this.seed}:${this.throws++}`).digest();
  }

  /** Dice of their own, so that one more throw in one place changes no choice in another. */
  for(purpose: string) {
    return new Dice(`${this.seed}/${purpose}`);
  }

  below(limit: number) {
    return this.next().readUIntBE(0, 6) % limit;
  }

  chance(percent: number) {
    return this.below(100) < percent;
  }

  pick<Item>(items: readonly Item[]) {
    return items[this.below(items.length)]!;
  }

  weighted<Name extends string>(weights: Record<Name, number>) {
    const names = Object.keys(weights) as Name[];
    return this.pick(names.flatMap(name => Array<Name>(weights[name]).fill(name)));
  }

  uuid() {
    const hex = this.next().toString('hex');
    return hex.replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-4$3-8$4-$5');
  }
}

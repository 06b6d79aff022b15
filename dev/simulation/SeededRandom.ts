import { createHash } from 'node:crypto';

/** A repeatable sequence of choices for each `seed`. */
export class SeededRandom {
  private index = 0;

  constructor(private readonly seed: string) {}

  /** From 0, inclusive, to 1. */
  getFraction(): number {
    this.index += 1;
    const hash = createHash('sha256').update(`${this.seed}:${this.index}`);
    return hash.digest().readUInt32BE() / 2 ** 32;
  }

  isChosen(probability: number): boolean {
    return this.getFraction() < probability;
  }

  pickItem<Item>(items: readonly Item[]): Item {
    return items[Math.floor(this.getFraction() * items.length)];
  }
}

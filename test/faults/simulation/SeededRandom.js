import { createHash } from 'node:crypto';

/** A repeatable sequence of random choices. */
export class SeededRandom {
  drawCount = 0;

  constructor(seed) {
    this.seed = seed;
  }

  /** Returns a number from 0 up to, but excluding, 1. */
  drawFraction() {
    this.drawCount += 1;
    return createHash('sha256').update(`${this.seed}/${this.drawCount}`).digest().readUInt32BE() / 2 ** 32;
  }

  drawBoolean(probability) {
    return this.drawFraction() < probability;
  }

  drawInteger(min, max) {
    return min + Math.floor(this.drawFraction() * (max - min + 1));
  }

  drawItem(items) {
    return items[this.drawInteger(0, items.length - 1)];
  }
}

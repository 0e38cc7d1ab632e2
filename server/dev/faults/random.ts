import { createHash } from 'node:crypto';

/** A pseudorandom sequence that depends only on `seed`. */
export class Random {
  private drawCount = 0;

  constructor(private readonly seed: string) {}

  /** Returns an integer from `min` to `max`, inclusive. */
  pickInteger(min: number, max: number): number {
    const digest = createHash('sha256').update(`${this.seed}:${this.drawCount++}`).digest();
    return min + (digest.readUInt32BE() % (max - min + 1));
  }

  /** Returns true in `percentage` of 100 calls. */
  pickBoolean(percentage: number): boolean {
    return this.pickInteger(1, 100) <= percentage;
  }

  pickValue<Value>(values: readonly Value[]): Value {
    const value = values[this.pickInteger(0, values.length - 1)];
    if (value === undefined) {
      throw new Error('Expected at least 1 element in values');
    }
    return value;
  }

  pickWeightedKey<Key extends string>(weights: Record<Key, number>): Key {
    const keys = Object.keys(weights) as Key[];
    return this.pickValue(keys.flatMap((key) => Array<Key>(weights[key]).fill(key)));
  }
}

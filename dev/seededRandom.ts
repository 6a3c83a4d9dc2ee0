import type { Random } from '@/domain/random';
import { unsafeUniformIntDistribution, xoroshiro128plus } from 'pure-rand';

const VALUE_COUNT = 2 ** 30;

export function createSeededRandom(seed: number): Random {
  const generator = xoroshiro128plus(seed);
  // The first outputs of neighboring seeds are correlated.
  generator.unsafeJump?.();
  return () => unsafeUniformIntDistribution(0, VALUE_COUNT - 1, generator) / VALUE_COUNT;
}

/** A version 4 UUID that depends only on `random`. */
export function createSeededId(random: Random): string {
  return 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () =>
    Math.floor(random() * 16).toString(16),
  );
}

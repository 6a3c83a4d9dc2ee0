import { getElement } from './arrays';

/** A uniform value in [0, 1), like `Math.random`. */
export type Random = () => number;

export function pickElement<Item>(items: readonly Item[], random: Random): Item {
  return getElement(items, Math.floor(random() * items.length));
}

/** Reads an element that must exist. Throws a RangeError where `items[index]` gives undefined. */
export function getElement<Item>(items: readonly Item[], index: number): Item {
  const item = items[index];
  if (item === undefined) {
    throw new RangeError(`index ${index} is outside an array of length ${items.length}`);
  }
  return item;
}

/** The integers from 0 to `length - 1`. */
export function createRange(length: number): number[] {
  return Array.from({ length }, (_, index) => index);
}

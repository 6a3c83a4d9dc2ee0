import { getElement } from './arrays';
import { MODES, type Mode } from './modes';
import { STREAMS } from './streams';

export const PRESETS = MODES.filter(({ family }) => family === 'preset');

/** Includes Classic, which is the plain variant of its combination. */
export const WORKSHOP_VARIANTS = MODES.filter(({ combinationId }) => combinationId !== null);

/** Orders modes with equal stream counts by the first stream in which they differ. */
function compareStreamOrder(left: Mode, right: Mode): number {
  const differences = left.streams.map(
    (stream, index) => STREAMS.indexOf(stream) - STREAMS.indexOf(getElement(right.streams, index)),
  );
  return differences.find((difference) => difference !== 0) ?? 0;
}

/** Each combination, represented by its forward variant with one object. Fewest streams first. */
export const COMBINATIONS = WORKSHOP_VARIANTS.filter(
  ({ crab, objects }) => !crab && objects === 1,
).sort(
  (left, right) => left.streams.length - right.streams.length || compareStreamOrder(left, right),
);

/** Every variant of the combination of `mode`. A preset is its own only variant. */
export function getVariants(mode: Mode): Mode[] {
  if (mode.combinationId === null) return [mode];
  return WORKSHOP_VARIANTS.filter(({ combinationId }) => combinationId === mode.combinationId);
}

/** The variant that differs from `mode` by `changes`. */
export function getVariant(mode: Mode, changes: Partial<Pick<Mode, 'crab' | 'objects'>>): Mode {
  const { crab, objects } = { ...mode, ...changes };
  const variant = getVariants(mode).find((item) => item.crab === crab && item.objects === objects);
  if (!variant) {
    throw new RangeError(`mode "${mode.id}" has no variant with crab=${crab}, objects=${objects}`);
  }
  return variant;
}

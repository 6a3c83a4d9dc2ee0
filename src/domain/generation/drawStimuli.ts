import { applyOperator } from '../arithmetic';
import { pickElement, type Random } from '../random';
import type { Channel } from '../streams';
import { getChannelValue, type Stimuli } from '../trials';

export interface DrawOptions {
  getValues: (channel: Channel) => readonly number[];
  matchRate: number;
  random: Random;
}

/** The reference is null in the first `n` trials. */
type Reference = Stimuli | null;

/**
 * Draws channels that never share a value, such as the positions of several objects. Targets come
 * first, so that no other channel takes the value that a target has to repeat.
 */
export function drawDistinctValues(
  channels: readonly Channel[],
  reference: Reference,
  { getValues, matchRate, random }: DrawOptions,
): Stimuli {
  const stimuli: Stimuli = {};
  for (const channel of channels) {
    if (reference && random() < matchRate) stimuli[channel] = reference[channel];
  }
  for (const channel of channels) {
    if (channel in stimuli) continue;
    const excludedValues = [...Object.values(stimuli), reference?.[channel]];
    const freeValues = getValues(channel).filter((value) => !excludedValues.includes(value));
    stimuli[channel] = pickElement(freeValues, random);
  }
  return stimuli;
}

/** Each channel repeats its own reference, and the other channel's, at `matchRate`. */
export function drawCrossModalValues(
  reference: Reference,
  { getValues, matchRate, random }: DrawOptions,
): Stimuli {
  const referenceValues = reference
    ? [...new Set([getChannelValue(reference, 'symbol'), getChannelValue(reference, 'audio')])]
    : [];
  const otherValues = getValues('audio').filter((value) => !referenceValues.includes(value));
  // Reference value i owns the interval [i × matchRate, (i + 1) × matchRate).
  const drawValue = (): number =>
    referenceValues[Math.floor(random() / matchRate)] ?? pickElement(otherValues, random);
  return { symbol: drawValue(), audio: drawValue() };
}

/** Draws an operator, then a number that gives an integer result. */
export function drawArithmeticValues(
  reference: Reference,
  { getValues, random }: DrawOptions,
): Stimuli {
  const operator = pickElement(getValues('operator'), random);
  const operands = getValues('number').filter(
    (operand) =>
      !reference ||
      Number.isInteger(applyOperator(getChannelValue(reference, 'number'), operator, operand)),
  );
  return { number: pickElement(operands, random), operator };
}

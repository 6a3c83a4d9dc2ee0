import { MAX_OPERAND, OPERATORS } from './arithmetic';
import { createRange } from './arrays';
import { OBJECT_CHANNELS, type Channel } from './streams';

/** Colors, images, shapes and sound sets all have this many values. */
const VALUE_COUNT = 8;

export function isPositionChannel(channel: Channel): boolean {
  return OBJECT_CHANNELS.some(({ position }) => position === channel);
}

/** The row-major index of the cell that holds the fixation cross. An even grid has none. */
export function getFixationCell(gridSize: number): number | null {
  return gridSize % 2 === 1 ? (gridSize * gridSize - 1) / 2 : null;
}

/** Every value that `channel` can present. */
export function getChannelValues(channel: Channel, gridSize: number): number[] {
  if (isPositionChannel(channel)) {
    const fixationCell = getFixationCell(gridSize);
    return createRange(gridSize * gridSize).filter((cell) => cell !== fixationCell);
  }
  if (channel === 'number') return createRange(MAX_OPERAND + 1);
  if (channel === 'operator') return createRange(OPERATORS.length);
  return createRange(VALUE_COUNT);
}

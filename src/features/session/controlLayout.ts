import { createRange } from '@/domain/arrays';
import type { Mode } from '@/domain/modes';
import type { MatchStream } from '@/domain/streams';

const CROSS_MODAL_STREAM_COUNT = 4;
const MAX_SINGLE_ROW_COUNT = 3;

export function getMatchStreams(mode: Mode): MatchStream[] {
  return mode.streams.filter((stream) => stream !== 'arithmetic');
}

function splitIntoRows(streams: MatchStream[], rowLength: number): MatchStream[][] {
  return createRange(Math.ceil(streams.length / rowLength)).map((rowIndex) =>
    streams.slice(rowIndex * rowLength, (rowIndex + 1) * rowLength),
  );
}

/** The match buttons below the grid, in stream order. */
export function getButtonRows(mode: Mode): MatchStream[][] {
  const streams = getMatchStreams(mode);
  if (streams.length === 0) return [];
  // One row per attribute and one column per object, then the sounds.
  if (mode.objects > 1) return splitIntoRows(streams, mode.objects);
  if (streams.includes('symbol')) {
    return [
      ...splitIntoRows(streams.slice(0, -CROSS_MODAL_STREAM_COUNT), 2),
      ...splitIntoRows(streams.slice(-CROSS_MODAL_STREAM_COUNT), 2),
    ];
  }
  if (streams.length <= MAX_SINGLE_ROW_COUNT) return [streams];
  return splitIntoRows(streams, Math.ceil(streams.length / 2));
}

interface ButtonColumns {
  left: MatchStream[];
  right: MatchStream[];
}

function splitAt(streams: MatchStream[], index: number): ButtonColumns {
  return { left: streams.slice(0, index), right: streams.slice(index) };
}

/** The match buttons on each side of the grid, in landscape. A keypad takes the right side. */
export function getButtonColumns(mode: Mode): ButtonColumns {
  const streams = getMatchStreams(mode);
  if (mode.streams.includes('arithmetic')) return { left: streams, right: [] };
  const isCrossModalOnRight =
    streams.includes('symbol') && streams.length > CROSS_MODAL_STREAM_COUNT;
  if (isCrossModalOnRight) return splitAt(streams, -CROSS_MODAL_STREAM_COUNT);
  const isSplitAfterPositions = mode.objects > 1 && streams.length > mode.objects;
  return splitAt(streams, isSplitAfterPositions ? mode.objects : Math.ceil(streams.length / 2));
}

/** The share of the window's height that a row of controls takes, by row count. */
const ROW_HEIGHT_RATIOS = [0.2, 0.11, 0.08, 0.076];
const MIN_ROW_HEIGHT = 46;
const MAX_ROW_HEIGHT = 200;

export function getRowHeight(rowCount: number, windowHeight: number): number {
  const height = Math.round(windowHeight * (ROW_HEIGHT_RATIOS[rowCount - 1] ?? 0));
  return Math.min(MAX_ROW_HEIGHT, Math.max(MIN_ROW_HEIGHT, height));
}

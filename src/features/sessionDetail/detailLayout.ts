import { clampToLimit } from '@/domain/limits';
import { STREAM_MODALITIES } from '@/domain/modality';
import { getChannelSoundSet } from '@/domain/soundSets';
import type { Stream } from '@/domain/streams';

// Every width in this file is at the default text size.
export const PREVIEW_SIZE = 28;
export const TRIAL_NUMBER_WIDTH = 30;
const EQUATION_WIDTH = 108;
const CHARACTER_WIDTH = 10;
const BADGE_WIDTH = 66;
const BADGE_GAP = 8;
const COLUMN_GAP = 4;
const METRIC_NAME_WIDTH = 94;
const METRIC_COLUMN_WIDTH = 76;
const MIN_STREAM_ROW_WIDTH = 250;
const SETTING_WIDTH = 98;

const SETTING_COLUMN_LIMIT = { min: 1, max: 3 };

export interface LogLayout {
  columnCount: number;
  /** Whether a badge goes below its stimulus and not beside it. */
  isStacked: boolean;
  /** Each stream has a column of its own. Otherwise a trial's cells wrap, and name their streams. */
  isTable: boolean;
}

/** A column per stream, a row per stream, or a table per stream. */
type StatisticsLayout = 'columns' | 'rows' | 'tables';

/** The width of the widest stimulus that `stream` can show in the log. */
export function getStimulusWidth(stream: Stream, soundSetId: string): number {
  if (stream === 'arithmetic') return EQUATION_WIDTH;
  if (!['audio', 'symbol'].includes(STREAM_MODALITIES[stream])) return PREVIEW_SIZE;
  const { labels } = getChannelSoundSet(stream === 'audio2' ? stream : 'audio', soundSetId);
  return Math.max(PREVIEW_SIZE, ...labels.map((label) => label.length * CHARACTER_WIDTH));
}

/** One layout for the whole log, so that every badge has the same position in its cell. */
export function getLogLayout(
  cardWidth: number,
  streams: readonly Stream[],
  soundSetId: string,
): LogLayout {
  const stimulusWidth = Math.max(...streams.map((stream) => getStimulusWidth(stream, soundSetId)));
  const cellsWidth = cardWidth - TRIAL_NUMBER_WIDTH;
  const fittingCount = Math.floor(cellsWidth / (Math.max(stimulusWidth, BADGE_WIDTH) + COLUMN_GAP));
  const lineCount = Math.ceil(streams.length / Math.max(1, fittingCount));
  const columnCount = Math.ceil(streams.length / lineCount);
  return {
    columnCount,
    isStacked: cellsWidth / columnCount < stimulusWidth + BADGE_GAP + BADGE_WIDTH + COLUMN_GAP,
    isTable: lineCount === 1,
  };
}

export function getStatisticsLayout(cardWidth: number, streamCount: number): StatisticsLayout {
  if (cardWidth >= METRIC_NAME_WIDTH + streamCount * METRIC_COLUMN_WIDTH) return 'columns';
  return cardWidth >= MIN_STREAM_ROW_WIDTH ? 'rows' : 'tables';
}

export function getSettingColumnCount(cardWidth: number): number {
  return clampToLimit(Math.floor(cardWidth / SETTING_WIDTH), SETTING_COLUMN_LIMIT);
}

/** Rounded down, so that a rounding error cannot wrap the last column. */
export function getColumnWidth(columnCount: number): `${number}%` {
  return `${Math.floor(100 / columnCount)}%`;
}

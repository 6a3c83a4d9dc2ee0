import { OPERATORS } from '@/domain/arithmetic';
import { getElement } from '@/domain/arrays';
import { STREAM_MODALITIES } from '@/domain/modality';
import type { ModeSettings } from '@/domain/modeSettings';
import { getChannelSoundSet } from '@/domain/soundSets';
import type { MatchStream } from '@/domain/streams';
import { getChannelValue, type Stimuli } from '@/domain/trials';

import { stimulusStrings } from './stimulusStrings';

const SMALL_GRID_CELL_NAMES = [
  ['Top left', 'Top', 'Top right'],
  ['Left', 'Center', 'Right'],
  ['Bottom left', 'Bottom', 'Bottom right'],
];

function getCellName(cell: number, gridSize: number): string {
  const rowIndex = Math.floor(cell / gridSize);
  const columnIndex = cell % gridSize;
  return gridSize === SMALL_GRID_CELL_NAMES.length
    ? getElement(getElement(SMALL_GRID_CELL_NAMES, rowIndex), columnIndex)
    : `Row ${rowIndex + 1}, column ${columnIndex + 1}`;
}

/** The name of a channel value that `stream` compares: "Top left", "Sky blue", "R". */
export function getStimulusName(
  stream: MatchStream,
  value: number,
  { gridSize, soundSetId }: ModeSettings,
): string {
  switch (STREAM_MODALITIES[stream]) {
    case 'position':
      return getCellName(value, gridSize);
    case 'color':
      return getElement(stimulusStrings.colors, value);
    case 'image':
      return getElement(stimulusStrings.images, value);
    case 'shape':
      return getElement(stimulusStrings.shapes, value);
    case 'symbol':
    case 'audio': {
      const soundSet = getChannelSoundSet(stream === 'audio2' ? stream : 'audio', soundSetId);
      return getElement(soundSet.labels, value);
    }
  }
}

/** Replaces the hyphen of a negative number with a minus sign. */
export function formatSigned(value: number, fractionDigits = 0): string {
  // Converting the rounded text back to a number turns "-0.0" into zero.
  return Number(value.toFixed(fractionDigits)).toFixed(fractionDigits).replace('-', '−');
}

/** "7 − 9 = −2", or "7 − 9 = ?" for a null `result`. */
export function formatEquation(
  reference: Stimuli,
  current: Stimuli,
  result: number | null,
): string {
  return [
    getChannelValue(reference, 'number'),
    getElement(OPERATORS, getChannelValue(current, 'operator')),
    getChannelValue(current, 'number'),
    '=',
    result === null ? '?' : formatSigned(result),
  ].join(' ');
}

import { getElement } from '@/domain/arrays';
import type { Mode } from '@/domain/modes';
import { getChannelSoundSet } from '@/domain/soundSets';
import { OBJECT_CHANNELS } from '@/domain/streams';
import type { Stimuli } from '@/domain/trials';

/** What one object shows in one trial. A field is undefined when the mode lacks it. */
export interface TileContent {
  /** Row-major cell index. Without one, the tile is central. */
  cell?: number;
  colorIndex?: number;
  imageIndex?: number;
  shapeIndex?: number;
  /** A cross-modal symbol or an arithmetic number. */
  text?: string;
  /** One-based, in modes with several objects. */
  objectNumber?: number;
}

function getTileText(stimuli: Stimuli, soundSetId: string): string | undefined {
  if (stimuli.symbol === undefined) return stimuli.number?.toString();
  return getElement(getChannelSoundSet('symbol', soundSetId).labels, stimuli.symbol);
}

/** One tile per object. */
export function getTileContents(mode: Mode, stimuli: Stimuli, soundSetId: string): TileContent[] {
  const hasSeveralObjects = mode.objects > 1;
  return OBJECT_CHANNELS.slice(0, mode.objects).map((channels, objectIndex) => ({
    cell: stimuli[channels.position],
    // An object has a fixed color of its own when color is not a stream.
    colorIndex: stimuli[channels.color] ?? (hasSeveralObjects ? objectIndex : undefined),
    imageIndex: stimuli[channels.image],
    shapeIndex: stimuli.shape,
    text: getTileText(stimuli, soundSetId),
    objectNumber: hasSeveralObjects ? objectIndex + 1 : undefined,
  }));
}

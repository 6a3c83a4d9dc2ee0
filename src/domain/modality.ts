import type { MatchStream } from './streams';

/** The kind of value that a stream reads in the current trial. */
export type Modality = 'position' | 'color' | 'image' | 'shape' | 'symbol' | 'audio';

export const STREAM_MODALITIES: Record<MatchStream, Modality> = {
  position: 'position',
  position2: 'position',
  position3: 'position',
  position4: 'position',
  color: 'color',
  color2: 'color',
  color3: 'color',
  color4: 'color',
  image: 'image',
  image2: 'image',
  image3: 'image',
  image4: 'image',
  shape: 'shape',
  symbol: 'symbol',
  symbolToAudio: 'symbol',
  audioToSymbol: 'audio',
  audio: 'audio',
  audio2: 'audio',
};

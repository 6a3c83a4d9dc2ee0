import type { Mode } from '@/domain/modes';
import { OBJECT_CHANNELS, type Stream } from '@/domain/streams';

const STREAM_NAMES: Record<Stream, string> = {
  position: 'Position',
  position2: 'Position 2',
  position3: 'Position 3',
  position4: 'Position 4',
  color: 'Color',
  color2: 'Color 2',
  color3: 'Color 3',
  color4: 'Color 4',
  image: 'Image',
  image2: 'Image 2',
  image3: 'Image 3',
  image4: 'Image 4',
  shape: 'Shape',
  symbol: 'Seen again',
  symbolToAudio: 'Heard, now seen',
  audioToSymbol: 'Seen, now heard',
  audio: 'Sound',
  audio2: 'Sound 2',
  arithmetic: 'Arithmetic',
};

/** The name of `stream` on its button, and wherever its score is shown. */
export function getStreamName(stream: Stream, mode: Mode): string {
  if (stream === 'audio' && mode.streams.includes('symbol')) return 'Heard again';
  const isFirstOfSeveralObjects = mode.objects > 1 && stream in OBJECT_CHANNELS[0];
  return isFirstOfSeveralObjects ? `${STREAM_NAMES[stream]} 1` : STREAM_NAMES[stream];
}

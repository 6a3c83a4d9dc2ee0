/** Every stream, in the order in which modes list them and screens show them. */
export const STREAMS = [
  'position',
  'position2',
  'position3',
  'position4',
  'color',
  'color2',
  'color3',
  'color4',
  'image',
  'image2',
  'image3',
  'image4',
  'shape',
  'symbol',
  'symbolToAudio',
  'audioToSymbol',
  'audio',
  'audio2',
  'arithmetic',
] as const;

/** One scored comparison. */
export type Stream = (typeof STREAMS)[number];

/** A stream that has a match button. Arithmetic has a keypad instead. */
export type MatchStream = Exclude<Stream, 'arithmetic'>;

/** One sequence of presented values. */
export type Channel =
  Exclude<MatchStream, 'symbolToAudio' | 'audioToSymbol'> | 'number' | 'operator';

/** The channels of each object of a multi-object mode, by object index. */
export const OBJECT_CHANNELS = [
  { position: 'position', color: 'color', image: 'image' },
  { position: 'position2', color: 'color2', image: 'image2' },
  { position: 'position3', color: 'color3', image: 'image3' },
  { position: 'position4', color: 'color4', image: 'image4' },
] as const;

/** The channel that `stream` reads in the current trial. */
export function getCurrentChannel(stream: MatchStream): Channel {
  if (stream === 'symbolToAudio') return 'symbol';
  if (stream === 'audioToSymbol') return 'audio';
  return stream;
}

/** The channel that `stream` reads in the reference trial. */
export function getReferenceChannel(stream: MatchStream): Channel {
  if (stream === 'symbolToAudio') return 'audio';
  if (stream === 'audioToSymbol') return 'symbol';
  return stream;
}

/** The channels that `streams` present, each once. */
export function getChannels(streams: readonly Stream[]): Channel[] {
  const channels = streams.flatMap((stream): Channel[] =>
    stream === 'arithmetic' ? ['number', 'operator'] : [getCurrentChannel(stream)],
  );
  return [...new Set(channels)];
}

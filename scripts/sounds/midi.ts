export interface MidiNote {
  /** Zero-based. Channel 9 is General MIDI percussion. */
  readonly channel: number;
  /** Zero-based General MIDI program. */
  readonly program: number;
  readonly key: number;
}

const PROGRAM_CHANGE = 0xc0;
const NOTE_ON = 0x90;
const NOTE_OFF = 0x80;
const END_OF_TRACK = [0xff, 0x2f, 0x00];
const VELOCITY = 112;

/** One tick is 10 ms at the default tempo. Delta times below 128 ticks take one byte. */
const TICKS_PER_QUARTER_NOTE = 50;
const NOTE_TICKS = 65;
const RELEASE_TICKS = 60;

/** Encodes a format 0 Standard MIDI File that plays one note. */
export function encodeMidiFile({ channel, program, key }: MidiNote): Buffer {
  const header = [0, 0, 0, 1, 0, TICKS_PER_QUARTER_NOTE]; // Format, track count, division
  const events = [
    [0, PROGRAM_CHANGE | channel, program],
    [0, NOTE_ON | channel, key, VELOCITY],
    [NOTE_TICKS, NOTE_OFF | channel, key, 0],
    [RELEASE_TICKS, ...END_OF_TRACK],
  ];
  return Buffer.concat([encodeChunk('MThd', header), encodeChunk('MTrk', events.flat())]);
}

function encodeChunk(chunkType: string, bytes: readonly number[]): Buffer {
  const length = Buffer.alloc(4);
  length.writeUInt32BE(bytes.length);
  return Buffer.concat([Buffer.from(chunkType), length, Buffer.from(bytes)]);
}

import { synthesizeMorse } from './morse';
import type { Signal } from './signal';
import { renderNote } from './soundFont';
import { decodeRecording } from './voice';

const MELODIC_CHANNEL = 0;
const PERCUSSION_CHANNEL = 9;

/** MIDI keys a fourth apart, because adjacent scale notes are hard to distinguish. */
const PIANO_KEYS = { G3: 55, C4: 60, F4: 65, B4: 71, E5: 76, A5: 81, D6: 86, G6: 91 };

/** Each instrument has its own key, so that both pitch and timbre identify it. */
const INSTRUMENTS = {
  Flute: { program: 73, key: 81 },
  Violin: { program: 40, key: 76 },
  Trumpet: { program: 56, key: 70 },
  Guitar: { program: 25, key: 62 },
  Organ: { program: 19, key: 65 },
  Sax: { program: 66, key: 55 },
  Marimba: { program: 12, key: 72 },
  Bells: { program: 9, key: 87 },
};

/** General MIDI percussion keys. No bass drum or tom: a phone speaker cannot reproduce them. */
const DRUM_KEYS = {
  Snare: 38,
  Conga: 63,
  Clap: 39,
  'Hi-hat': 42,
  Crash: 49,
  Cowbell: 56,
  Whistle: 72,
  Triangle: 81,
};

const MORSE_CODES = { A: '.-', E: '.', K: '-.-', M: '--', N: '-.', O: '---', S: '...', T: '-' };

const SOURCES: Readonly<Record<string, (label: string) => Signal>> = {
  letters: (label) => decodeRecording(`letters/${label.toLowerCase()}`),
  numbers: (label) => decodeRecording(`digits/${label}`),
  phonetic: (label) => decodeRecording(`phonetic/${label.toLowerCase()}_p`),
  piano: (label) =>
    renderNote({ channel: MELODIC_CHANNEL, program: 0, key: getEntry(PIANO_KEYS, label) }),
  instruments: (label) => renderNote({ channel: MELODIC_CHANNEL, ...getEntry(INSTRUMENTS, label) }),
  drums: (label) =>
    renderNote({ channel: PERCUSSION_CHANNEL, program: 0, key: getEntry(DRUM_KEYS, label) }),
  morse: (label) => synthesizeMorse(getEntry(MORSE_CODES, label)),
};

/** Returns the unmastered audio for one `label` of a set in `soundSets.json`. */
export function renderSource(soundSetId: string, label: string): Signal {
  return getEntry(SOURCES, soundSetId)(label);
}

function getEntry<Value>(table: Readonly<Record<string, Value>>, key: string): Value {
  const value = table[key];
  if (value === undefined) {
    throw new Error(`No source for "${key}". Expected one of: ${Object.keys(table).join(', ')}.`);
  }
  return value;
}

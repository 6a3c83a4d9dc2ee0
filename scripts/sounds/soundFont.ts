import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { decodeAudioFile } from './ffmpeg';
import { encodeMidiFile, type MidiNote } from './midi';
import type { Signal } from './signal';

export const SOUND_FONT_PATH = '/usr/share/sounds/sf2/FluidR3_GM.sf2';

/** Keeps the partials up to 16 kHz that distinguish the hi-hat, crash and triangle. */
const SAMPLE_RATE_HZ = 32_000;

/** Renders `note` with FluidSynth, without reverb or chorus. */
export function renderNote(note: MidiNote): Signal {
  const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'backspan-sounds-'));
  const midiPath = path.join(temporaryDirectory, 'note.mid');
  const wavPath = path.join(temporaryDirectory, 'note.wav');
  try {
    writeFileSync(midiPath, encodeMidiFile(note));
    execFileSync('fluidsynth', [
      ...['--no-midi-in', '--no-shell', '--quiet', '--reverb=0', '--chorus=0'],
      ...['--audio-file-format=float', `--fast-render=${wavPath}`, SOUND_FONT_PATH, midiPath],
    ]);
    return decodeAudioFile(wavPath, SAMPLE_RATE_HZ);
  } finally {
    rmSync(temporaryDirectory, { recursive: true });
  }
}

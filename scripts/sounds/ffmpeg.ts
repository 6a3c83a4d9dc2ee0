import { execFileSync } from 'node:child_process';

import type { Signal } from './signal';

/** Removes DC offset and bass that uses headroom but that a phone speaker cannot reproduce. */
const HIGH_PASS_HZ = 200;
/** Longer than any clip, and short enough for the output buffer of `execFileSync`. */
const MAX_DURATION_SECONDS = 2;

/** Decodes the file at `inputPath` to high-pass-filtered mono audio at `sampleRateHz`. */
export function decodeAudioFile(inputPath: string, sampleRateHz: number): Signal {
  const output = execFileSync('ffmpeg', [
    ...['-loglevel', 'error', '-i', inputPath, '-t', String(MAX_DURATION_SECONDS)],
    ...['-af', `aformat=sample_fmts=flt:channel_layouts=mono,highpass=f=${HIGH_PASS_HZ}`],
    ...['-ar', String(sampleRateHz), '-f', 'f32le', 'pipe:1'],
  ]);
  return { sampleRateHz, samples: new Float32Array(Uint8Array.from(output).buffer) };
}

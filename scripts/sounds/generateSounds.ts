/**
 * Writes the clips that `src/content/soundSets.json` lists to `assets/sounds/<id>/`.
 * Needs the Debian packages ffmpeg, fluidsynth, fluid-soundfont-gm and
 * asterisk-core-sounds-en-g722.
 */
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import soundSets from '@/content/soundSets.json';

import { measureLoudnessDb } from './loudness';
import { masterClip } from './mastering';
import { findMissingPackages } from './prerequisites';
import { measurePeak } from './signal';
import { renderSource } from './sources';
import { encodeWav } from './wav';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../assets/sounds');

function writeSoundSet({ id, clips, labels }: (typeof soundSets)[number]): void {
  mkdirSync(path.join(OUTPUT_DIRECTORY, id), { recursive: true });
  clips.forEach((fileName, index) => {
    const label = labels[index];
    if (label === undefined) {
      throw new Error(`Sound set "${id}" has no label for clip "${fileName}".`);
    }
    const clip = masterClip(renderSource(id, label));
    writeFileSync(path.join(OUTPUT_DIRECTORY, id, fileName), encodeWav(clip));
    const loudnessDb = measureLoudnessDb(clip).toFixed(1);
    const peakDb = (20 * Math.log10(measurePeak(clip))).toFixed(1);
    console.log(`${id}/${fileName}: loudness ${loudnessDb} dBFS, peak ${peakDb} dBFS`);
  });
}

const missingPackages = findMissingPackages();
if (missingPackages.length > 0) {
  console.error(`Cannot generate sounds. Missing Debian packages: ${missingPackages.join(' ')}`);
  process.exit(1);
}
soundSets.forEach(writeSoundSet);

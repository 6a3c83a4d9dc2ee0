import { readFileSync } from 'node:fs';
import path from 'node:path';

import { measureLoudnessDb } from '../../../scripts/sounds/loudness';
import { convertDbToGain, measurePeak } from '../../../scripts/sounds/signal';
import soundSets from '../soundSets.json';

const SOUNDS_DIRECTORY = path.resolve(__dirname, '../../../assets/sounds');
const WAV_HEADER_BYTES = 44;
const MORSE_UNIT_MS = 75;
const MORSE_ALPHABET = {
  '.-': 'A',
  '.': 'E',
  '-.-': 'K',
  '--': 'M',
  '-.': 'N',
  '---': 'O',
  '...': 'S',
  '-': 'T',
};

function readWav(filePath) {
  const file = readFileSync(filePath);
  return {
    format: {
      container: file.toString('ascii', 0, 4) + file.toString('ascii', 8, 12),
      formatTag: file.readUInt16LE(20),
      channelCount: file.readUInt16LE(22),
      bitsPerSample: file.readUInt16LE(34),
    },
    sampleRateHz: file.readUInt32LE(24),
    samples: Float32Array.from(
      { length: file.readUInt32LE(40) / 2 },
      (_, index) => file.readInt16LE(WAV_HEADER_BYTES + 2 * index) / 32768,
    ),
  };
}

const convertSamplesToMs = (sampleCount, clip) => (1000 * sampleCount) / clip.sampleRateHz;

/** Returns the start and end of each run of sound. A silence over 10 ms separates two runs. */
function findTones(clip) {
  const tones = [];
  clip.samples.forEach((sample, index) => {
    if (sample === 0) return;
    const timeMs = convertSamplesToMs(index, clip);
    const lastTone = tones.at(-1);
    if (lastTone && timeMs - lastTone.endMs <= 10) lastTone.endMs = timeMs;
    else tones.push({ startMs: timeMs, endMs: timeMs });
  });
  return tones;
}

const clips = soundSets.flatMap(({ id, clips: fileNames, labels }) =>
  fileNames.map((fileName, index) => ({
    soundSetId: id,
    label: labels[index],
    ...readWav(path.join(SOUNDS_DIRECTORY, id, fileName)),
  })),
);

describe.each(clips)('$soundSetId $label', (clip) => {
  test('is 16-bit mono PCM WAV', () => {
    expect(clip.format).toEqual({
      container: 'RIFFWAVE',
      formatTag: 1,
      channelCount: 1,
      bitsPerSample: 16,
    });
  });

  test('reaches −40 dB of its peak within 5 ms', () => {
    const threshold = measurePeak(clip) * convertDbToGain(-40);
    const onsetIndex = clip.samples.findIndex((sample) => Math.abs(sample) >= threshold);

    expect(convertSamplesToMs(onsetIndex, clip)).toBeLessThanOrEqual(5);
  });

  test('lasts 1.05 to 1.25 s', () => {
    const durationMs = convertSamplesToMs(clip.samples.length, clip);

    expect(durationMs).toBeGreaterThanOrEqual(1050);
    expect(durationMs).toBeLessThanOrEqual(1250);
  });

  test('ends with 50 ms of silence', () => {
    expect(measurePeak({ samples: clip.samples.slice(-0.05 * clip.sampleRateHz) })).toBe(0);
  });

  test('peaks below −0.9 dBFS', () => {
    expect(measurePeak(clip)).toBeLessThan(convertDbToGain(-0.9));
  });
});

test('no two clips have the same samples', () => {
  expect(new Set(clips.map(({ samples }) => samples.join())).size).toBe(clips.length);
});

describe('loudness', () => {
  test.each([16_000, 32_000])('of a full-scale 997 Hz sine at %i Hz is −3 dBFS', (sampleRateHz) => {
    const samples = Float32Array.from({ length: sampleRateHz }, (_, index) =>
      Math.sin((2 * Math.PI * 997 * index) / sampleRateHz),
    );

    expect(measureLoudnessDb({ sampleRateHz, samples })).toBeCloseTo(-3.01, 0);
  });

  test('is within 2 dB across all clips of all sets', () => {
    const levelsDb = clips.map(measureLoudnessDb);

    expect(Math.max(...levelsDb) - Math.min(...levelsDb)).toBeLessThanOrEqual(2);
  });
});

describe.each(clips.filter(({ soundSetId }) => soundSetId === 'morse'))('Morse $label', (clip) => {
  const tones = findTones(clip);

  test('decodes to its label, with dots of 1 unit and dashes of 3', () => {
    const elementsByDurationMs = { [MORSE_UNIT_MS]: '.', [3 * MORSE_UNIT_MS]: '-' };
    const code = tones
      .map(({ startMs, endMs }) => elementsByDurationMs[Math.round(endMs - startMs)] ?? '?')
      .join('');

    expect(MORSE_ALPHABET[code]).toBe(clip.label);
  });

  test('has gaps of 1 unit', () => {
    const gapsMs = tones.slice(1).map((tone, index) => tone.startMs - tones[index].endMs);

    expect(gapsMs.map(Math.round)).toEqual(gapsMs.map(() => MORSE_UNIT_MS));
  });
});

import { convertMsToSamples, type Signal } from './signal';

const SAMPLE_RATE_HZ = 16_000;
const TONE_HZ = 800;
/** 16 words per minute. A dot and a gap are 1 unit, and a dash is 3 (ITU-R M.1677-1). */
const UNIT_MS = 75;
/** Attack and release time, which prevents key clicks. */
const RAMP_MS = 4;

/** Synthesises one character. `code` consists of `.` and `-`. */
export function synthesizeMorse(code: string): Signal {
  const gap = new Array<number>(convertMsToSamples(UNIT_MS, SAMPLE_RATE_HZ)).fill(0);
  const samples = [...code].flatMap((element) => [
    ...synthesizeTone(element === '-' ? 3 * UNIT_MS : UNIT_MS),
    ...gap,
  ]);
  return { sampleRateHz: SAMPLE_RATE_HZ, samples: Float32Array.from(samples) };
}

function synthesizeTone(durationMs: number): number[] {
  const length = convertMsToSamples(durationMs, SAMPLE_RATE_HZ);
  const rampLength = convertMsToSamples(RAMP_MS, SAMPLE_RATE_HZ);
  return Array.from({ length }, (_, index) => {
    const envelope = Math.min(1, index / rampLength, (length - index) / rampLength);
    return envelope * Math.sin((2 * Math.PI * TONE_HZ * index) / SAMPLE_RATE_HZ);
  });
}

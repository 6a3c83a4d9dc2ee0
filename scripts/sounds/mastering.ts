import { measureLoudnessDb } from './loudness';
import { convertDbToGain, convertMsToSamples, measurePeak, type Signal } from './signal';

/** Relative to the peak: above the recordings' noise floor and below the /f/ of "four". */
const ONSET_THRESHOLD_DB = -40;
/** Kept before the onset and faded in, so that the cut makes no click. */
const PRE_ROLL_MS = 2;
const FADE_OUT_MS = 150;
const SOUND_END_MS = 1000;
/** Android can skip the first playback of a clip that is shorter than 1 s. */
const CLIP_DURATION_MS = 1100;
/** Low enough that the shortest drum clips come within 2 dB of it without clipping. */
const TARGET_LOUDNESS_DB = -19;
const PEAK_CEILING_DB = -1;

/** Gives `source` the lead, duration and loudness that all clips share. */
export function masterClip(source: Signal): Signal {
  return normalizeLoudness(fitDuration(trimLead(source)));
}

function trimLead(signal: Signal): Signal {
  const threshold = measurePeak(signal) * convertDbToGain(ONSET_THRESHOLD_DB);
  const onsetIndex = signal.samples.findIndex((sample) => Math.abs(sample) > threshold);
  if (onsetIndex === -1) {
    throw new Error('The source signal is silent.');
  }
  const preRollLength = Math.min(onsetIndex, convertMsToSamples(PRE_ROLL_MS, signal.sampleRateHz));
  const samples = signal.samples
    .subarray(onsetIndex - preRollLength)
    .map((sample, index) => (index < preRollLength ? (sample * index) / preRollLength : sample));
  return { ...signal, samples };
}

/** Fades out by `SOUND_END_MS` and pads with silence to `CLIP_DURATION_MS`. */
function fitDuration({ samples, sampleRateHz }: Signal): Signal {
  const endIndex = convertMsToSamples(SOUND_END_MS, sampleRateHz);
  const fadeLength = convertMsToSamples(FADE_OUT_MS, sampleRateHz);
  const fadedSamples = samples
    .subarray(0, endIndex)
    .map((sample, index) => sample * Math.min(1, (endIndex - index) / fadeLength));
  const paddedSamples = new Float32Array(convertMsToSamples(CLIP_DURATION_MS, sampleRateHz));
  paddedSamples.set(fadedSamples);
  return { sampleRateHz, samples: paddedSamples };
}

/** Scales to `TARGET_LOUDNESS_DB`, or as close to it as `PEAK_CEILING_DB` allows. */
function normalizeLoudness(signal: Signal): Signal {
  const gain = Math.min(
    convertDbToGain(TARGET_LOUDNESS_DB - measureLoudnessDb(signal)),
    convertDbToGain(PEAK_CEILING_DB) / measurePeak(signal),
  );
  return { ...signal, samples: signal.samples.map((sample) => sample * gain) };
}

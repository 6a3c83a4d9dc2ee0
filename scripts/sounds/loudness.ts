import { convertMsToSamples, type Signal } from './signal';

/** Approximately the integration time of hearing. BS.1770's 400 ms under-reads short sounds. */
const WINDOW_MS = 200;
/** Cancels the gain of the K-weighting filter at 997 Hz. */
const K_WEIGHTING_OFFSET_DB = -0.691;

/** Biquad coefficients in ascending order of delay. */
type Coefficients = readonly [number, number, number];

/** Returns the K-weighted (ITU-R BS.1770) level of the loudest `WINDOW_MS`, in dBFS. */
export function measureLoudnessDb(signal: Signal): number {
  const { samples, sampleRateHz } = applyHighPass(applyHighShelf(signal));
  const windowLength = convertMsToSamples(WINDOW_MS, sampleRateHz);
  let energy = 0;
  let maxEnergy = 0;
  samples.forEach((sample, index) => {
    energy += sample ** 2 - (samples[index - windowLength] ?? 0) ** 2;
    maxEnergy = Math.max(maxEnergy, energy);
  });
  return 10 * Math.log10(maxEnergy / windowLength) + K_WEIGHTING_OFFSET_DB;
}

/** First stage of K-weighting: +4 dB above 1682 Hz. */
function applyHighShelf(signal: Signal): Signal {
  const k = Math.tan((Math.PI * 1681.97) / signal.sampleRateHz);
  const q = Math.SQRT1_2;
  const gain = 10 ** (4 / 20);
  const band = (Math.sqrt(gain) * k) / q;
  return applyBiquad(
    signal,
    [gain + band + k * k, 2 * (k * k - gain), gain - band + k * k],
    [1 + k / q + k * k, 2 * (k * k - 1), 1 - k / q + k * k],
  );
}

/** Second stage of K-weighting: a high-pass filter at 38 Hz. */
function applyHighPass(signal: Signal): Signal {
  const k = Math.tan((Math.PI * 38.135) / signal.sampleRateHz);
  const q = 0.5;
  return applyBiquad(signal, [1, -2, 1], [1 + k / q + k * k, 2 * (k * k - 1), 1 - k / q + k * k]);
}

function applyBiquad(
  signal: Signal,
  [b0, b1, b2]: Coefficients,
  [a0, a1, a2]: Coefficients,
): Signal {
  let [x1, x2, y1, y2] = [0, 0, 0, 0];
  const samples = signal.samples.map((x0) => {
    const y0 = (b0 * x0 + b1 * x1 + b2 * x2 - a1 * y1 - a2 * y2) / a0;
    [x1, x2, y1, y2] = [x0, x1, y0, y1];
    return y0;
  });
  return { ...signal, samples };
}

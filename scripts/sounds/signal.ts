/** Mono audio. Samples are in the range −1 to 1. */
export interface Signal {
  readonly sampleRateHz: number;
  readonly samples: Float32Array;
}

export function convertMsToSamples(durationMs: number, sampleRateHz: number): number {
  return Math.round((durationMs * sampleRateHz) / 1000);
}

export function convertDbToGain(levelDb: number): number {
  return 10 ** (levelDb / 20);
}

/** Returns the largest absolute sample value. */
export function measurePeak({ samples }: Signal): number {
  return samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);
}

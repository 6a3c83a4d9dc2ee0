import * as v from 'valibot';

import { createIntegerSchema, createNumberSchema, LIMITS, type Limit } from './limits';
import { DEFAULT_SOUND_SET_ID, isSoundSetId } from './soundSets';

/** The blank time that separates two stimuli in the same cell. */
const MIN_BLANK_MS = 200;

/** With fewer scored trials, a session at a high `n` could score 100% without a response. */
const MIN_SCORED_TRIAL_COUNT = 5;

export function getDisplayLimit(intervalMs: number): Limit {
  return { min: LIMITS.displayMs.min, max: intervalMs - MIN_BLANK_MS };
}

export const modeSettingsSchema = v.pipe(
  v.object({
    gridSize: createIntegerSchema(LIMITS.gridSize),
    soundSetId: v.pipe(v.string(), v.check(isSoundSetId)),
    trialsBase: createIntegerSchema(LIMITS.trialsBase),
    trialsPerN: createIntegerSchema(LIMITS.trialsPerN),
    intervalMs: createIntegerSchema(LIMITS.intervalMs),
    displayMs: createIntegerSchema(LIMITS.displayMs),
    matchRate: createNumberSchema(LIMITS.matchRate),
  }),
  v.forward(
    v.check(({ displayMs, intervalMs }) => displayMs <= getDisplayLimit(intervalMs).max),
    ['displayMs'],
  ),
);

export type ModeSettings = v.InferOutput<typeof modeSettingsSchema>;

export const DEFAULT_MODE_SETTINGS: ModeSettings = {
  gridSize: 3,
  soundSetId: DEFAULT_SOUND_SET_ID,
  trialsBase: 20,
  trialsPerN: 1,
  intervalMs: 3000,
  displayMs: 500,
  matchRate: 0.3,
};

export function getTrialCount(settings: ModeSettings, n: number): number {
  return Math.max(settings.trialsBase + settings.trialsPerN * n, n + MIN_SCORED_TRIAL_COUNT);
}

export function getPlannedDurationMs(settings: ModeSettings, n: number): number {
  return getTrialCount(settings, n) * settings.intervalMs;
}

import * as v from 'valibot';

export interface Limit {
  min: number;
  max: number;
}

/** Inclusive ranges, shared by forms, import and the rules. */
export const LIMITS = {
  n: { min: 1, max: 12 },
  failStreak: { min: 0, max: 2 },
  profileNameLength: { min: 1, max: 30 },
  gridSize: { min: 3, max: 5 },
  trialsBase: { min: 10, max: 100 },
  trialsPerN: { min: 0, max: 5 },
  intervalMs: { min: 1500, max: 5000 },
  displayMs: { min: 300, max: 4800 },
  matchRate: { min: 0.2, max: 0.4 },
  dailyGoal: { min: 1, max: 40 },
  volume: { min: 0, max: 1 },
} as const satisfies Record<string, Limit>;

export function clampToLimit(value: number, { min, max }: Limit): number {
  return Math.min(max, Math.max(min, value));
}

export function createNumberSchema({ min, max }: Limit): v.GenericSchema<number> {
  return v.pipe(v.number(), v.minValue(min), v.maxValue(max));
}

export function createIntegerSchema({ min, max }: Limit): v.GenericSchema<number> {
  return v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max));
}

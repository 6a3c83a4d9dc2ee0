import { parseISO } from 'date-fns/parseISO';
import * as v from 'valibot';

import { createIntegerSchema, createNumberSchema, LIMITS } from '../limits';
import { isModeId } from '../modes';
import { modeSettingsSchema } from '../modeSettings';
import { profileNameSchema } from '../profile';

/** Wider than any device clock: 64-bit nanoseconds since 1970, in any time zone, end in 2262. */
const TIME_LIMIT_MS = { min: Date.UTC(1900, 0), max: Date.UTC(3000, 0) };

/** The longest settings give 800 s. The rest is a margin for files from other tools. */
const DURATION_LIMIT_MS = { min: 0, max: 86_400_000 };

const idSchema = v.pipe(v.string(), v.uuid(), v.toLowerCase());

/** Requires an offset, since a time without one differs between devices. Gives UTC. */
const timeSchema = v.pipe(
  v.string(),
  v.isoTimestamp(),
  v.transform((text) => parseISO(text).getTime()),
  createNumberSchema(TIME_LIMIT_MS),
  v.transform((timeMs) => new Date(timeMs).toISOString()),
);

const modeIdSchema = v.pipe(v.string(), v.check(isModeId));

const scoreSchema = createNumberSchema({ min: 0, max: 1 });

/** The mode decides which columns must exist, so trialLogChecks.ts checks them. */
const columnsSchema = v.record(v.string(), v.unknown());

export const envelopeSchema = v.object({
  exportedAt: timeSchema,
  profiles: v.pipe(v.array(v.unknown()), v.nonEmpty()),
  sessions: v.array(v.unknown()),
});

export const profileSchema = v.object({
  id: idSchema,
  name: profileNameSchema,
  modeId: modeIdSchema,
  currentN: createIntegerSchema(LIMITS.n),
  adaptive: v.boolean(),
  settings: modeSettingsSchema,
  failStreak: createIntegerSchema(LIMITS.failStreak),
  createdAt: timeSchema,
});

export const sessionSchema = v.object({
  id: idSchema,
  profileId: idSchema,
  modeId: modeIdSchema,
  n: createIntegerSchema(LIMITS.n),
  trials: v.number(),
  startedAt: timeSchema,
  localDate: v.pipe(v.string(), v.isoDate()),
  durationMs: createIntegerSchema(DURATION_LIMIT_MS),
  settings: modeSettingsSchema,
  perStream: v.array(
    v.object({
      stream: v.string(),
      hits: v.number(),
      misses: v.number(),
      falseAlarms: v.number(),
      correctRejections: v.number(),
      score: v.number(),
    }),
  ),
  overall: scoreSchema,
  levelChange: v.picklist([-1, 0, 1]),
  source: v.picklist(['local', 'imported']),
  trialLog: v.object({
    stimuli: columnsSchema,
    targets: columnsSchema,
    responseMs: columnsSchema,
    answers: v.optional(v.unknown()),
  }),
});

/** A session whose fields are valid one by one. They may still contradict each other. */
export type SessionFields = v.InferOutput<typeof sessionSchema>;

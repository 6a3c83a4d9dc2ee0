import { getMode } from '@/domain/modes';
import type { ModeSettings } from '@/domain/modeSettings';
import { createSessionResult } from '@/domain/session';
import type { Channel, Stream } from '@/domain/streams';
import { buildTrials, setResponse } from '@/domain/trials';

import { buildProfile, getTimeDaysAgo } from './builders';

export const SCRIPTED_SESSION_ID = '00000000-0000-4000-8000-0000000000aa';

/** Channel values of the letters sound set. */
export const LETTERS = { H: 0, K: 1, L: 2, O: 3, Q: 4, R: 5, S: 6, T: 7 };

export interface SessionScript {
  modeId: string;
  n: number;
  /** Each channel's value, by trial index. */
  channels: Partial<Record<Channel, number[]>>;
  /** Each stream's response times, by trial index. */
  responseMs?: Partial<Record<Stream, Record<number, number>>>;
  /** Arithmetic entries, by trial index. */
  answers?: Record<number, number>;
  settings?: Partial<ModeSettings>;
}

/** A session with exactly these stimuli and responses, started at 9:00 on the day of `NOW_MS`. */
export function buildScriptedSession(script: SessionScript) {
  const { modeId, n, channels, responseMs = {}, answers = {}, settings } = script;
  const mode = getMode(modeId);
  const columns = Object.entries(channels);
  const stimuliByTrial = columns[0][1].map((_, trialIndex) =>
    Object.fromEntries(columns.map(([channel, values]) => [channel, values[trialIndex]])),
  );
  const trials = buildTrials({ mode, n }, stimuliByTrial).map((blankTrial) => ({
    ...mode.streams.reduce(
      (trial, stream) => setResponse(trial, stream, responseMs[stream]?.[trial.index] ?? null),
      blankTrial,
    ),
    answer: answers[blankTrial.index] ?? null,
  }));
  return createSessionResult({
    id: SCRIPTED_SESSION_ID,
    profile: buildProfile({ modeId, currentN: n, settings }),
    trials,
    startTimeMs: getTimeDaysAgo(0),
    durationMs: trials.length * 3000,
  });
}

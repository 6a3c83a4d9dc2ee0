import { openNodeSqlConnection } from '@dev/nodeSqlConnection';
import { createSeededRandom } from '@dev/seededRandom';
import { exportText, readContent } from '@test/backupFiles';
import { buildProfile, buildSessionResult, NOW_MS } from '@test/builders';
import { storeData } from '@test/storedData';
import * as fc from 'fast-check';

import { generateTrials } from '@/domain/generation/generateTrials';
import { getMode } from '@/domain/modes';
import { getPlannedDurationMs } from '@/domain/modeSettings';
import { createSessionResult } from '@/domain/session';
import {
  createSessionState,
  hasEnded,
  reduceSession,
  type SessionAction,
} from '@/domain/sessionMachine';

const SESSION_ID = '00000000-0000-4000-8000-0000000000aa';

/** Ends a pause and lets time pass, so that every run of steps finishes the session. */
const CLOSING_STEPS = [
  { action: { type: 'resume' }, delayMs: 0 },
  { action: { type: 'clipsLoaded' }, delayMs: 0 },
  ...Array(8).fill({ action: { type: 'tick' }, delayMs: 700 }),
];

const actionArbitrary = fc.oneof(
  { weight: 6, arbitrary: fc.constant({ type: 'tick' }) },
  {
    weight: 6,
    arbitrary: fc
      .constantFrom('0', '1', '9', 'minus', 'delete')
      .map((key) => ({ type: 'keypad', key })),
  },
  {
    weight: 4,
    arbitrary: fc.constantFrom('position', 'audio').map((stream) => ({ type: 'match', stream })),
  },
  { weight: 1, arbitrary: fc.constant({ type: 'pause', reason: 'user' }) },
);

/** Delays are fractional, like a monotonic clock, and some are long enough for a stall. */
const stepArbitrary = fc.record({
  action: actionArbitrary,
  delayMs: fc.oneof(fc.nat(300), fc.nat(3000)).map((delayMs) => delayMs * 1.01),
});

/** Repeats `steps` on the session machine until the session finishes. */
function playSession(profile, steps: { action: SessionAction; delayMs: number }[]) {
  const { currentN: n, settings } = profile;
  const mode = getMode(profile.modeId);
  const trials = generateTrials(mode, n, settings, createSeededRandom(1));
  let state = createSessionState({ mode, n, settings, trials });
  let monotonicMs = 0;
  while (!hasEnded(state)) {
    for (const { action, delayMs } of [...CLOSING_STEPS, ...steps]) {
      monotonicMs += delayMs;
      state = reduceSession(state, { ...action, monotonicMs, wallMs: NOW_MS });
    }
  }
  return createSessionResult({
    id: SESSION_ID,
    profile,
    trials: state.trials,
    startTimeMs: NOW_MS,
    durationMs: getPlannedDurationMs(settings, n),
  });
}

async function exportAndValidate(profile, result, timeMs = NOW_MS) {
  const data = { profiles: [profile], sessions: [result] };
  const database = await storeData(openNodeSqlConnection(), data);
  return readContent(await exportText(database, { timeMs }));
}

it.each(['classic', 'preset.arithmetic', 'position-arithmetic'])(
  'accepts a %s session with any presses, pauses and stalls',
  async (modeId) => {
    const profile = buildProfile({ modeId, settings: { intervalMs: 1500 } });
    await fc.assert(
      fc.asyncProperty(fc.array(stepArbitrary, { minLength: 10, maxLength: 30 }), async (steps) => {
        const { sessions } = await exportAndValidate(profile, playSession(profile, steps));
        expect(sessions).toHaveLength(1);
      }),
      { numRuns: 25 },
    );
  },
);

it.each(['1969-12-31T10:00:00.000Z', '1970-01-01T00:00:00.000Z', '2262-04-11T23:00:00.000Z'])(
  'accepts an export from a device whose clock reads %s',
  async (time) => {
    const timeMs = Date.parse(time);
    const profile = buildProfile({ createdAt: time });
    const result = buildSessionResult({ profile, startTimeMs: timeMs });

    const { sessions } = await exportAndValidate(profile, result, timeMs);

    expect(sessions).toMatchObject([{ startedAt: time }]);
  },
);

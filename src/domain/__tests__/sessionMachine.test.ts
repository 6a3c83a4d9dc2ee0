import { createSeededRandom } from '@dev/seededRandom';
import * as fc from 'fast-check';

import { createRange } from '../arrays';
import { generateTrials } from '../generation/generateTrials';
import { getMode } from '../modes';
import { DEFAULT_MODE_SETTINGS } from '../modeSettings';
import {
  createSessionState,
  getCurrentTrial,
  getTickDelayMs,
  hasEnded,
  isStimulusVisible,
  MAX_PAUSE_MS,
  reduceSession,
  type SessionAction,
} from '../sessionMachine';

const { intervalMs, displayMs } = DEFAULT_MODE_SETTINGS;
const COUNTDOWN_MS = 3000;
const PAUSE: SessionAction = { type: 'pause', reason: 'user' };
const MATCH_POSITION: SessionAction = { type: 'match', stream: 'position' };

/** A 2-back session of 22 trials with a manual clock, at the start of its countdown. */
function createDriver(modeId = 'classic') {
  const mode = getMode(modeId);
  const settings = DEFAULT_MODE_SETTINGS;
  const trials = generateTrials(mode, 2, settings, createSeededRandom(1));
  const time = { monotonicMs: 0, wallMs: 1_800_000_000_000 };
  const driver = {
    time,
    state: createSessionState({ mode, n: 2, settings, trials }),
    dispatch(action: SessionAction) {
      driver.state = reduceSession(driver.state, { ...action, ...time });
    },
    /** Moves both clocks without delivering a tick. */
    stall(durationMs: number) {
      time.monotonicMs += durationMs;
      time.wallMs += durationMs;
    },
    /** Moves both clocks, and delivers each tick when it is due. */
    advance(durationMs: number) {
      const endMs = time.monotonicMs + durationMs;
      for (;;) {
        const delayMs = getTickDelayMs(driver.state, time);
        if (delayMs === null || time.monotonicMs + delayMs > endMs) break;
        driver.stall(Math.max(0, delayMs));
        driver.dispatch({ type: 'tick' });
      }
      driver.stall(endMs - time.monotonicMs);
    },
    resume() {
      driver.dispatch({ type: 'resume' });
      driver.dispatch({ type: 'clipsLoaded' });
      driver.advance(COUNTDOWN_MS);
    },
  };
  driver.dispatch({ type: 'clipsLoaded' });
  return driver;
}

function createDriverAt(trialIndex: number, elapsedMs = 0, modeId?: string) {
  const driver = createDriver(modeId);
  driver.advance(COUNTDOWN_MS + trialIndex * intervalMs + elapsedMs);
  return driver;
}

describe('schedule', () => {
  test('counts 3, 2, 1 before the first trial', () => {
    const driver = createDriver();

    const phases = createRange(4).map(() => {
      const { phase } = driver.state;
      driver.advance(1000);
      return phase;
    });

    expect(phases).toMatchObject([{ count: 3 }, { count: 2 }, { count: 1 }, { name: 'running' }]);
  });

  test.each([
    [displayMs - 1, true],
    [displayMs, false],
  ])('%i ms after the onset, the stimulus is visible: %s', (elapsedMs, isVisible) => {
    expect(isStimulusVisible(createDriverAt(0, elapsedMs).state)).toBe(isVisible);
  });

  test('finishes one interval after the last onset', () => {
    expect(createDriverAt(21, intervalMs - 1).state.phase.name).toBe('running');
    expect(createDriverAt(21, intervalMs).state.phase.name).toBe('finished');
  });

  test('ignores a tick before its deadline', () => {
    const driver = createDriverAt(0, displayMs - 1);
    const { state } = driver;

    driver.dispatch({ type: 'tick' });

    expect(driver.state).toBe(state);
  });

  test('gives a late stimulus its whole display time', () => {
    const driver = createDriverAt(0, displayMs);

    driver.stall(intervalMs + 200);
    driver.dispatch({ type: 'tick' });

    expect(getTickDelayMs(driver.state, driver.time)).toBe(displayMs);
  });

  test('keeps every onset on the absolute schedule when ticks are late', () => {
    fc.assert(
      fc.property(fc.array(fc.nat(400), { minLength: 40, maxLength: 40 }), (latenesses) => {
        const driver = createDriverAt(0);
        for (const latenessMs of latenesses) {
          driver.stall(getTickDelayMs(driver.state, driver.time)! + latenessMs);
          driver.dispatch({ type: 'tick' });
        }
        expect(driver.state.phase).toMatchObject({ onsetMs: COUNTDOWN_MS + 20 * intervalMs });
      }),
    );
  });

  test('pauses on the same trial after a stall of more than one interval', () => {
    const driver = createDriverAt(4, displayMs);

    driver.stall(3 * intervalMs);
    driver.dispatch({ type: 'tick' });

    expect(driver.state).toMatchObject({ trialIndex: 4, phase: { reason: 'stall' } });
  });
});

describe('responses', () => {
  test('records the time from the onset', () => {
    const driver = createDriverAt(2, 640);

    driver.dispatch(MATCH_POSITION);

    expect(getCurrentTrial(driver.state).responseMs).toEqual({ position: 640 });
  });

  test('keeps only the first press of a stream in a trial', () => {
    const driver = createDriverAt(2, 300);

    driver.dispatch(MATCH_POSITION);
    driver.advance(500);
    driver.dispatch(MATCH_POSITION);

    expect(getCurrentTrial(driver.state).responseMs).toEqual({ position: 300 });
  });

  test('counts a press for the trial on screen when its tick is late', () => {
    const driver = createDriverAt(2, displayMs);

    driver.stall(intervalMs);
    driver.dispatch(MATCH_POSITION);

    expect(driver.state.trials[2].responseMs).toEqual({ position: intervalMs - 1 });
  });

  test.each<[string, number, SessionAction]>([
    ['a press in the first n trials', 1, MATCH_POSITION],
    ['a stream that the mode lacks', 2, { type: 'match', stream: 'color' }],
    ['a digit in a mode without arithmetic', 2, { type: 'keypad', key: '7' }],
  ])('ignores %s', (_title, trialIndex, action) => {
    const driver = createDriverAt(trialIndex);
    const { state } = driver;

    driver.dispatch(action);

    expect(driver.state).toBe(state);
  });

  test('takes the entry at the deadline as the answer, timed at its last edit', () => {
    const driver = createDriverAt(2, 400, 'arithmetic');

    driver.dispatch({ type: 'keypad', key: '7' });
    driver.advance(500);
    driver.dispatch({ type: 'keypad', key: 'minus' });
    driver.advance(intervalMs);

    expect(driver.state.trials[2]).toMatchObject({ answer: -7, responseMs: { arithmetic: 900 } });
    expect(driver.state.entry).toBe('');
  });

  test('treats a deleted entry as no response', () => {
    const driver = createDriverAt(2, 400, 'arithmetic');

    driver.dispatch({ type: 'keypad', key: '7' });
    driver.dispatch({ type: 'keypad', key: 'delete' });

    expect(getCurrentTrial(driver.state)).toMatchObject({ answer: null, responses: [] });
  });
});

describe('pause', () => {
  test('continues the interrupted trial with its responses and without the paused time', () => {
    const driver = createDriverAt(2, 700);
    driver.dispatch(MATCH_POSITION);

    driver.dispatch(PAUSE);
    driver.advance(60_000);
    driver.resume();
    driver.advance(100);
    driver.dispatch({ type: 'match', stream: 'audio' });

    expect(driver.state.trials[2].responseMs).toEqual({ position: 700, audio: 800 });
  });

  test.each([
    [displayMs - 1, true],
    [displayMs, false],
  ])('at %i ms presents the stimulus again: %s', (elapsedMs, isPresented) => {
    const driver = createDriverAt(2, elapsedMs);

    driver.dispatch(PAUSE);
    driver.resume();

    expect(isStimulusVisible(driver.state)).toBe(isPresented);
  });

  test.each([
    [MAX_PAUSE_MS, 'paused'],
    [MAX_PAUSE_MS + 1, 'discarded'],
  ])('of %i ms leaves the session %s', (durationMs, phaseName) => {
    const driver = createDriverAt(2);

    driver.dispatch(PAUSE);
    driver.advance(durationMs);

    expect(driver.state.phase.name).toBe(phaseName);
  });

  test('discards on resume after a device sleep that stopped the monotonic clock', () => {
    const driver = createDriverAt(2);
    driver.dispatch(PAUSE);

    driver.time.wallMs += MAX_PAUSE_MS + 1;
    driver.dispatch({ type: 'resume' });

    expect(driver.state.phase.name).toBe('discarded');
  });

  test('does not restart its time limit on a second pause', () => {
    const driver = createDriverAt(2);
    driver.dispatch(PAUSE);

    driver.advance(MAX_PAUSE_MS);
    driver.dispatch({ type: 'pause', reason: 'background' });
    driver.advance(1);

    expect(driver.state.phase.name).toBe('discarded');
  });
});

describe('for any order of events', () => {
  const stepsArbitrary = fc.array(
    fc.record({
      delayMs: fc.nat(4000),
      action: fc.constantFrom<SessionAction>(
        ...createRange(6).map(() => ({ type: 'tick' }) as const),
        { type: 'resume' },
        { type: 'clipsLoaded' },
        PAUSE,
        MATCH_POSITION,
        { type: 'keypad', key: '3' },
      ),
    }),
    { minLength: 100, maxLength: 300 },
  );

  /** Applies the steps, then plays to the end. Returns every state on the way. */
  function collectStates(steps: { delayMs: number; action: SessionAction }[]) {
    const driver = createDriver('position-arithmetic');
    const states = steps.map(({ delayMs, action }) => {
      driver.stall(delayMs);
      driver.dispatch(action);
      return driver.state;
    });
    while (!hasEnded(driver.state)) {
      driver.dispatch({ type: 'resume' });
      driver.dispatch({ type: 'clipsLoaded' });
      driver.stall(Math.max(0, getTickDelayMs(driver.state, driver.time) ?? 0));
      driver.dispatch({ type: 'tick' });
      states.push(driver.state);
    }
    return states;
  }

  test('presents every trial, in order', () => {
    fc.assert(
      fc.property(stepsArbitrary, (steps) => {
        const indices = collectStates(steps)
          .filter(isStimulusVisible)
          .map((state) => state.trialIndex);
        expect([...new Set(indices)]).toEqual(createRange(22));
      }),
    );
  });

  test('keeps each response time within its interval', () => {
    fc.assert(
      fc.property(stepsArbitrary, (steps) => {
        const { trials } = collectStates(steps).at(-1)!;
        const times = trials.flatMap(({ responseMs }) => Object.values(responseMs));
        expect(times.filter((timeMs) => timeMs < 0 || timeMs >= intervalMs)).toEqual([]);
      }),
    );
  });
});

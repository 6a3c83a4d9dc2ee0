import { createSeededRandom } from '@dev/seededRandom';
import { createFakeLifecycle } from '@test/fakes/lifecycle.fake';
import { createFakeSoundPlayer } from '@test/fakes/soundPlayer.fake';

import { generateTrials } from '@/domain/generation/generateTrials';
import { getMode } from '@/domain/modes';
import { DEFAULT_MODE_SETTINGS } from '@/domain/modeSettings';
import { DEFAULT_PREFERENCES, type Preferences } from '@/domain/preferences';
import { isStimulusVisible, MAX_PAUSE_MS } from '@/domain/sessionMachine';
import { systemClock } from '@/services/clock/clock';

import { createSessionRunner } from '../sessionRunner';

const COUNTDOWN_MS = 3000;
const { intervalMs } = DEFAULT_MODE_SETTINGS;

function createRunner(modeId = 'classic', preferences: Partial<Preferences> = {}) {
  jest.useFakeTimers();
  const mode = getMode(modeId);
  const settings = DEFAULT_MODE_SETTINGS;
  const trials = generateTrials(mode, 2, settings, createSeededRandom(1));
  const services = {
    clock: systemClock,
    haptics: { playPattern: jest.fn() },
    lifecycle: createFakeLifecycle(),
    soundPlayer: createFakeSoundPlayer(),
  };
  const plan = { mode, n: 2, settings, trials };
  const runner = createSessionRunner(plan, services, { ...DEFAULT_PREFERENCES, ...preferences });
  return { ...services, ...runner, trials, getPhase: () => runner.store.getState().phase };
}

async function runToTrial(runner: ReturnType<typeof createRunner>, trialIndex: number) {
  const stop = runner.start();
  await jest.advanceTimersByTimeAsync(COUNTDOWN_MS + trialIndex * intervalMs);
  return { ...runner, stop };
}

afterEach(() => jest.clearAllTimers());

test("plays each trial's clip once, at the chosen volume", async () => {
  const { soundPlayer, trials } = await runToTrial(createRunner('classic', { volume: 0.6 }), 22);

  expect(soundPlayer.playbacks).toEqual(
    trials.map(({ stimuli }) => ({ soundSetId: 'letters', clipIndex: stimuli.audio, volume: 0.6 })),
  );
});

test('plays a piano note with each letter in a mode with two sounds', async () => {
  const { soundPlayer } = await runToTrial(createRunner('audio-audio2'), 0);

  expect(soundPlayer.playbacks).toMatchObject([{ soundSetId: 'letters' }, { soundSetId: 'piano' }]);
});

test('loads no clip in a mode without sound', async () => {
  const { soundPlayer } = await runToTrial(createRunner('position'), 0);

  expect(soundPlayer.loadedClipCount).toBe(0);
});

test('starts no countdown until the clips have loaded', async () => {
  const runner = createRunner();
  runner.soundPlayer.loadClips = () => new Promise(() => undefined);

  await runToTrial(runner, 1);

  expect(runner.getPhase().name).toBe('loading');
});

test('warms its clips up at the start of the countdown', async () => {
  const { start, soundPlayer, getPhase } = createRunner();

  start();
  await jest.advanceTimersByTimeAsync(0);

  expect(getPhase()).toMatchObject({ name: 'countdown', count: 3 });
  expect(soundPlayer.warmUpCount).toBe(1);
});

test('pauses and releases its clips in the background', async () => {
  const { lifecycle, soundPlayer, getPhase } = await runToTrial(createRunner(), 3);

  lifecycle.setActive(false);

  expect(getPhase()).toMatchObject({ name: 'paused', reason: 'background' });
  expect(soundPlayer.loadedClipCount).toBe(0);
});

test('starts paused when the app is inactive', async () => {
  const runner = createRunner();
  runner.lifecycle.setActive(false);

  await runToTrial(runner, 0);

  expect(runner.getPhase().name).toBe('paused');
});

test('discards on a return to the foreground after 5 minutes without timers', async () => {
  const { lifecycle, getPhase } = await runToTrial(createRunner(), 3);
  lifecycle.setActive(false);

  jest.setSystemTime(Date.now() + MAX_PAUSE_MS + 1);
  lifecycle.setActive(true);

  expect(getPhase().name).toBe('discarded');
});

test('releases clips that finish loading after a pause', async () => {
  const { start, dispatch, soundPlayer } = createRunner();
  start();

  dispatch({ type: 'pause', reason: 'user' });
  await jest.advanceTimersByTimeAsync(0);

  expect(soundPlayer.loadedClipCount).toBe(0);
});

test('pauses when the clips fail to load', async () => {
  const runner = createRunner();
  runner.soundPlayer.shouldFailLoad = true;

  await runToTrial(runner, 0);

  expect(runner.getPhase()).toMatchObject({ name: 'paused', reason: 'soundFailure' });
});

test('presents a trial again on resume after its clip failed to play', async () => {
  const { soundPlayer, dispatch, store } = await runToTrial(createRunner(), 3);
  soundPlayer.emitPlaybackError();

  dispatch({ type: 'resume' });
  await jest.advanceTimersByTimeAsync(COUNTDOWN_MS);

  expect(isStimulusVisible(store.getState())).toBe(true);
  expect(soundPlayer.playbacks[4]).toEqual(soundPlayer.playbacks[3]);
});

test('leaves no timer or clip when it is stopped during a trial', async () => {
  const { stop, soundPlayer } = await runToTrial(createRunner(), 3);

  stop();

  expect([jest.getTimerCount(), soundPlayer.loadedClipCount]).toEqual([0, 0]);
});

test.each<[string, Partial<Preferences>, boolean, string[][]]>([
  ['a hit', {}, true, [['success']]],
  ['a false alarm', {}, false, [['error']]],
  ['a hit with feedback off', { feedbackEnabled: false }, true, [['press']]],
  ['a false alarm with feedback off', { feedbackEnabled: false }, false, [['press']]],
  ['a hit with haptics off', { hapticsEnabled: false }, true, []],
])('chooses the haptic pattern for %s', async (_title, preferences, isTarget, expectedCalls) => {
  const runner = createRunner('classic', preferences);
  const trialIndex = runner.trials.findIndex(
    ({ index, targets }) => index >= 2 && targets.includes('position') === isTarget,
  );
  await runToTrial(runner, trialIndex);

  runner.dispatch({ type: 'match', stream: 'position' });

  expect(runner.haptics.playPattern.mock.calls).toEqual(expectedCalls);
});

import { buildProfile } from '@test/builders';
import type { FakeServices } from '@test/fakeServices';
import { advanceToNextStimulus, playSession, touchButtons } from '@test/playSession';
import { advanceTime, answerDialog, pressControl, renderApp, setAppActive } from '@test/renderApp';
import type { StoredData } from '@test/storedData';
import { useKeepAwake } from 'expo-keep-awake';
import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { useEffect } from 'react';

import { MAX_PAUSE_MS } from '@/domain/sessionMachine';
import type { KeyPress } from '@/services/keyboard/keyboard';

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));

const SHORT_SETTINGS = { trialsBase: 10, trialsPerN: 0 };
const FIRST_SCORED_INDEX = 2;

async function startSession(data: StoredData = {}) {
  const services = await renderApp({
    profiles: [buildProfile({ settings: SHORT_SETTINGS })],
    ...data,
  });
  await pressControl('Start');
  return services;
}

function startPremiumMode(modeId: string, explainedModeIds = [modeId]) {
  const profiles = [buildProfile({ modeId, settings: SHORT_SETTINGS })];
  return startSession({ profiles, isPremium: true, preferences: { explainedModeIds } });
}

async function startAtTrial(trialIndex: number, data?: StoredData) {
  const services = await startSession(data);
  for (let index = 0; index <= trialIndex; index += 1) await advanceToNextStimulus();
  return services;
}

function pressKey(services: FakeServices, code: string, overrides?: Partial<KeyPress>) {
  act(() => services.keyboard.emitKeyPress(code, overrides));
}

function getButton(name: string) {
  return screen.getByRole('button', { name });
}

describe('responses', () => {
  test('dims the buttons in the first n trials', async () => {
    await startAtTrial(FIRST_SCORED_INDEX - 1);
    expect(getButton('Position')).toBeDisabled();

    await advanceToNextStimulus();
    expect(getButton('Position')).toBeEnabled();
  });

  test('registers two fingers that land together', async () => {
    await startAtTrial(FIRST_SCORED_INDEX, { preferences: { feedbackEnabled: false } });

    touchButtons('Position', 'Sound');

    expect(getButton('Position')).toHaveAccessibilityValue({ text: 'Pressed' });
    expect(getButton('Sound')).toHaveAccessibilityValue({ text: 'Pressed' });
  });

  test.each([
    ['TalkBack', 'accessibilityAction'],
    ['VoiceOver', 'accessibilityTap'],
  ])('takes an activation by %s as a response', async (_screenReader, eventName) => {
    await startAtTrial(FIRST_SCORED_INDEX);

    fireEvent(getButton('Sound'), eventName, {
      nativeEvent: { actionName: 'activate' },
    });

    expect(getButton('Sound')).toHaveAccessibilityValue({ text: /Hit|False alarm/ });
  });

  test('takes a held key as one response', async () => {
    const services = await startAtTrial(FIRST_SCORED_INDEX);

    pressKey(services, 'KeyA');
    await advanceToNextStimulus();
    pressKey(services, 'KeyA', { isRepeat: true });

    expect(services.haptics.patterns).toHaveLength(1);
  });

  test('shows key hints once a key is pressed', async () => {
    const services = await startSession();
    expect(screen.queryByText('L')).toBeNull();

    pressKey(services, 'KeyA');

    expect(screen.getByText('L')).toBeOnTheScreen();
  });
});

describe('interruptions', () => {
  test('hides the grid while paused', async () => {
    await startAtTrial(0);

    await pressControl('Pause');

    expect(screen.queryByTestId('stage')).toBeNull();
  });

  test('keeps the screen awake until a pause', async () => {
    const releaseWakeLock = jest.fn();
    jest.mocked(useKeepAwake).mockImplementation(function useWakeLock() {
      useEffect(() => releaseWakeLock, []);
    });
    await startAtTrial(1);
    expect(releaseWakeLock).not.toHaveBeenCalled();

    await pressControl('Pause');

    expect(releaseWakeLock).toHaveBeenCalledTimes(1);
  });

  test('counts down when Space resumes', async () => {
    const services = await startAtTrial(0);

    pressKey(services, 'Space');
    pressKey(services, 'Space');
    await advanceTime();

    expect(screen.getByText('Get ready')).toBeOnTheScreen();
  });

  test('returns Home without a saved session after a confirmed quit', async () => {
    const services = await startAtTrial(0);

    await pressControl('Quit');
    await answerDialog(services, true);

    expect(screen).toHavePathname('/');
    expect(await services.storage.countRows('sessions')).toBe(0);
  });

  test('stays paused when the dialog of a back action is cancelled', async () => {
    const services = await startAtTrial(0);

    act(() => router.back());
    await answerDialog(services, false);

    expect(getButton('Resume')).toBeOnTheScreen();
  });

  test('tells Home that more than 5 minutes in the background discarded the session', async () => {
    const services = await startAtTrial(0);

    await setAppActive(services, false);
    jest.setSystemTime(Date.now() + MAX_PAUSE_MS + 1);
    await setAppActive(services, true);

    expect(screen.getByText('Session discarded')).toBeOnTheScreen();
  });

  test('explains a pause for a clip that failed', async () => {
    const services = await startAtTrial(0);

    act(() => services.soundPlayer.emitPlaybackError());

    expect(screen.getByText('The sound didn’t play')).toBeOnTheScreen();
  });

  test('finishes a premium session after a refund', async () => {
    const services = await startPremiumMode('color-audio');

    await act(async () => services.billing.refundPurchase());
    await playSession(services, { modeId: 'color-audio' });

    expect(await services.storage.rawConnection.select('SELECT mode_id FROM sessions')).toEqual([
      { mode_id: 'color-audio' },
    ]);
  });
});

describe('before the countdown', () => {
  test('turns a muted app up when the offer is taken', async () => {
    const services = await startSession({ preferences: { volume: 0 } });

    await pressControl('Turn it up');
    await advanceToNextStimulus();

    expect(services.soundPlayer.playbacks).toMatchObject([{ volume: 1 }]);
  });

  test('explains a mode at its first start only', async () => {
    const services = await startPremiumMode('preset.crab-back', []);
    await pressControl('Begin');
    await pressControl('Quit');
    await answerDialog(services, true);

    await pressControl('Start');

    expect(screen.getByText('Get ready')).toBeOnTheScreen();
  });

  test('starts classic when the stored mode is locked', async () => {
    await startSession({ profiles: [buildProfile({ modeId: 'color-image' })] });

    expect(getButton('Position')).toBeOnTheScreen();
  });
});

test('runs no SQL statement during the trials', async () => {
  const services = await startSession();
  const statementCount = services.storage.statements.length;

  for (let index = 0; index < SHORT_SETTINGS.trialsBase; index += 1) {
    await advanceToNextStimulus();
    touchButtons('Position');
  }

  expect(services.storage.statements).toHaveLength(statementCount);
});

test('plays one clip per trial and leaks no timer or player over 20 Agains', async () => {
  const services = await startSession();
  async function waitForResults() {
    await advanceTime(40_000);
    await advanceTime(5000);
  }
  await waitForResults();
  const idleTimerCount = jest.getTimerCount();

  for (let count = 0; count < 20; count += 1) {
    await pressControl('Again');
    await waitForResults();
  }

  expect(services.soundPlayer.playbacks).toHaveLength(21 * SHORT_SETTINGS.trialsBase);
  expect(services.soundPlayer.loadedClipCount).toBe(0);
  expect(jest.getTimerCount()).toBe(idleTimerCount);
});

describe.each(['touch', 'keyboard'] as const)('a perfect player by %s', (input) => {
  test.each([
    'audio',
    'preset.arithmetic',
    'preset.crab-back',
    'preset.image-pairs',
    'position-color-arithmetic',
    'position-color-crossmodal',
    'position-image-audio-audio2.x4',
  ])('scores 100%% in %s', async (modeId) => {
    const services = await startPremiumMode(modeId);

    await playSession(services, { modeId, input });

    expect(screen.getByLabelText('Score 100% at 2-back')).toBeOnTheScreen();
  });
});
